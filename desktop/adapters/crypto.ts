import { createCrypto } from '../../src/crypto/createCrypto';
import type { Argon2Api } from '../workers/argon2Worker';
import { browserAesGcm } from './aesGcm';
import { startWorker } from './workerClient';

// By default a leading U+FEFF would be dropped, which the phone's decoder keeps.
const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

export const browserCrypto = createCrypto({
  ...browserAesGcm,
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  decodeUtf8: (bytes) => textDecoder.decode(bytes),
  // One worker per derivation: two run concurrently, and terminating one frees its memory.
  deriveKey(password, salt, parameters) {
    const { api, failure, terminateWorker } = startWorker<Argon2Api>('argon2Worker');
    return Promise.race([api.deriveKey(password, salt, parameters), failure]).finally(
      terminateWorker,
    );
  },
});
