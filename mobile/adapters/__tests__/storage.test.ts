import { backupExclusion } from '../../../native/modules/privacy';
import { Paths, resetPaths } from '../../../test/fakes/expoFileSystem';
import { addRecords, buildNote } from '../../../test/support/records';
import { createTestBook, relockBook } from '../../../test/support/testBook';
import { createTestDevice } from '../../../test/support/testDevice';
import { openPhoneDatabase } from '../database';
import { phoneFiles } from '../files';

jest.mock('../../../native/modules/privacy', () => ({
  backupExclusion: { excludeDirectory: jest.fn() },
}));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystem'));
jest.mock('expo-sqlite', () => jest.requireActual('../../../test/fakes/expoSqlite'));

beforeEach(async () => {
  resetPaths();
  await phoneFiles.createDirectory('spaces');
});

it('stores a book that opens again', async () => {
  const device = { ...createTestDevice(), files: phoneFiles, openDatabase: openPhoneDatabase };
  const { manager, session } = await createTestBook({ device });
  const [id] = await addRecords(session, [buildNote({ title: 'Kept' })]);
  await session.media.writeFile(id, Uint8Array.of(1, 2, 3));

  const { records, media } = await relockBook(manager);

  expect(await records.readRecord(id)).toMatchObject({ record: { title: 'Kept' } });
  expect(await media.readFile(id)).toEqual(Uint8Array.of(1, 2, 3));
});

it('excludes the root directory from OS backups', () => {
  expect(backupExclusion.excludeDirectory).toHaveBeenLastCalledWith(
    `${Paths.document.uri}/latchbook`,
  );
});

it.each(['secure_delete', 'fullfsync'])('enables %s', async (pragma) => {
  const database = await openPhoneDatabase('test.db');

  expect(await database.queryRows(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: 1 }]);
});

it('rolls back a transaction whose last statement fails', async () => {
  const database = await openPhoneDatabase('test.db');

  await expect(
    database.runTransaction([{ sql: 'CREATE TABLE items (id)' }, { sql: 'INVALID' }]),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

  expect(await database.queryRows('SELECT name FROM sqlite_master')).toEqual([]);
});

it.each([
  ['readFile', null],
  ['listDirectory', []],
  ['deleteFile', undefined],
  ['deleteDirectory', undefined],
])('%s accepts a missing path', async (method, expected) => {
  expect(await phoneFiles[method]('missing')).toEqual(expected);
});
