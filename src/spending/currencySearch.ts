import { foldText } from '../common/text';
import { CURRENCY_CODES } from './currency';
import { getCurrencyText } from './formatAmount';

const MAX_RESULT_COUNT = 30;
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY', 'CNY', 'CHF'];

/** Matches codes and translated names. An empty query gives `preferredCodes` and the common ones. */
export function searchCurrencies(
  query: string,
  preferredCodes: string[],
  locale: string,
): string[] {
  const foldedQuery = foldText(query.trim());
  const codes = new Set([
    ...preferredCodes,
    ...COMMON_CURRENCIES,
    ...(foldedQuery ? CURRENCY_CODES : []),
  ]);
  return [...codes]
    .filter((code) =>
      foldText(`${code} ${getCurrencyText(code, locale, 'name')}`).includes(foldedQuery),
    )
    .slice(0, MAX_RESULT_COUNT);
}
