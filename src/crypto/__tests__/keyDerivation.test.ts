import { bytesToHex } from '@noble/hashes/utils.js';

import { createNodeCrypto } from '../../../test/adapters/nodeCrypto';
import { encodeUtf8 } from '../encoding';
import { derivePasswordKey, KDF_PARAMETERS } from '../keyDerivation';

const crypto = createNodeCrypto();
const salt = encodeUtf8('somesalt');

it('matches the Argon2id reference implementation vector', async () => {
  const key = await derivePasswordKey(crypto, 'password', salt, {
    ...KDF_PARAMETERS,
    passCount: 2,
  });

  expect(bytesToHex(Uint8Array.from(key))).toBe(
    '09316115d5cf24ed5a15a31a3ba326e5cf32edc24702987c02b6566f61913cf7',
  );
});

it.each([
  ['memoryKiB', 4_194_304],
  ['passCount', 0],
  ['passCount', 1.5],
  ['parallelism', 64],
])('refuses %s of %d before deriving', async (name, value) => {
  const derivation = derivePasswordKey(crypto, 'password', salt, {
    ...KDF_PARAMETERS,
    [name]: value,
  });

  await expect(derivation).rejects.toThrow(new RegExp(`^${name} .* received ${value}$`));
});
