import { expose } from 'comlink';
import { argon2id } from 'hash-wasm';

import { type KdfParameters, KEY_LENGTH } from '../../src/ports/crypto';

const argon2Api = {
  deriveKey: (password: string, salt: Uint8Array, parameters: KdfParameters) =>
    argon2id({
      password,
      salt,
      memorySize: parameters.memoryKiB,
      iterations: parameters.passCount,
      parallelism: parameters.parallelism,
      hashLength: KEY_LENGTH,
      outputType: 'binary',
    }),
};

export type Argon2Api = typeof argon2Api;

expose(argon2Api);
