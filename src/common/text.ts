/** Latin, Greek and Cyrillic accents, Hebrew points, and Arabic vowel marks with the tatweel. */
const DIACRITICS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u0640/g;
const NON_ASCII = /[\u0080-\uffff]/;

/** Letters that have no Unicode decomposition but that users type as their base letters. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Folds case, accents and character width, so that substring search ignores them. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Splits `query` into folded words. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query)
    .split(/\s+/)
    .filter((term) => term !== '');
}

/** Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width zero. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

/** Replaces the decimal digits of other scripts with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Returns at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
