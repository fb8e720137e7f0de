import { addRecords, buildNote } from '../../../test/support/records';
import { createTestBook, openSpaceDatabase, relockBook } from '../../../test/support/testBook';
import { SessionManager } from '../../session/sessionManager';

async function createBookWithThreeNotes() {
  const book = await createTestBook();
  const recordIds = await addRecords(book.session, [buildNote(), buildNote(), buildNote()]);
  const database = await openSpaceDatabase(book.device, book.session);
  const runSql = (sql, ...parameters) => database.runTransaction([{ sql, parameters }]);
  const envelopes = (await database.queryRows('SELECT ciphertext FROM records')).map(
    (row) => row.ciphertext,
  );
  const readStatuses = async () =>
    (await book.session.records.readRecords(recordIds)).map(({ status }) => status);
  return { ...book, database, envelopes, runSql, readStatuses };
}

describe('a damaged record', () => {
  it('is detected after one flipped bit, and the others still open', async () => {
    const { envelopes, runSql, readStatuses } = await createBookWithThreeNotes();
    envelopes[1][40] ^= 1;

    await runSql('UPDATE records SET ciphertext = ? WHERE row_id = 2', envelopes[1]);

    expect(await readStatuses()).toEqual(['found', 'damaged', 'found']);
  });

  it('is detected when two rows are swapped', async () => {
    const { envelopes, runSql, readStatuses } = await createBookWithThreeNotes();

    await runSql('REPLACE INTO records VALUES (1, ?), (2, ?)', envelopes[1], envelopes[0]);

    expect(await readStatuses()).toEqual(['damaged', 'damaged', 'found']);
  });

  it('is counted and kept when its page is rebuilt', async () => {
    const { manager, database, runSql } = await createBookWithThreeNotes();
    await runSql("UPDATE records SET ciphertext = x'00' WHERE row_id = 2");
    await runSql('DELETE FROM summary_pages');

    const session = await relockBook(manager);
    await addRecords(session, [buildNote()]);

    expect(session.records.snapshot.getValue().damagedRecordCount).toBe(1);
    expect(await database.queryRows('SELECT row_id FROM records')).toHaveLength(4);
  });
});

describe('a summary page', () => {
  it.each([
    ['missing', 'DELETE FROM summary_pages'],
    ['damaged', 'UPDATE summary_pages SET ciphertext = randomblob(300)'],
  ])('is rebuilt when it is %s', async (_, sql) => {
    const { manager, runSql } = await createBookWithThreeNotes();
    await runSql(sql);

    const { records } = await relockBook(manager);

    expect((await records.waitUntilLoaded()).note).toHaveLength(3);
  });

  it('is rebuilt when it has another summary version', async () => {
    const { manager, session, runSql } = await createBookWithThreeNotes();
    await runSql(
      'UPDATE summary_pages SET ciphertext = ?',
      session.cipher.sealJson('summaryPage', 0, { version: 0, entries: [] }),
    );

    const { records } = await relockBook(manager);

    expect((await records.waitUntilLoaded()).note).toHaveLength(3);
  });
});

describe('the registry', () => {
  it('fails to open, and changes no file, when it is damaged', async () => {
    const { device, manager } = await createBookWithThreeNotes();
    await manager.close();
    await device.files.writeFile('registry.db', device.crypto.getRandomBytes(4096));
    const filesBefore = device.disk.readAllFiles();

    await expect(SessionManager.open(device)).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });

    expect(device.disk.readAllFiles()).toEqual(filesBefore);
  });

  it('does not offer setup when it is missing and records exist', async () => {
    const { device, manager } = await createBookWithThreeNotes();
    await manager.close();
    await device.files.deleteFile('registry.db');

    await expect(SessionManager.open(device)).rejects.toThrow('holds records');
  });
});

it('refuses a database written by a newer version', async () => {
  const { manager, runSql } = await createBookWithThreeNotes();
  await runSql('PRAGMA user_version = 99');

  await expect(relockBook(manager)).rejects.toThrow('received 99');
});
