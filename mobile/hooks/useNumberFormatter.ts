import { formatNumber } from '../../src/common/numberFormat';
import { useLocale } from './useLocale';

export function useNumberFormatter(): (value: number) => string {
  const locale = useLocale();
  return (value) => formatNumber(value, locale);
}
