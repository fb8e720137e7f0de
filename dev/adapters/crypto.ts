import { createCrypto } from '../../src/crypto/createCrypto';
import { KEY_LENGTH } from '../../src/ports/crypto';
import { browserAesGcm } from './aesGcm';

const textDecoder = new TextDecoder();

export const browserCrypto = createCrypto({
  ...browserAesGcm,
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  decodeUtf8: (bytes) => textDecoder.decode(bytes),
  // One worker per derivation: two run concurrently, and terminating one frees its memory.
  deriveKey(password, salt, { memoryKiB, passCount, parallelism }) {
    const worker = new Worker(new URL('./argon2Worker', window.location.href));
    return new Promise<Uint8Array>((resolve, reject) => {
      worker.onmessage = ({ data }: MessageEvent<Uint8Array>) => resolve(data);
      worker.onerror = ({ message }) => reject(new Error(message));
      worker.postMessage({
        password,
        salt,
        memorySize: memoryKiB,
        iterations: passCount,
        parallelism,
        hashLength: KEY_LENGTH,
      });
    }).finally(() => worker.terminate());
  },
});
