import QuickCrypto from 'react-native-quick-crypto';

import { encodeUtf8 } from '../../../src/crypto/encoding';
import { KDF_PARAMETERS } from '../../../src/crypto/keyDerivation';
import { createNodeCrypto } from '../../../test/adapters/nodeCrypto';
import { phoneCrypto } from '../crypto';

jest.mock('react-native-quick-crypto', () => ({
  ...jest.requireActual('node:crypto'),
  argon2: jest.fn(),
  bufferToString: (buffer, encoding, start, end) =>
    Buffer.from(buffer).toString(encoding, start, end),
}));

const salt = new Uint8Array(16);

it('derives with Argon2id, 64 MiB, 3 passes and 1 lane', async () => {
  QuickCrypto.argon2.mockImplementation((_algorithm, _parameters, callback) =>
    callback(null, new Uint8Array(32)),
  );

  await phoneCrypto.deriveKey('café', salt, KDF_PARAMETERS);

  expect(QuickCrypto.argon2).toHaveBeenCalledWith(
    'argon2id',
    {
      message: encodeUtf8('café'),
      nonce: salt,
      memory: 65_536,
      passes: 3,
      parallelism: 1,
      tagLength: 32,
    },
    expect.any(Function),
  );
});

it('rejects when the derivation fails', async () => {
  QuickCrypto.argon2.mockImplementation((_algorithm, _parameters, callback) =>
    callback(new Error('out of memory')),
  );

  await expect(phoneCrypto.deriveKey('password', salt, KDF_PARAMETERS)).rejects.toThrow(
    'out of memory',
  );
});

it('seals envelopes that the Node adapter opens', () => {
  const key = phoneCrypto.getRandomBytes(32);

  const envelope = phoneCrypto.seal(key, Uint8Array.of(1, 2, 3), salt);

  expect(createNodeCrypto().open(key, envelope, salt)).toEqual(Uint8Array.of(1, 2, 3));
});

it('decodes only the bytes of a view', () => {
  expect(phoneCrypto.decodeUtf8(encodeUtf8('[日記]').subarray(1, 7))).toBe('日記');
});
