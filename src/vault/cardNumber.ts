import { normalizeDigits } from '../common/text';

export const CARD_NUMBER_PATTERN = /^\d{13,19}$/;

/** Spaces, dashes of every kind, and the invisible direction marks that pasted text carries. */
const SEPARATORS = /[\s\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212\uff0d-]/g;

/** Cards of 14 and 15 digits are printed in groups of four, six and the rest. */
const THREE_GROUP_PATTERN = /^(\d{4})(\d{6})(\d{4,5})$/;

/** Removes separators and keeps every other character, so that validation can refuse it. */
export function normalizeCardNumber(text: string): string {
  return normalizeDigits(text).replace(SEPARATORS, '');
}

/** Groups `digits` as they are printed on the card. */
export function formatCardNumber(digits: string): string {
  return THREE_GROUP_PATTERN.test(digits)
    ? digits.replace(THREE_GROUP_PATTERN, '$1 $2 $3')
    : digits.replace(/\d{4}(?=\d)/g, '$& ');
}

/** False for a number that is incomplete or malformed, which validation reports instead. */
export function failsLuhnCheck(digits: string): boolean {
  if (!CARD_NUMBER_PATTERN.test(digits)) return false;
  const checksum = Array.from(digits, Number)
    .reverse()
    .map((digit, index) => (index % 2 === 1 ? digit * 2 : digit))
    .reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0);
  return checksum % 10 !== 0;
}
