import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { createNodeCrypto } from '../../../test/adapters/nodeCrypto';
import { encodeUtf8 } from '../encoding';
import { SessionLockedError, SpaceCipher } from '../spaceCipher';

const crypto = createNodeCrypto();
const key = crypto.getRandomBytes(32);
const associatedData = encodeUtf8('context');

describe('Crypto envelopes', () => {
  it('matches the NIST CAVS gcmEncryptExtIV256 vector', () => {
    const parts = crypto.encrypt(
      hexToBytes('92e11dcdaa866f5ce790fd24501f92509aacf4cb8b1339d50c9c1240935dd08b'),
      hexToBytes('ac93a1a6145299bde902f21a'),
      hexToBytes('2d71bcfa914e4ac045b2aa60955fad24'),
      hexToBytes('1e0889016f67601c8ebea4943bc23ad6'),
    );

    expect(bytesToHex(concatBytes(...parts))).toBe(
      '8995ae2e6df3dbf96fac7b7137bae67feca5aa77d51d4a0a14d9c51e1da474ab',
    );
  });

  it('opens what it sealed', () => {
    fc.assert(
      fc.property(fc.uint8Array(), (plaintext) => {
        expect(
          crypto.open(key, crypto.seal(key, plaintext, associatedData), associatedData),
        ).toEqual(plaintext);
      }),
    );
  });

  it('uses a new nonce for each envelope', () => {
    const sealText = () => crypto.seal(key, encodeUtf8('text'), associatedData);

    expect(sealText().subarray(0, 12)).not.toEqual(sealText().subarray(0, 12));
  });

  it('detects a flipped bit at every position', () => {
    const envelope = crypto.seal(key, encodeUtf8('text'), associatedData);

    for (let bitIndex = 0; bitIndex < envelope.length * 8; bitIndex++) {
      const damagedEnvelope = envelope.slice();
      damagedEnvelope[bitIndex >> 3] ^= 1 << (bitIndex & 7);
      expect(crypto.open(key, damagedEnvelope, associatedData)).toBeNull();
    }
  });

  it.each([1, 4, 12, 15])('refuses a valid tag truncated to %i bytes', (tagLength) => {
    const envelope = crypto.seal(key, new Uint8Array(0), associatedData);

    expect(crypto.open(key, envelope.subarray(0, 12 + tagLength), associatedData)).toBeNull();
  });
});

describe('SpaceCipher', () => {
  it.each([
    ['record', 2],
    ['summaryPage', 1],
  ])('does not open record 1 as %s %i', (purpose, location) => {
    const cipher = SpaceCipher.generateKey(crypto);

    expect(cipher.openJson(purpose, location, cipher.sealJson('record', 1, {}))).toBeNull();
  });

  it('pads values of similar length to the same size', () => {
    const cipher = SpaceCipher.generateKey(crypto);

    expect(cipher.sealJson('record', 1, { text: 'a' })).toHaveLength(284);
    expect(cipher.sealJson('record', 1, { text: 'a'.repeat(200) })).toHaveLength(284);
  });

  it('throws once its key is destroyed', () => {
    const cipher = SpaceCipher.generateKey(crypto);

    cipher.destroyKey();

    expect(() => cipher.sealJson('record', 1, {})).toThrow(SessionLockedError);
  });
});
