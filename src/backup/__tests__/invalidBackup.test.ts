import fc from 'fast-check';

import { CHEAP_KDF_PARAMETERS } from '../../../test/adapters/nodeCrypto';
import { createMemoryFile } from '../../../test/fakes/fakeBackupFiles';
import {
  addPhotoDocument,
  BACKUP_PASSWORD,
  createBackupBytes,
  getOpenSession,
  restoreFile,
} from '../../../test/support/backups';
import { buildNote } from '../../../test/support/records';
import { createTestBook } from '../../../test/support/testBook';
import { CHUNK_LENGTH, StreamEncryptor } from '../../crypto/chunkedStream';
import { encodeUint32 } from '../../crypto/uint32';
import { writeJsonEntry } from '../archiveEntry';
import { createBackupHeader, runWithBackupKey } from '../backupFile';

const TIMESTAMP = '2027-03-18T07:52:00.000Z';
const MANIFEST = { createdAt: TIMESTAMP, purchased: true, recordCounts: {}, photoCount: 0 };
const NOTE = {
  ...buildNote(),
  id: 'a'.repeat(32),
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  deletedAt: null,
};

let book;
let validBytes;

beforeEach(async () => {
  book = await createTestBook();
  await addPhotoDocument(book.session, new Uint8Array(CHUNK_LENGTH * 2));
  validBytes = await createBackupBytes(book.session);
});

/** Returns the status of a restore, after checking that it left the space as it was. */
async function getRefusalStatus(bytes, overrides = {}) {
  const { status } = await restoreFile(book, createMemoryFile(bytes), overrides);
  expect(getOpenSession(book.manager)).toBe(book.session);
  expect(await book.device.files.listDirectory('spaces')).toHaveLength(1);
  return status;
}

/** Encrypts an archive correctly. A Uint8Array is written as it is, and any other value as JSON. */
function encryptEntries(entries) {
  const header = createBackupHeader(book.device.crypto, CHEAP_KDF_PARAMETERS);
  return runWithBackupKey(book.device.crypto, header, BACKUP_PASSWORD, async (parameters) => {
    const parts = [header];
    const sink = new StreamEncryptor(parameters, {
      writeBytes: async (part) => parts.push(Buffer.from(part)),
    });
    for (const entry of entries)
      await (entry instanceof Uint8Array ? sink.writeBytes(entry) : writeJsonEntry(sink, entry));
    await sink.endStream();
    return Buffer.concat(parts);
  });
}

/** Half of the offsets fall in the header and the first frame's prefix. */
function createOffsetArbitrary() {
  return fc.oneof(fc.nat(43), fc.nat(validBytes.length - 1));
}

it('refuses a wrong password', async () => {
  expect(await getRefusalStatus(validBytes, { password: 'another password' })).toBe('invalid');
});

it('refuses any truncation', () =>
  fc.assert(
    fc.asyncProperty(createOffsetArbitrary(), async (length) => {
      expect(await getRefusalStatus(validBytes.subarray(0, length))).toBe('invalid');
    }),
  ));

it('refuses any flipped bit', () =>
  fc.assert(
    fc.asyncProperty(createOffsetArbitrary(), fc.nat(7), async (offset, bitIndex) => {
      const bytes = validBytes.slice();
      bytes[offset] ^= 1 << bitIndex;

      expect(['invalid', 'newerFormat']).toContain(await getRefusalStatus(bytes));
    }),
  ));

it('refuses any appended bytes', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ minLength: 1 }), async (suffix) => {
      expect(await getRefusalStatus(Buffer.concat([validBytes, suffix]))).toBe('invalid');
    }),
    { numRuns: 10 },
  ));

it('reports a newer format', async () => {
  validBytes.set(encodeUint32(2), 8);

  expect(await getRefusalStatus(validBytes)).toBe('newerFormat');
});

it('refuses a header that asks for huge KDF memory without deriving a key', async () => {
  const deriveKey = jest.spyOn(book.device.crypto, 'deriveKey');
  validBytes.set(encodeUint32(4_000_000), 12);

  expect(await getRefusalStatus(validBytes)).toBe('invalid');
  expect(deriveKey).not.toHaveBeenCalled();
});

it('accepts a well-formed archive built entry by entry', async () => {
  const manifest = { ...MANIFEST, recordCounts: { note: 1 }, photoCount: 1 };
  const bytes = await encryptEntries([manifest, {}, NOTE, 'b'.repeat(32), 'photo']);

  expect(await restoreFile(book, createMemoryFile(bytes))).toEqual({ status: 'imported' });
});

it.each([
  ['a path as a file id', { photoCount: 1 }, ['../../registry.db', 'photo']],
  ['a path as a record id', { recordCounts: { note: 1 } }, [{ ...NOTE, id: '../book.db' }]],
  ['an unknown record type', { recordCounts: { note: 1 } }, [{ ...NOTE, type: 'recipe' }]],
  ['a repeated record id', { recordCounts: { note: 2 } }, [NOTE, NOTE]],
  ['fewer records than its manifest counts', { recordCounts: { note: 2 } }, [NOTE]],
  ['more records than its manifest counts', {}, [NOTE]],
  ['an oversized entry', { recordCounts: { note: 1 } }, [encodeUint32(2 ** 32 - 1)]],
])('refuses an authentic archive with %s', async (_, counts, entries) => {
  const bytes = await encryptEntries([{ ...MANIFEST, ...counts }, {}, ...entries]);

  expect(await getRefusalStatus(bytes)).toBe('invalid');
});
