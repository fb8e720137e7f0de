import { createMemoryFile } from '../../../test/fakes/fakeBackupFiles';
import {
  addPhotoDocument,
  BACKUP_PASSWORD,
  createBackupBytes,
} from '../../../test/support/backups';
import { addRecords, buildNote, buildPasswordItem } from '../../../test/support/records';
import { createTestBook, openSpaceDatabase } from '../../../test/support/testBook';
import { CHUNK_LENGTH } from '../../crypto/chunkedStream';
import { moveToRecycleBin } from '../../recycleBin/recycleBin';
import { inspectBackup } from '../backupFile';
import { createBackup } from '../createBackup';

async function createFilledBook() {
  const book = await createTestBook();
  const recordIds = await addRecords(book.session, [buildNote(), buildPasswordItem()]);
  const fileId = await addPhotoDocument(book.session, Buffer.from('photo bytes'));
  const runBackup = (overrides = {}) =>
    createBackup(book.session, {
      backupFiles: book.device.backupFiles,
      password: BACKUP_PASSWORD,
      ...overrides,
    });
  return { ...book, recordIds, fileId, runBackup };
}

it('records the date, counts and purchase flag', async () => {
  const { device, session, recordIds } = await createFilledBook();
  await moveToRecycleBin(session.records, recordIds[1]);
  device.clock.setTime(new Date('2027-04-01T10:00:00Z'));

  const file = createMemoryFile(await createBackupBytes(session));

  expect(await inspectBackup(device.crypto, file, BACKUP_PASSWORD)).toEqual({
    status: 'opened',
    manifest: {
      createdAt: '2027-04-01T10:00:00.000Z',
      purchased: true,
      recordCounts: { note: 1, document: 1, deleted: 1 },
      photoCount: 1,
    },
  });
});

it('writes no plaintext to disk', async () => {
  const { device, session, runBackup } = await createFilledBook();

  const { file } = await runBackup();

  for (const text of ['First swim', 'photo bytes', BACKUP_PASSWORD])
    expect(device.disk.findFilesContaining(text)).toEqual([]);
  expect(device.disk.findFilesContaining(session.cipher.spaceId)).not.toContain(file.name);
});

it('encrypts the same book under a different key each time', async () => {
  const { session } = await createFilledBook();

  const [first, second] = [await createBackupBytes(session), await createBackupBytes(session)];

  expect(first.subarray(44, 60)).not.toEqual(second.subarray(44, 60));
});

it('skips and counts a damaged record and a missing photo', async () => {
  const { device, session, fileId, runBackup } = await createFilledBook();
  const database = await openSpaceDatabase(device, session);
  await database.runTransaction([
    { sql: "UPDATE records SET ciphertext = x'00' WHERE row_id = 1" },
  ]);
  await session.media.deleteFile(fileId);

  const { manifest, skippedCount } = await runBackup();

  expect(skippedCount).toBe(2);
  expect(manifest.recordCounts).toEqual({ password: 1, document: 1 });
  expect(manifest.photoCount).toBe(0);
});

it('skips and counts a photo that the disk cannot read', async () => {
  const { device, runBackup } = await createFilledBook();
  jest.spyOn(device.files, 'readFile').mockRejectedValue(new Error('EIO'));

  expect(await runBackup()).toMatchObject({ status: 'created', skippedCount: 1 });
});

it('rejects, and leaves no file, when the file does not read back as written', async () => {
  const { device, runBackup } = await createFilledBook();
  async function createFile(name) {
    const file = await device.backupFiles.createFile(name);
    const writeBytes = (bytes) => file.writeBytes(bytes.length > 100 ? bytes.fill(0, -8) : bytes);
    return { ...file, writeBytes };
  }

  await expect(runBackup({ backupFiles: { createFile } })).rejects.toThrow('failed authentication');

  expect(device.backupFiles.listTemporaryFiles()).toEqual([]);
});

it.each([
  ['a flipped bit', (frame) => frame.with(100, frame[100] ^ 1), 'differ from those written'],
  ['a missing byte', (frame) => frame.subarray(1), 'fileByteCount must be'],
  ['an extra byte', (frame) => Buffer.concat([frame, Buffer.of(0)]), 'fileByteCount must be'],
])('rejects a file with %s in a frame that holds only a photo', async (_, damageFrame, message) => {
  const { device, session, runBackup } = await createFilledBook();
  await addPhotoDocument(session, Buffer.alloc(300_000));
  async function createFile(name) {
    const file = await device.backupFiles.createFile(name);
    const writeBytes = (bytes) =>
      file.writeBytes(file.getByteCount() > CHUNK_LENGTH ? damageFrame(bytes) : bytes);
    return { ...file, writeBytes };
  }

  await expect(runBackup({ backupFiles: { createFile } })).rejects.toThrow(message);
});

it.each(['writing', 'verifying'])('leaves no file when cancelled while %s', async (cancelStage) => {
  const { device, runBackup } = await createFilledBook();
  const controller = new AbortController();

  const result = await runBackup({
    signal: controller.signal,
    onProgress: ({ stage }) => stage === cancelStage && controller.abort(),
  });

  expect(result).toEqual({ status: 'cancelled' });
  expect(device.backupFiles.listTemporaryFiles()).toEqual([]);
});

it('leaves no file when the book locks', async () => {
  const { device, manager, runBackup } = await createFilledBook();

  const result = await runBackup({ onProgress: ({ fraction }) => fraction && manager.lock() });

  expect(result).toEqual({ status: 'cancelled' });
  expect(device.backupFiles.listTemporaryFiles()).toEqual([]);
});
