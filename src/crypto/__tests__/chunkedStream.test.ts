import fc from 'fast-check';

import { createNodeCrypto } from '../../../test/adapters/nodeCrypto';
import {
  assertEndOfStream,
  CHUNK_LENGTH,
  InvalidStreamError,
  StreamDecryptor,
  StreamEncryptor,
} from '../chunkedStream';
import { encodeUint32 } from '../uint32';

const crypto = createNodeCrypto();
const parameters = { crypto, key: crypto.getRandomBytes(32), header: Uint8Array.of(1, 2, 3) };
const chunksArbitrary = fc.array(fc.uint8Array(), { minLength: 2, maxLength: 5 });

/** Encrypts each of `chunks` as its own frame, followed by an empty last frame. */
async function encryptFrames(chunks) {
  const writes = [];
  const encryptor = new StreamEncryptor(parameters, {
    writeBytes: async (bytes) => void writes.push(Buffer.from(bytes)),
  });
  const frames = [];
  for (const chunk of chunks) {
    await encryptor.writeBytes(chunk);
    await encryptor.flushChunk();
    frames.push(Buffer.concat(writes.splice(0)));
  }
  await encryptor.endStream();
  return [...frames, Buffer.concat(writes)];
}

async function decryptBytes(bytes, overrides = {}) {
  let offset = 0;
  const decryptor = new StreamDecryptor(
    { ...parameters, ...overrides },
    { readBytes: async (byteCount) => bytes.subarray(offset, (offset += byteCount)) },
  );
  const plaintext = await decryptor.readBytes(bytes.length);
  await assertEndOfStream(decryptor);
  return Buffer.from(plaintext);
}

it.each([0, 1, CHUNK_LENGTH - 1, CHUNK_LENGTH, CHUNK_LENGTH + 1, 3 * CHUNK_LENGTH])(
  'round-trips %i bytes',
  async (byteCount) => {
    const plaintext = crypto.getRandomBytes(byteCount);

    const decrypted = await decryptBytes(Buffer.concat(await encryptFrames([plaintext])));

    expect(decrypted.equals(plaintext)).toBe(true);
  },
);

it('refuses any two chunks swapped', () =>
  fc.assert(
    fc.asyncProperty(chunksArbitrary, fc.nat(), fc.nat(), async (chunks, first, second) => {
      const frames = await encryptFrames(chunks);
      const [left, right] = [first % frames.length, second % frames.length];
      fc.pre(left !== right);
      [frames[left], frames[right]] = [frames[right], frames[left]];

      await expect(decryptBytes(Buffer.concat(frames))).rejects.toThrow(InvalidStreamError);
    }),
  ));

it('refuses any chunk removed, the last included', () =>
  fc.assert(
    fc.asyncProperty(chunksArbitrary, fc.nat(), async (chunks, index) => {
      const frames = await encryptFrames(chunks);
      frames.splice(index % frames.length, 1);

      await expect(decryptBytes(Buffer.concat(frames))).rejects.toThrow(InvalidStreamError);
    }),
  ));

it('refuses a stream cut short by marking an earlier chunk as the last', async () => {
  const [frame] = await encryptFrames([Uint8Array.of(7)]);
  frame[0] |= 0x80;

  await expect(decryptBytes(frame)).rejects.toThrow('chunkIndex 0 failed authentication');
});

it('refuses a stream under another header', async () => {
  const bytes = Buffer.concat(await encryptFrames([Uint8Array.of(7)]));

  await expect(decryptBytes(bytes, { header: Uint8Array.of(1, 2, 4) })).rejects.toThrow(
    InvalidStreamError,
  );
});

it('refuses an oversized frame without reading its body', async () => {
  const readBytes = jest.fn(async () => encodeUint32(CHUNK_LENGTH + 1));

  await expect(new StreamDecryptor(parameters, { readBytes }).readBytes(1)).rejects.toThrow(
    'chunkLength must be at most 262144, received 262145',
  );
  expect(readBytes.mock.calls).toEqual([[4]]);
});
