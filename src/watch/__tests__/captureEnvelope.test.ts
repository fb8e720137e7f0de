import nodeCrypto from 'node:crypto';

import fc from 'fast-check';

import { createNodeCrypto } from '../../../test/adapters/nodeCrypto';
import { SpaceCipher } from '../../crypto/spaceCipher';
import { createCapture, MAX_CAPTURE_TEXT_LENGTH } from '../capture';
import { derivePublicKey, isSealedTo, openCapture, sealCapture } from '../captureEnvelope';

const crypto = createNodeCrypto();
const cipher = SpaceCipher.generateKey(crypto);
const publicKey = derivePublicKey(cipher);
const TIME_MS = new Date(2027, 2, 18, 7, 52).getTime();

function sealNote(text = 'Call the harbour') {
  return sealCapture(crypto, publicKey, createCapture({ kind: 'note', text }, TIME_MS));
}

it('opens any text that was sealed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 1 }), (text) => {
      expect(openCapture(crypto, cipher, sealNote(text)).content).toEqual({ kind: 'note', text });
    }),
    { numRuns: 20 },
  );
});

it('follows docs/watch.md, so that node:crypto alone opens it', () => {
  const { id, envelope } = sealNote();
  const bytes = Buffer.from(envelope, 'base64');
  const toJwk = (key) => ({ kty: 'OKP', crv: 'X25519', x: key.toString('base64url') });
  const privateKey = Buffer.from(cipher.deriveSubkey('captureKey')).toString('base64url');

  const sharedSecret = nodeCrypto.diffieHellman({
    privateKey: nodeCrypto.createPrivateKey({
      format: 'jwk',
      key: { ...toJwk(bytes.subarray(1, 33)), d: privateKey },
    }),
    publicKey: nodeCrypto.createPublicKey({ format: 'jwk', key: toJwk(bytes.subarray(33, 65)) }),
  });
  const key = nodeCrypto.hkdfSync(
    'sha256',
    sharedSecret,
    bytes.subarray(0, 65),
    'latchbook/1/capture',
    32,
  );
  const decipher = nodeCrypto.createDecipheriv(
    'aes-256-gcm',
    Buffer.from(key),
    bytes.subarray(65, 77),
  );
  decipher.setAAD(Buffer.from(id)).setAuthTag(bytes.subarray(-16));
  const plaintext = Buffer.concat([decipher.update(bytes.subarray(77, -16)), decipher.final()]);

  expect(JSON.parse(plaintext.toString())).toEqual({
    content: { kind: 'note', text: 'Call the harbour' },
    createdAtMs: TIME_MS,
    localDate: '2027-03-18',
    localTime: '07:52',
  });
});

it('uses a fresh ephemeral key for each capture', () => {
  const getEphemeralKey = ({ envelope }) => Buffer.from(envelope, 'base64').subarray(33, 65);

  expect(getEphemeralKey(sealNote())).not.toEqual(getEphemeralKey(sealNote()));
});

it('gives a short note and an expense the same length', () => {
  const expense = createCapture(
    { kind: 'transaction', amountMinor: 450, currency: 'EUR' },
    TIME_MS,
  );

  expect(sealCapture(crypto, publicKey, expense).envelope).toHaveLength(sealNote().envelope.length);
});

it('is neither addressed to another space nor opened by it', () => {
  const otherCipher = SpaceCipher.generateKey(crypto);

  expect(isSealedTo(sealNote(), derivePublicKey(otherCipher))).toBe(false);
  expect(openCapture(crypto, otherCipher, sealNote())).toBeNull();
});

it('does not open under another id', () => {
  expect(openCapture(crypto, cipher, { ...sealNote(), id: '0'.repeat(32) })).toBeNull();
});

it.each([0, 1, 33, 65, 77, 348])('does not open after byte %i changed', (index) => {
  const { id, envelope } = sealNote();
  const bytes = Buffer.from(envelope, 'base64');
  bytes[index] ^= 1;

  expect(openCapture(crypto, cipher, { id, envelope: bytes.toString('base64') })).toBeNull();
});

it.each(['', 'not Base64', 'AQ=='])('returns null for the envelope %p', (envelope) => {
  expect(openCapture(crypto, cipher, { id: '0'.repeat(32), envelope })).toBeNull();
});

it('returns null for an authentic capture with an invalid amount', () => {
  const capture = createCapture({ kind: 'transaction', amountMinor: 1, currency: 'EUR' }, TIME_MS);
  capture.content.amountMinor = -1;

  expect(openCapture(crypto, cipher, sealCapture(crypto, publicKey, capture))).toBeNull();
});

it('keeps the longest note under the 64 KiB message limit', () => {
  expect(sealNote('\u0001'.repeat(MAX_CAPTURE_TEXT_LENGTH)).envelope.length).toBeLessThan(65_000);
});
