import { getDefaultCurrency } from '../../../src/spending/currency';
import { useObservable } from '../../hooks/useObservable';
import { useAdapters, useSession } from '../../state/services';

export function useDefaultCurrency(): string {
  const preferenceValues = useObservable(useSession().preferences.values);
  return getDefaultCurrency(preferenceValues, useAdapters().deviceLocale);
}
