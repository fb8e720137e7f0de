import fc from 'fast-check';

import { createCrypto } from '../../../src/crypto/createCrypto';
import { createNodeCrypto } from '../../../test/adapters/nodeCrypto';
import { browserAesGcm } from '../aesGcm';

const nodeCrypto = createNodeCrypto();
const browserCrypto = createCrypto({ ...nodeCrypto, ...browserAesGcm });
const key = nodeCrypto.getRandomBytes(32);

it.each([
  ['the browser adapter opens envelopes of the Node adapter', nodeCrypto, browserCrypto],
  ['the Node adapter opens envelopes of the browser adapter', browserCrypto, nodeCrypto],
])('%s', (_, sealer, opener) => {
  fc.assert(
    fc.property(fc.uint8Array(), fc.uint8Array(), (plaintext, associatedData) => {
      expect(opener.open(key, sealer.seal(key, plaintext, associatedData), associatedData)).toEqual(
        plaintext,
      );
    }),
  );
});
