import QuickCrypto from 'react-native-quick-crypto';

import { createCrypto } from '../../src/crypto/createCrypto';
import { encodeUtf8 } from '../../src/crypto/encoding';
import { KEY_LENGTH } from '../../src/ports/crypto';
import { createAesGcm } from './aesGcm';

export const phoneCrypto = createCrypto({
  ...createAesGcm(QuickCrypto),
  getRandomBytes: (byteCount) => Uint8Array.from(QuickCrypto.randomBytes(byteCount)),
  decodeUtf8: (bytes) =>
    QuickCrypto.bufferToString(
      bytes.buffer as ArrayBuffer,
      'utf8',
      bytes.byteOffset,
      bytes.byteOffset + bytes.length,
    ),
  deriveKey(password, salt, { memoryKiB, passCount, parallelism }) {
    const parameters = {
      message: encodeUtf8(password),
      nonce: salt,
      memory: memoryKiB,
      passes: passCount,
      parallelism,
      tagLength: KEY_LENGTH,
    };
    return new Promise((resolve, reject) => {
      QuickCrypto.argon2('argon2id', parameters, (error, key) =>
        error ? reject(error) : resolve(key),
      );
    });
  },
});
