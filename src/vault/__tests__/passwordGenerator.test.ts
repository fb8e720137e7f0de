import fc from 'fast-check';

import { createNodeCrypto } from '../../../test/adapters/nodeCrypto';
import { generatePassword } from '../passwordGenerator';

const crypto = createNodeCrypto();
const SET_PATTERNS = {
  uppercase: /[A-Z]/,
  lowercase: /[a-z]/,
  digits: /\d/,
  symbols: /[^A-Za-z\d]/,
};
const validOptions = fc.record({
  length: fc.integer({ min: 8, max: 64 }),
  setNames: fc.subarray(Object.keys(SET_PATTERNS), { minLength: 1 }),
});

it('has the requested length', () => {
  fc.assert(
    fc.property(validOptions, (options) => {
      expect(generatePassword(crypto, options)).toHaveLength(options.length);
    }),
  );
});

it('uses every chosen set and no other', () => {
  fc.assert(
    fc.property(validOptions, ({ setNames }) => {
      const password = generatePassword(crypto, { length: 8, setNames });

      expect(Object.keys(SET_PATTERNS).filter((name) => SET_PATTERNS[name].test(password))).toEqual(
        setNames,
      );
    }),
  );
});

it.each([
  { length: 7, setNames: ['digits'] },
  { length: 65, setNames: ['digits'] },
  { length: 20, setNames: [] },
])('refuses %j', (options) => {
  expect(() => generatePassword(crypto, options)).toThrow(RangeError);
});
