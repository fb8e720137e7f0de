import { gcm } from '@noble/ciphers/aes.js';

import type { AesGcm } from '../../src/ports/crypto';

export const browserAesGcm: AesGcm = {
  encrypt: (key, nonce, plaintext, associatedData) => [
    gcm(key, nonce, associatedData).encrypt(plaintext),
  ],
  decrypt(key, nonce, ciphertext, associatedData) {
    try {
      return gcm(key, nonce, associatedData).decrypt(ciphertext);
    } catch {
      return null;
    }
  },
};
