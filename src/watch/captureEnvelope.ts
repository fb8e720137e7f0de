import { x25519 } from '@noble/curves/ed25519.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import { encodeUtf8 } from '../crypto/encoding';
import { deriveSubkey } from '../crypto/keyDerivation';
import { padJson } from '../crypto/padding';
import { createRandomId } from '../crypto/random';
import type { SpaceCipher } from '../crypto/spaceCipher';
import { type Crypto, KEY_LENGTH } from '../ports/crypto';
import type { SealedCapture } from '../ports/watch';
import { type Capture, captureSchema } from './capture';

const VERSION = Uint8Array.of(1);
const EPHEMERAL_KEY_OFFSET = VERSION.length + KEY_LENGTH;
const HEADER_LENGTH = EPHEMERAL_KEY_OFFSET + KEY_LENGTH;

/** Passes `key` to `operation`, then zeroes it. */
function consumeKey<Result>(key: Uint8Array, operation: (key: Uint8Array) => Result): Result {
  try {
    return operation(key);
  } finally {
    key.fill(0);
  }
}

function derivePrivateKey(cipher: SpaceCipher): Uint8Array {
  return cipher.deriveSubkey('captureKey');
}

function deriveEnvelopeKey(privateKey: Uint8Array, publicKey: Uint8Array, header: Uint8Array) {
  return consumeKey(x25519.getSharedSecret(privateKey, publicKey), (sharedSecret) =>
    deriveSubkey(sharedSecret, 'capture', header),
  );
}

/** Returns the Base64 X25519 key to which a watch seals this space's captures. */
export function derivePublicKey(cipher: SpaceCipher): string {
  return base64.encode(consumeKey(derivePrivateKey(cipher), (key) => x25519.getPublicKey(key)));
}

/** Only the space that owns `publicKey` can open the result; the caller cannot. */
export function sealCapture(crypto: Crypto, publicKey: string, capture: Capture): SealedCapture {
  const id = createRandomId(crypto);
  const recipientKey = base64.decode(publicKey);
  const plaintext = padJson(encodeUtf8(JSON.stringify(capture)));
  return consumeKey(crypto.getRandomBytes(KEY_LENGTH), (ephemeralKey) => {
    const header = concatBytes(VERSION, recipientKey, x25519.getPublicKey(ephemeralKey));
    const body = consumeKey(deriveEnvelopeKey(ephemeralKey, recipientKey, header), (key) =>
      crypto.seal(key, plaintext, encodeUtf8(id)),
    );
    return { id, envelope: base64.encode(concatBytes(header, body)) };
  });
}

/** The version and the recipient key are 33 bytes, so their Base64 is a prefix of the envelope's. */
export function isSealedTo({ envelope }: SealedCapture, publicKey: string): boolean {
  return envelope.startsWith(base64.encode(concatBytes(VERSION, base64.decode(publicKey))));
}

/** Returns null when the capture is damaged, invalid or sealed to another space. */
export function openCapture(
  crypto: Crypto,
  cipher: SpaceCipher,
  { id, envelope }: SealedCapture,
): Capture | null {
  return consumeKey(derivePrivateKey(cipher), (privateKey) => {
    try {
      const bytes = base64.decode(envelope);
      const header = bytes.subarray(0, HEADER_LENGTH);
      const ephemeralKey = header.subarray(EPHEMERAL_KEY_OFFSET);
      const plaintext = consumeKey(deriveEnvelopeKey(privateKey, ephemeralKey, header), (key) =>
        crypto.open(key, bytes.subarray(HEADER_LENGTH), encodeUtf8(id)),
      );
      return plaintext && captureSchema.parse(JSON.parse(crypto.decodeUtf8(plaintext)));
    } catch {
      // Base64, X25519, JSON and the schema each throw on malformed input.
      return null;
    }
  });
}
