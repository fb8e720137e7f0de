import { concatBytes } from '@noble/hashes/utils.js';

import { type Crypto, type CryptoPrimitives, NONCE_LENGTH, TAG_LENGTH } from '../ports/crypto';

/** Adds the envelope format to a platform's primitives. */
export function createCrypto(primitives: CryptoPrimitives): Crypto {
  return {
    ...primitives,
    seal(key, plaintext, associatedData) {
      const nonce = primitives.getRandomBytes(NONCE_LENGTH);
      return concatBytes(nonce, ...primitives.encrypt(key, nonce, plaintext, associatedData));
    },
    open(key, envelope, associatedData) {
      if (envelope.length < NONCE_LENGTH + TAG_LENGTH) return null;
      const nonce = envelope.subarray(0, NONCE_LENGTH);
      return primitives.decrypt(key, nonce, envelope.subarray(NONCE_LENGTH), associatedData);
    },
  };
}
