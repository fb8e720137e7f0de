import { formatAmount, formatCompactAmount, formatWithSign } from '../formatAmount';

const suffixes = ['k', 'M', 'B'];

it.each([
  [123456, 'EUR', 'en', '€1,234.56'],
  [123456, 'EUR', 'de', '1.234,56\u00a0€'],
  [500000, 'KRW', 'en', '₩500,000'],
  [1234, 'KWD', 'en', 'KWD\u00a01.234'],
  [1234, 'IQD', 'en', 'IQD\u00a01.234'],
])('formats %i %s in %s with the ISO 4217 decimals', (amountMinor, currency, locale, expected) => {
  expect(formatAmount(amountMinor, currency, locale)).toBe(expected);
});

it.each([
  [420, 'en', '+€4.20'],
  [-420, 'en', '−€4.20'],
  [0, 'en', '€0.00'],
  [420, 'nl', '€\u00a0+4,20'],
  [420, 'sv', '+4,20\u00a0€'],
])('puts the sign of %i where %s does', (amountMinor, locale, expected) => {
  expect(formatWithSign(amountMinor, (value) => formatAmount(value, 'EUR', locale))).toBe(expected);
});

it.each([
  [40, '0.4'],
  [4_670, '47'],
  [99_949, '999'],
  [99_950, '1k'],
  [290_000, '2.9k'],
  [4_560_000, '46k'],
  [99_995_000, '1M'],
  [250_000_000_000, '2.5B'],
])('abbreviates %i cents as %s', (amountMinor, expected) => {
  expect(formatCompactAmount(amountMinor, 'EUR', 'en', { suffixes })).toBe(expected);
});

it.each([
  ['EUR', 'en', '€1.8k'],
  ['EUR', 'de', '1,8k\u00a0€'],
  ['CHF', 'en', '1.8k'],
])(
  'adds only a one-character symbol to an abbreviation: %s in %s',
  (currency, locale, expected) => {
    expect(formatCompactAmount(180_000, currency, locale, { suffixes, hasSymbol: true })).toBe(
      expected,
    );
  },
);
