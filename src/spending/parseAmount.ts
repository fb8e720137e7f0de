import { formatNumber } from '../common/numberFormat';
import { normalizeDigits } from '../common/text';
import { MAX_AMOUNT_MINOR } from '../records/transaction';
import { getCurrencyExponent } from './currency';
import { getCurrencyText } from './formatAmount';

const MAX_TEXT_LENGTH = 100;

const BIDI_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const NEGATIVE_NUMBER = /^[-−–—]|[-−–—]$|^\(.*\)$/;
/** A point or comma that could be either a decimal or a group separator, as in "1,234". */
const AMBIGUOUS_SEPARATOR = /^[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMAL_NUMBER = /^(.*)([.,٫])(\d*)$/;
/** Ungrouped, in groups of three, or in the Indian groups of two and three. */
const INTEGER = /^\d*$|^[1-9]\d{0,2}([.,٬' ])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d\d)+,\d{3}$/;

export type AmountErrorStatus =
  'empty' | 'invalid' | 'negative' | 'zero' | 'tooManyDecimals' | 'ambiguous' | 'tooLarge';

type ParseAmountResult = { status: 'valid'; amountMinor: number } | { status: AmountErrorStatus };

/** Maps the digits, spaces and punctuation of other scripts and keyboards to ASCII. */
function normalizeText(text: string): string {
  return normalizeDigits(text)
    .replace(/[\uff01-\uffe6]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replace(BIDI_MARKS, '')
    .replace(/\s+/g, ' ')
    .replace(/[،、]/g, ',')
    .replace(/。/g, '.')
    .replace(/’/g, "'")
    .toUpperCase()
    .trim();
}

/** Removes the code or symbol of `currencyCode` only, so that "$5" is never stored as euros. */
function removeCurrencyAffix(text: string, currencyCode: string, locale: string): string {
  const symbol = normalizeText(getCurrencyText(currencyCode, locale, 'symbol'));
  for (const affix of [currencyCode, symbol, symbol.replace(/^[A-Z]+(?=[$¥£])/, '')]) {
    if (text.startsWith(affix)) return text.slice(affix.length).trim();
    if (text.endsWith(affix)) return text.slice(0, -affix.length).trim();
  }
  return text;
}

/** The Arabic separators are reported as the point and comma that a Latin keypad has for them. */
function getLocaleSeparators(locale: string) {
  const sample = normalizeText(formatNumber(12_345.6, locale)).replace('٬', ',').replace('٫', '.');
  return { groupSeparator: sample.at(-6), decimalSeparator: sample.at(-2) };
}

/** Splits at the decimal separator. Returns null when `locale` does not settle which one that is. */
function splitNumber(text: string, exponent: number, locale: string) {
  const wholeNumber = { integerText: text, fractionDigits: '' };
  const { groupSeparator, decimalSeparator } = getLocaleSeparators(locale);
  const ambiguousSeparator = AMBIGUOUS_SEPARATOR.exec(text)?.[1];
  if (ambiguousSeparator && ambiguousSeparator !== decimalSeparator) {
    // In a currency with three decimals, both readings are valid amounts.
    return ambiguousSeparator === groupSeparator && exponent < 3 ? wholeNumber : null;
  }
  const [, integerText = '', separator, fractionDigits = ''] = DECIMAL_NUMBER.exec(text) ?? [];
  // A separator that occurs twice can only be a group separator.
  return separator && !integerText.includes(separator)
    ? { integerText, fractionDigits }
    : wholeNumber;
}

/**
 * Parses a positive amount into minor units by joining its digits, with no floating-point
 * arithmetic. A point and a comma both work as the decimal separator in every locale, because a
 * phone's keypad follows its region and not the app language.
 */
export function parseAmount(text: string, currencyCode: string, locale: string): ParseAmountResult {
  if (text.length > MAX_TEXT_LENGTH) return { status: 'invalid' };
  const normalizedText = normalizeText(text).replace(/^\+ ?/, '');
  const numberText = removeCurrencyAffix(normalizedText, currencyCode, locale);
  if (numberText === '') return { status: 'empty' };
  if (!/\d/.test(numberText)) return { status: 'invalid' };
  if (NEGATIVE_NUMBER.test(numberText)) return { status: 'negative' };

  const exponent = getCurrencyExponent(currencyCode);
  const parts = splitNumber(numberText, exponent, locale);
  if (!parts) return { status: 'ambiguous' };
  const { integerText, fractionDigits } = parts;
  if (!INTEGER.test(integerText)) return { status: 'invalid' };
  if (fractionDigits.length > exponent) return { status: 'tooManyDecimals' };

  const amountMinor = Number(integerText.replace(/\D/g, '') + fractionDigits.padEnd(exponent, '0'));
  if (amountMinor === 0) return { status: 'zero' };
  if (amountMinor > MAX_AMOUNT_MINOR) return { status: 'tooLarge' };
  return { status: 'valid', amountMinor };
}
