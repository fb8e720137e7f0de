import { foldText } from '../common/text';
import { CURRENCY_CODES } from './currency';
import { getCurrencyText } from './formatAmount';

const MAX_RESULT_COUNT = 30;
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY', 'CNY', 'CHF'];

/** "ron" does not match "krone". Scripts that put no space between words match at any offset. */
function matchesWordStart(text: string, foldedQuery: string): boolean {
  const precedingTexts = foldText(text).split(foldedQuery).slice(0, -1);
  return precedingTexts.some((precedingText) => !/[a-z]$/.test(precedingText));
}

/** Matches codes and translated names. An empty query gives `preferredCodes` and the common ones. */
export function searchCurrencies(
  query: string,
  preferredCodes: string[],
  locale: string,
): string[] {
  const foldedQuery = foldText(query.trim());
  const suggestedCodes = [...new Set([...preferredCodes, ...COMMON_CURRENCIES])];
  if (foldedQuery === '') return suggestedCodes;
  return [...new Set([...suggestedCodes, ...CURRENCY_CODES])]
    .filter((code) =>
      matchesWordStart(`${code} ${getCurrencyText(code, locale, 'name')}`, foldedQuery),
    )
    .slice(0, MAX_RESULT_COUNT);
}
