import fc from 'fast-check';

import { MAX_AMOUNT_MINOR } from '../../records/transaction';
import { CURRENCY_CODES } from '../currency';
import { formatAmount, formatAmountInput } from '../formatAmount';
import { parseAmount } from '../parseAmount';

const LOCALES =
  'en en-GB en-IN de de-AT de-CH fr fr-CH es es-MX it pt-BR pt-PT nl pl ru uk sv tr ar ar-EG ar-MA fa hi bn th id vi ja ko zh zh-TW'.split(
    ' ',
  );

it.each([
  ['14,99', 'EUR', 'de', 1499],
  ['14,99', 'EUR', 'en', 1499],
  ['14.99', 'EUR', 'de', 1499],
  ['1.234,56', 'EUR', 'de', 123456],
  ['1,234.56', 'EUR', 'en', 123456],
  ['1.234,56', 'EUR', 'en', 123456],
  ['1 234,56', 'EUR', 'fr', 123456],
  ['1’234.50', 'CHF', 'de-CH', 123450],
  ['1,23,456', 'INR', 'en-IN', 12345600],
  ['1,234', 'EUR', 'en', 123400],
  ['1.234', 'EUR', 'de', 123400],
  ['500000', 'KRW', 'ko', 500000],
  ['500,000', 'KRW', 'en', 500000],
  ['1.234', 'KWD', 'en', 1234],
  ['1.234', 'KWD', 'ar-KW', 1234],
  ['0,250', 'KWD', 'en', 250],
  ['١٤٫٩٩', 'EUR', 'ar', 1499],
  ['١٬٢٣٤٫٥٦', 'EUR', 'en', 123456],
  ['１４．９９', 'EUR', 'ja', 1499],
  ['１４。９９', 'CNY', 'zh', 1499],
  ['￥１，２００', 'JPY', 'ja', 1200],
  ['19.99', 'EUR', 'en', 1999],
  ['1.1', 'EUR', 'en', 110],
  ['.5', 'EUR', 'en', 50],
  ['14,', 'EUR', 'en', 1400],
  [' +14 ', 'EUR', 'en', 1400],
  ['14,99 €', 'EUR', 'en', 1499],
  ['eur 5', 'EUR', 'en', 500],
  ['$5', 'USD', 'en-GB', 500],
])('parses "%s" %s in %s as %i', (text, currency, locale, amountMinor) => {
  expect(parseAmount(text, currency, locale)).toEqual({ status: 'valid', amountMinor });
});

it.each([
  ['  ', 'EUR', 'en', 'empty'],
  ['0', 'EUR', 'en', 'zero'],
  ['0,00', 'EUR', 'en', 'zero'],
  ['-5', 'EUR', 'en', 'negative'],
  ['−€5.00', 'EUR', 'en', 'negative'],
  ['(5)', 'EUR', 'en', 'negative'],
  ['14.999', 'EUR', 'en', 'tooManyDecimals'],
  ['14,999', 'EUR', 'de', 'tooManyDecimals'],
  ['0,125', 'EUR', 'en', 'tooManyDecimals'],
  ['12.5', 'JPY', 'ja', 'tooManyDecimals'],
  ['1.000', 'KRW', 'en', 'tooManyDecimals'],
  ['1.2345', 'KWD', 'en', 'tooManyDecimals'],
  ['1,234', 'KWD', 'en', 'ambiguous'],
  ['1.234', 'EUR', 'fr', 'ambiguous'],
  ['14 99', 'EUR', 'fr', 'invalid'],
  ['1,2,3', 'EUR', 'en', 'invalid'],
  ['14,,99', 'EUR', 'en', 'invalid'],
  ['1.234.56', 'EUR', 'de', 'invalid'],
  ['12,34.56', 'EUR', 'en', 'invalid'],
  ['1e3', 'EUR', 'en', 'invalid'],
  ['5k', 'EUR', 'en', 'invalid'],
  ['5²', 'EUR', 'en', 'invalid'],
  ['5+3', 'EUR', 'en', 'invalid'],
  ['.', 'EUR', 'en', 'invalid'],
  ['$5', 'EUR', 'en', 'invalid'],
  ['100000000000', 'EUR', 'en', 'tooLarge'],
])('refuses "%s" %s in %s as %s', (text, currency, locale, status) => {
  expect(parseAmount(text, currency, locale)).toEqual({ status });
});

it('refuses a pasted text that is far longer than any amount', () => {
  expect(parseAmount('1,'.repeat(500_000), 'EUR', 'en')).toEqual({ status: 'invalid' });
});

it.each([
  ['formatAmount', formatAmount],
  ['formatAmountInput', formatAmountInput],
])('parses back the result of %s', (_, formatValue) => {
  const amounts = fc.oneof(
    fc.integer({ min: 1, max: 2_000_000 }),
    fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
  );
  fc.assert(
    fc.property(
      amounts,
      fc.constantFrom(...CURRENCY_CODES),
      fc.constantFrom(...LOCALES),
      (amountMinor, currency, locale) => {
        const text = formatValue(amountMinor, currency, locale);
        expect(parseAmount(text, currency, locale)).toEqual({ status: 'valid', amountMinor });
      },
    ),
    { numRuns: 1_000 },
  );
});
