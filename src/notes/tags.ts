import { foldText } from '../common/text';
import { countOccurrences } from '../common/frequency';

export const MAX_TAG_LENGTH = 60;

/** A Latin, Chinese, Japanese or Arabic comma, or a hash sign that starts a word. */
const TAG_SEPARATOR = /[,，、،]|(?:^|\s)[#＃]+/;

/** Returns the number of notes for each tag, most used first. */
export function countTags(notes: readonly { tags: string[] }[]): Map<string, number> {
  // `flatMap` takes several times as long.
  const tags: string[] = [];
  for (const note of notes) tags.push(...note.tags);
  return countOccurrences(tags);
}

export function parseTags(input: string): string[] {
  return input
    .normalize('NFC')
    .split(TAG_SEPARATOR)
    .map((tag) =>
      tag
        .replace(/^[#＃]+/, '')
        .trim()
        .replace(/\s+/g, ' '),
    )
    .filter((tag) => tag !== '');
}

/** Compares tag or folder names. Accents are significant, since they distinguish words. */
export function isSameName(left: string, right: string): boolean {
  return left.normalize('NFC').toLowerCase() === right.normalize('NFC').toLowerCase();
}

/** Appends `additions` without duplicates, in the letter case that `knownTags` already uses. */
export function addTags(tags: string[], additions: string[], knownTags: string[]): string[] {
  const spellings = [...tags, ...knownTags, ...additions];
  const newTags = additions.map((tag) => spellings.find((name) => isSameName(name, tag)) ?? tag);
  return [...new Set([...tags, ...newTags])];
}

/** Returns the known tags that contain the last tag of `input`, ignoring case and accents. */
export function suggestTags(knownTags: string[], input: string): string[] {
  const term = foldText(parseTags(input).at(-1) ?? '');
  return knownTags.filter((tag) => foldText(tag).includes(term));
}
