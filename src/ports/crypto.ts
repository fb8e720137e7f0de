export interface KdfParameters {
  memoryKiB: number;
  passCount: number;
  parallelism: number;
}

export const KEY_LENGTH = 32;
export const NONCE_LENGTH = 12;
export const TAG_LENGTH = 16;

/** AES-256-GCM with a caller-supplied nonce. `ciphertext` ends with the 16-byte tag. */
export interface AesGcm {
  /** Returns `ciphertext` in parts, so that a caller adds its own prefix with a single copy. */
  encrypt(
    key: Uint8Array,
    nonce: Uint8Array,
    plaintext: Uint8Array,
    associatedData: Uint8Array,
  ): Uint8Array[];
  /** Returns null when authentication fails. */
  decrypt(
    key: Uint8Array,
    nonce: Uint8Array,
    ciphertext: Uint8Array,
    associatedData: Uint8Array,
  ): Uint8Array | null;
}

/** The platform-specific operations from which `createCrypto` builds a `Crypto`. */
export interface CryptoPrimitives extends AesGcm {
  /** Argon2id, off the JavaScript thread. Call it through `derivePasswordKey`. */
  deriveKey(password: string, salt: Uint8Array, parameters: KdfParameters): Promise<Uint8Array>;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Native decoding: the TextDecoder available on Hermes is a slow polyfill. */
  decodeUtf8(bytes: Uint8Array): string;
}

export interface Crypto extends CryptoPrimitives {
  /** Returns an envelope: a random nonce, the ciphertext, then the tag. */
  seal(key: Uint8Array, plaintext: Uint8Array, associatedData: Uint8Array): Uint8Array;
  /** Returns null when the envelope is truncated or fails authentication. */
  open(key: Uint8Array, envelope: Uint8Array, associatedData: Uint8Array): Uint8Array | null;
}
