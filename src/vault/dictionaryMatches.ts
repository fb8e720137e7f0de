import type { DictionaryMatch, L33tMatch } from '@zxcvbn-ts/core';

import { mapSlices } from '../common/slices';
import type { Clock } from '../ports/clock';

const WORDS_PER_SLICE = 1_000;

/** The letter that each character stands for. `toLookupKey` lets `i` stand for `l` as well. */
const SUBSTITUTED_LETTERS: Record<string, string> = {
  '4': 'a',
  '@': 'a',
  '8': 'b',
  '(': 'c',
  '3': 'e',
  '6': 'g',
  '9': 'g',
  '#': 'h',
  '1': 'i',
  '!': 'i',
  '|': 'i',
  '0': 'o',
  '5': 's',
  $: 's',
  '7': 't',
  '+': 't',
  '%': 'x',
  '2': 'z',
};

export interface RankedDictionary {
  name: string;
  /** By `toLookupKey`. The most frequent word has rank 1. */
  ranks: Map<string, number>;
}

/** Merges `l` into `i`, since one password can use `1` for both. */
function toLookupKey(text: string): string {
  return text.replaceAll('l', 'i');
}

/** Indexes `words`, which are in descending frequency, in slices. */
export async function buildRankedDictionary(
  name: string,
  words: readonly string[],
  clock: Clock,
): Promise<RankedDictionary> {
  const ranks = new Map<string, number>();
  await mapSlices(words, WORDS_PER_SLICE, { clock }, (slice, startIndex) =>
    slice.map(toLookupKey).forEach((key, index) => {
      if (!ranks.has(key)) ranks.set(key, startIndex + index + 1);
    }),
  );
  return { name, ranks };
}

function reverseText(text: string): string {
  return text.split('').reverse().join('');
}

/** Returns each occurrence of a word in `text`. `i` and `j` are its first and last index. */
function findWords(text: string, dictionaries: RankedDictionary[]) {
  const keyText = toLookupKey(text);
  const occurrences = [];
  for (let i = 0; i < text.length; i++) {
    for (let j = i; j < text.length; j++) {
      const matchedWord = keyText.slice(i, j + 1);
      for (const { name, ranks } of dictionaries) {
        const rank = ranks.get(matchedWord);
        if (rank) occurrences.push({ i, j, matchedWord, rank, dictionaryName: name });
      }
    }
  }
  return occurrences;
}

function listSubstitutions(token: string): L33tMatch['subs'] {
  return [...new Set(token)].flatMap((substitution) => {
    const letter = SUBSTITUTED_LETTERS[substitution];
    return letter ? [{ letter, substitution }] : [];
  });
}

/** Finds words as typed, reversed or with symbols for letters, in the form that zxcvbn scores. */
export function findDictionaryMatches(
  password: string,
  dictionaries: RankedDictionary[],
): DictionaryMatch[] {
  // ASCII only: lower-casing other letters can change the length, and with it every index.
  const text = password.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  const lastIndex = text.length - 1;
  const createMatch = (word: ReturnType<typeof findWords>[number]): DictionaryMatch => ({
    ...word,
    pattern: 'dictionary',
    token: password.slice(word.i, word.j + 1),
    reversed: false,
    l33t: false,
  });

  const reversedMatches = findWords(reverseText(text), dictionaries).map((word) => ({
    ...createMatch({ ...word, i: lastIndex - word.j, j: lastIndex - word.i }),
    reversed: true,
  }));
  const letterText = text.replace(/./g, (character) => SUBSTITUTED_LETTERS[character] ?? character);
  const substitutedMatches = findWords(letterText, dictionaries)
    .map(createMatch)
    .map((match) => ({ ...match, l33t: true, subs: listSubstitutions(match.token) }))
    .filter(({ token, subs }) => token.length > 1 && subs.length > 0);
  return [
    ...findWords(text, dictionaries).map(createMatch),
    ...reversedMatches,
    ...substitutedMatches,
  ];
}
