import { getRandomIndex, type RandomSource } from '../crypto/random';

export const MIN_GENERATED_LENGTH = 8;
export const MAX_GENERATED_LENGTH = 64;

export const CHARACTER_SET_NAMES = ['uppercase', 'lowercase', 'digits', 'symbols'] as const;
export type CharacterSetName = (typeof CHARACTER_SET_NAMES)[number];

const CHARACTER_SETS: Record<CharacterSetName, string> = {
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  digits: '0123456789',
  symbols: '!#$%&*+-=?@^_',
};

export interface GeneratorOptions {
  length: number;
  setNames: readonly CharacterSetName[];
}

/** Draws whole candidates until one uses every chosen set, so all valid passwords are equally likely. */
export function generatePassword(
  random: RandomSource,
  { length, setNames }: GeneratorOptions,
): string {
  if (!Number.isInteger(length) || length < MIN_GENERATED_LENGTH || length > MAX_GENERATED_LENGTH) {
    throw new RangeError(
      `length must be an integer from ${MIN_GENERATED_LENGTH} to ${MAX_GENERATED_LENGTH}, received ${length}`,
    );
  }
  if (setNames.length === 0) throw new RangeError('setNames must not be empty');

  const characterSets = setNames.map((name) => CHARACTER_SETS[name]);
  const alphabet = characterSets.join('');
  for (;;) {
    const characters = Array.from({ length }, () =>
      alphabet.charAt(getRandomIndex(random, alphabet.length)),
    );
    if (characterSets.every((set) => characters.some((character) => set.includes(character))))
      return characters.join('');
  }
}
