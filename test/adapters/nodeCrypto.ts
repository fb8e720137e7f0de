import nodeCrypto from 'node:crypto';

import { hashRaw } from '@node-rs/argon2';

import { createAesGcm } from '../../mobile/adapters/aesGcm';
import { createCrypto } from '../../src/crypto/createCrypto';
import { type Crypto, type KdfParameters, KEY_LENGTH } from '../../src/ports/crypto';

export const CHEAP_KDF_PARAMETERS: KdfParameters = { memoryKiB: 8, passCount: 1, parallelism: 1 };

/** Runs the phone's AES-GCM adapter on `node:crypto`. `hashRaw` defaults to Argon2id. */
export function createNodeCrypto(): Crypto {
  return createCrypto({
    ...createAesGcm(nodeCrypto),
    getRandomBytes: (byteCount) => nodeCrypto.randomFillSync(new Uint8Array(byteCount)),
    decodeUtf8: (bytes) =>
      Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('utf8'),
    deriveKey: (password, salt, { memoryKiB, passCount, parallelism }) =>
      hashRaw(password, {
        salt,
        memoryCost: memoryKiB,
        timeCost: passCount,
        parallelism,
        outputLen: KEY_LENGTH,
      }),
  });
}
