import { formatNumber } from '../common/numberFormat';
import { normalizeDigits } from '../common/text';
import { getCurrencyExponent } from './currency';

/** For display only. A double prints every decimal of up to 15 digits exactly. */
function toMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getCurrencyExponent(currency);
}

function getFractionOptions(digitCount: number): Intl.NumberFormatOptions {
  return { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
}

export function formatAmount(amountMinor: number, currency: string, locale: string): string {
  return formatNumber(toMajorUnits(amountMinor, currency), locale, {
    style: 'currency',
    currency,
    ...getFractionOptions(getCurrencyExponent(currency)),
  });
}

/** Returns the text that the amount field starts with: no symbol and no grouping. */
export function formatAmountInput(amountMinor: number, currency: string, locale: string): string {
  return formatNumber(toMajorUnits(amountMinor, currency), locale, {
    useGrouping: false,
    ...getFractionOptions(getCurrencyExponent(currency)),
  });
}

/**
 * Formats `amountMinor` with a plus or minus sign. Hermes on iOS has no `signDisplay`, so the sign
 * takes the position that the locale gives to the minus of a negative number.
 */
export function formatWithSign(
  amountMinor: number,
  formatValue: (amountMinor: number) => string,
): string {
  if (amountMinor === 0) return formatValue(0);
  return formatValue(-Math.abs(amountMinor)).replace(/[-−]/, amountMinor > 0 ? '+' : '−');
}

/** Returns the symbol or the name of `currency` in `locale`. Hermes has no `Intl.DisplayNames`. */
export function getCurrencyText(
  currency: string,
  locale: string,
  currencyDisplay: 'symbol' | 'name',
): string {
  const text = formatNumber(1, locale, {
    style: 'currency',
    currency,
    currencyDisplay,
    ...getFractionOptions(0),
  });
  return normalizeDigits(text)
    .replace(/[1\u061c\u200e\u200f]/g, '')
    .trim();
}

interface CompactOptions {
  /** The abbreviations of thousand, million and billion. */
  suffixes: string[];
  /** A symbol of several characters is omitted regardless, because it would not fit. */
  hasSymbol?: boolean;
}

/** Rounds to about three digits, as in "820" and "2.9k". Hermes on iOS has no compact notation. */
export function formatCompactAmount(
  amountMinor: number,
  currency: string,
  locale: string,
  { suffixes, hasSymbol }: CompactOptions,
): string {
  let value = toMajorUnits(amountMinor, currency);
  let suffix = '';
  for (const nextSuffix of suffixes) {
    if (Math.round(Math.abs(value)) < 1000) break;
    value /= 1000;
    suffix = nextSuffix;
  }
  const maximumFractionDigits = getCompactFractionDigits(Math.abs(value), suffix !== '');
  const numberText = formatNumber(value, locale, { maximumFractionDigits }) + suffix;
  if (!hasSymbol || getCurrencyText(currency, locale, 'symbol').length > 1) return numberText;
  const template = formatNumber(1, locale, {
    style: 'currency',
    currency,
    ...getFractionOptions(0),
  });
  return normalizeDigits(template).replace('1', numberText);
}

function getCompactFractionDigits(magnitude: number, hasSuffix: boolean): number {
  if (hasSuffix) return magnitude < 10 ? 1 : 0;
  return magnitude < 1 ? 2 : 0;
}
