import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import * as common from '@zxcvbn-ts/language-common';
import * as english from '@zxcvbn-ts/language-en';
import fc from 'fast-check';

import { FakeClock } from '../../../test/fakes/fakeClock';
import { estimatePasswordStrength } from '../passwordStrength';

const clock = new FakeClock();

it.each([
  ['password', 0],
  ['P@ssw0rd', 0],
  ['drowssap', 0],
  ['c0nvo1u71on', 1],
  ['latchbook', 0],
  ['İpassword', 1],
  ['violet harbour tin whistle', 4],
])('scores "%s" as %i', async (password, expectedScore) => {
  expect(await estimatePasswordStrength(password, clock)).toBe(expectedScore);
});

it('scores passwords made of words no higher than zxcvbn with its own index', async () => {
  const dictionary = { ...common.dictionary, ...english.dictionary };
  const reference = new ZxcvbnFactory({ graphs: common.adjacencyGraphs, dictionary });
  const words = english.dictionary['commonWords-en'];
  const wordArbitrary = fc.nat(words.length - 1).map((index) => words[index]);
  const transformArbitrary = fc.constantFrom(
    (text) => text,
    (text) => text.toUpperCase(),
    (text) => [...text].reverse().join(''),
    (text) => text.replaceAll('a', '@').replaceAll('e', '3').replaceAll('o', '0'),
    (text) => text.replaceAll('l', '1').replaceAll('s', '$'),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(wordArbitrary, { minLength: 1, maxLength: 2 }),
      transformArbitrary,
      async (passwordWords, transformText) => {
        const password = transformText(passwordWords.join(''));
        expect(await estimatePasswordStrength(password, clock)).toBeLessThanOrEqual(
          reference.check(password).score,
        );
      },
    ),
  );
});
