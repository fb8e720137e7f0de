import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

import { foldText, normalizeDigits } from '../common/text';
import { getRandomIndex, type RandomSource } from './random';

export const RECOVERY_ENTROPY_LENGTH = 32;
const RECOVERY_WORD_COUNT = 24;
const CHECK_WORD_COUNT = 3;
const MAX_SUGGESTION_COUNT = 4;

/** Whitespace, ASCII digits and punctuation, and the punctuation of other keyboards. */
const WORD_SEPARATORS = /[\s!-@[-`{-~\u00a1-\u00bf\u060c\u061b\u2000-\u206f\u3001\u3002]+/;

type RecoveryCodeResult =
  | { status: 'valid'; entropy: Uint8Array }
  /** `position` counts from 1, as the words are numbered on screen. */
  | { status: 'unknownWord'; position: number }
  | { status: 'wrongWordCount'; wordCount: number }
  | { status: 'invalidChecksum' };

export function encodeRecoveryCode(entropy: Uint8Array): string[] {
  if (entropy.length !== RECOVERY_ENTROPY_LENGTH) {
    throw new RangeError(
      `entropy must be ${RECOVERY_ENTROPY_LENGTH} bytes, received ${entropy.length}`,
    );
  }
  return entropyToMnemonic(entropy, wordlist).split(' ');
}

/** Extracts the words of `text`, ignoring letter case, spacing, punctuation and numbering. */
export function splitRecoveryWords(text: string): string[] {
  return normalizeDigits(foldText(text)).split(WORD_SEPARATORS).filter(Boolean);
}

/**
 * Returns the words in the order of their numbers when `text` numbers each one from 1 to 24. The
 * code is shown in two columns, so a copy made row by row reads "1 13 2 14".
 */
function orderByNumbering(words: string[], text: string): string[] {
  const numbers = (normalizeDigits(foldText(text)).match(/\d+/g) ?? []).map(Number);
  if (numbers.length !== RECOVERY_WORD_COUNT || words.length !== RECOVERY_WORD_COUNT) return words;
  const orderedWords = words.flatMap((_, index) => words[numbers.indexOf(index + 1)] ?? []);
  return orderedWords.length === words.length ? orderedWords : words;
}

export function decodeRecoveryCode(text: string): RecoveryCodeResult {
  const words = orderByNumbering(splitRecoveryWords(text), text);
  const unknownIndex = words
    .slice(0, RECOVERY_WORD_COUNT)
    .findIndex((word) => !wordlist.includes(word));
  if (unknownIndex >= 0) return { status: 'unknownWord', position: unknownIndex + 1 };
  if (words.length !== RECOVERY_WORD_COUNT)
    return { status: 'wrongWordCount', wordCount: words.length };
  const mnemonic = words.join(' ');
  if (!validateMnemonic(mnemonic, wordlist)) return { status: 'invalidChecksum' };
  return { status: 'valid', entropy: mnemonicToEntropy(mnemonic, wordlist) };
}

export function suggestRecoveryWords(prefix: string): string[] {
  const foldedPrefix = foldText(prefix);
  if (foldedPrefix === '') return [];
  return wordlist.filter((word) => word.startsWith(foldedPrefix)).slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns three distinct word indexes, ascending, for the user to re-enter. */
export function pickCheckWordIndexes(random: RandomSource): number[] {
  const indexes = new Set<number>();
  while (indexes.size < CHECK_WORD_COUNT) indexes.add(getRandomIndex(random, RECOVERY_WORD_COUNT));
  return [...indexes].sort((left, right) => left - right);
}

export function matchesRecoveryWord(text: string, expectedWord: string): boolean {
  return splitRecoveryWords(text).join(' ') === expectedWord;
}
