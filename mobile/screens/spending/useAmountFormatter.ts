import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { joinPhrases } from '../../../src/common/phrases';
import {
  formatAmount,
  formatCompactAmount,
  formatWithSign,
} from '../../../src/spending/formatAmount';
import type { CurrencyTotal } from '../../../src/spending/totals';
import { useLocale } from '../../hooks/useLocale';

export function useAmountFormatter() {
  const { t } = useTranslation();
  const locale = useLocale();

  return useMemo(() => {
    const suffixes = [
      t('amount.thousandSuffix'),
      t('amount.millionSuffix'),
      t('amount.billionSuffix'),
    ];
    const formatSigned = (amountMinor: number, currency: string) =>
      formatWithSign(amountMinor, (value) => formatAmount(value, currency, locale));
    return {
      formatSigned,
      formatUnsigned: (amountMinor: number, currency: string) =>
        formatAmount(amountMinor, currency, locale),
      formatCompact: (amountMinor: number, currency: string) =>
        formatCompactAmount(amountMinor, currency, locale, { suffixes, hasSymbol: true }),
      formatCompactNet: ({ netMinor, currency }: CurrencyTotal) =>
        formatWithSign(netMinor, (value) =>
          formatCompactAmount(value, currency, locale, { suffixes }),
        ),
      formatNetTotals: (totals: CurrencyTotal[]) =>
        joinPhrases(totals.map(({ netMinor, currency }) => formatSigned(netMinor, currency))),
    };
  }, [locale, t]);
}
