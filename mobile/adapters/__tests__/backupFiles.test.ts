import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { inspectBackup } from '../../../src/backup/backupFile';
import { createBackup } from '../../../src/backup/createBackup';
import { Paths, resetPaths } from '../../../test/fakes/expoFileSystem';
import { BACKUP_PASSWORD } from '../../../test/support/backups';
import { createTestBook } from '../../../test/support/testBook';
import { createPhoneBackupFiles } from '../backupFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystem'));

beforeEach(resetPaths);

it('saves a backup to the picked directory, and reads it back through the file picker', async () => {
  const backupFiles = createPhoneBackupFiles();
  const { device, session } = await createTestBook();
  const { file } = await createBackup(session, { backupFiles, password: BACKUP_PASSWORD });
  Directory.pickDirectoryAsync = async () => Paths.document;

  expect(await file.saveFile()).toBe('saved');

  getDocumentAsync.mockResolvedValue({ assets: [new File(Paths.document, file.name)] });
  const result = await inspectBackup(device.crypto, await backupFiles.pickFile(), BACKUP_PASSWORD);
  expect(result.status).toBe('opened');
});

it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'reports %s as a cancellation',
  async (code) => {
    const file = await createPhoneBackupFiles().createFile('book.latchbook');
    Directory.pickDirectoryAsync = jest.fn().mockRejectedValue({ code });

    expect(await file.saveFile()).toBe('cancelled');
  },
);

it('rejects when the copy fails', async () => {
  const file = await createPhoneBackupFiles().createFile('book.latchbook');
  Directory.pickDirectoryAsync = async () => new Directory(Paths.document, 'missing');

  await expect(file.saveFile()).rejects.toMatchObject({ code: 'ENOENT' });
});

it('does not claim that a shared file was saved', async () => {
  const file = await createPhoneBackupFiles().createFile('book.latchbook');

  expect(await file.shareFile()).toBe('unknown');
  expect(shareAsync.mock.calls[0][0]).toMatch(/^file:.*\/book\.latchbook$/);
});

it('returns null when the file picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createPhoneBackupFiles().pickFile()).toBeNull();
});

it("deletes the previous launch's files", async () => {
  await createPhoneBackupFiles().createFile('book.latchbook');
  new Directory(Paths.cache, 'DocumentPicker').create();

  createPhoneBackupFiles();

  expect(Paths.cache.list()).toEqual([]);
});
