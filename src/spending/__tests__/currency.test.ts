import {
  CURRENCY_CODES,
  defaultCurrencyPreference,
  getCurrencyExponent,
  getDefaultCurrency,
} from '../currency';
import { searchCurrencies } from '../currencySearch';

function buildDeviceLocale(regionCode, currencyCode) {
  return { languageTags: ['en'], regionCode, currencyCode, firstWeekday: 1 };
}

// Stored amounts are minor units, so a library update that changed an exponent would rescale them.
it.each([
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
])('keeps the set of currencies with exponent %i', (exponent, expectedCodes) => {
  const codes = CURRENCY_CODES.filter((code) => getCurrencyExponent(code) === exponent);

  expect(codes.join(' ')).toBe(expectedCodes);
});

describe('getDefaultCurrency', () => {
  it.each([
    ['EC', 'USD', 'USD'],
    ['CH', null, 'CHF'],
    ['MX', null, 'MXN'],
    ['IE', null, 'EUR'],
    [null, null, 'USD'],
  ])('maps region %s with device currency %s to %s', (regionCode, currencyCode, expected) => {
    expect(getDefaultCurrency({}, buildDeviceLocale(regionCode, currencyCode))).toBe(expected);
  });

  it('prefers the preference to the region', () => {
    const preferenceValues = { [defaultCurrencyPreference.key]: 'JPY' };

    expect(getDefaultCurrency(preferenceValues, buildDeviceLocale('IE', 'EUR'))).toBe('JPY');
  });
});

describe('searchCurrencies', () => {
  it('matches a code in any letter case', () => {
    expect(searchCurrencies(' kwd ', [], 'en')).toEqual(['KWD']);
  });

  it('matches a translated name without its accents', () => {
    expect(searchCurrencies('danische', [], 'de')).toEqual(['DKK']);
  });

  it('lists the preferred codes first for an empty query', () => {
    expect(searchCurrencies('', ['THB', 'EUR'], 'en').slice(0, 3)).toEqual(['THB', 'EUR', 'USD']);
  });
});
