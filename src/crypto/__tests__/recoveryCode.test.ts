import fc from 'fast-check';

import { createNodeCrypto } from '../../../test/adapters/nodeCrypto';
import {
  decodeRecoveryCode,
  encodeRecoveryCode,
  pickCheckWordIndexes,
  suggestRecoveryWords,
} from '../recoveryCode';

/** The BIP-39 reference vector for 32 bytes of 0x7f. */
const ENTROPY = new Uint8Array(32).fill(0x7f);
const WORDS =
  `${'legal winner thank year wave sausage worth useful '.repeat(2)}legal winner thank year wave sausage worth title`.split(
    ' ',
  );

it('encodes the BIP-39 reference vector', () => {
  expect(encodeRecoveryCode(ENTROPY)).toEqual(WORDS);
});

it('decodes what it encoded', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), (entropy) => {
      expect(decodeRecoveryCode(encodeRecoveryCode(entropy).join(' '))).toEqual({
        status: 'valid',
        entropy,
      });
    }),
  );
});

it.each([
  ['upper case', WORDS.join(' ').toUpperCase()],
  ['irregular spacing', `  ${WORDS.join(' \t\r\n\u00a0')} `],
  ['commas', WORDS.join(',')],
  ['ideographic commas', WORDS.join('、')],
  ['numbering', WORDS.map((word, index) => `${index + 1}. ${word}`).join('\n')],
  ['numbering without spaces', WORDS.map((word, index) => `${index + 1})${word}`).join('')],
  ['Arabic-Indic numbering', `١ ${WORDS.join(' ٢ ')}`],
  ['full-width letters', ['ｌｅｇａｌ', ...WORDS.slice(1)].join('\u3000')],
  [
    'two numbered columns',
    WORDS.slice(0, 12)
      .map((word, index) => `${index + 1} ${word} ${index + 13} ${WORDS[index + 12]}`)
      .join('\n'),
  ],
])('accepts %s', (_, text) => {
  expect(decodeRecoveryCode(text)).toEqual({ status: 'valid', entropy: ENTROPY });
});

it('reports the position of an unknown word', () => {
  expect(decodeRecoveryCode(WORDS.with(4, 'wavee').join(' '))).toEqual({
    status: 'unknownWord',
    position: 5,
  });
});

it('reports the word count when a word is missing', () => {
  expect(decodeRecoveryCode(WORDS.slice(1).join(' '))).toEqual({
    status: 'wrongWordCount',
    wordCount: 23,
  });
});

it('reports an invalid checksum when two words are swapped', () => {
  expect(decodeRecoveryCode(['winner', 'legal', ...WORDS.slice(2)].join(' '))).toEqual({
    status: 'invalidChecksum',
  });
});

it('suggests words by prefix in any letter case', () => {
  expect(suggestRecoveryWords('Sau')).toEqual(['sauce', 'sausage']);
});

it('picks three distinct word indexes', () => {
  expect(new Set(pickCheckWordIndexes(createNodeCrypto())).size).toBe(3);
});
