import { type AesGcm, TAG_LENGTH } from '../../src/ports/crypto';

const ALGORITHM = 'aes-256-gcm';
const OPTIONS = { authTagLength: TAG_LENGTH };

interface GcmOperation {
  setAAD(associatedData: Uint8Array): unknown;
  update(input: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

type CipherArguments = [
  algorithm: typeof ALGORITHM,
  key: Uint8Array,
  nonce: Uint8Array,
  options: typeof OPTIONS,
];

/** The part of Node's cipher API that `node:crypto` and react-native-quick-crypto share. */
interface CipherModule {
  createCipheriv(...args: CipherArguments): GcmOperation & { getAuthTag(): Uint8Array };
  createDecipheriv(
    ...args: CipherArguments
  ): GcmOperation & { setAuthTag(tag: Uint8Array): unknown };
}

export function createAesGcm(cipherModule: CipherModule): AesGcm {
  return {
    encrypt(key, nonce, plaintext, associatedData) {
      const cipher = cipherModule.createCipheriv(ALGORITHM, key, nonce, OPTIONS);
      cipher.setAAD(associatedData);
      return [cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    },
    decrypt(key, nonce, ciphertext, associatedData) {
      // quick-crypto accepts tags as short as one byte, which could be forged.
      if (ciphertext.length < TAG_LENGTH) return null;
      const decipher = cipherModule.createDecipheriv(ALGORITHM, key, nonce, OPTIONS);
      decipher.setAAD(associatedData);
      decipher.setAuthTag(ciphertext.subarray(-TAG_LENGTH));
      const plaintext = decipher.update(ciphertext.subarray(0, -TAG_LENGTH));
      try {
        decipher.final();
      } catch {
        return null;
      }
      // A plain view: Buffer's `slice` and `toJSON` differ from those of Uint8Array.
      return new Uint8Array(plaintext.buffer, plaintext.byteOffset, plaintext.length);
    },
  };
}
