import type { TextDirection } from '../ports/layoutDirection';

/** Hebrew, Arabic, Syriac, Thaana and their neighbours, with their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Returns the direction of the first letter of `text`, or null if it has no letter. */
export function getTextDirection(text: string): TextDirection | null {
  const [firstLetter] = /\p{L}/u.exec(text) ?? [];
  if (firstLetter === undefined) return null;
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}
