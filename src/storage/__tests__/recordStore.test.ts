import fc from 'fast-check';

import { addRecords, buildNote, buildPasswordItem } from '../../../test/support/records';
import { createTestBook, relockBook } from '../../../test/support/testBook';
import { SessionLockedError } from '../../crypto/spaceCipher';

async function createLargeBook() {
  const book = await createTestBook();
  const recordIds = await addRecords(
    book.session,
    Array.from({ length: 640 }, () => buildNote()),
  );
  return { ...book, recordIds, session: await relockBook(book.manager) };
}

it('reads back any text that it stored', async () => {
  const { session } = await createTestBook();

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
      const body = `${text}\ud83d'); DROP TABLE records; --\0 `;
      const [recordId] = await addRecords(session, [buildNote({ body })]);

      expect(await session.records.readRecord(recordId)).toMatchObject({ record: { body } });
    }),
  );
});

it('keeps createdAt and moves updatedAt when a record is saved again', async () => {
  const { device, session } = await createTestBook();
  device.clock.setTime(Date.parse('2027-03-01T10:00:00Z'));
  const [recordId] = await addRecords(session, [buildNote()]);
  device.clock.setTime(Date.parse('2027-03-02T10:00:00Z'));

  await session.records.saveRecord(recordId, buildNote());

  expect((await session.records.waitUntilLoaded()).note).toMatchObject([
    { createdAt: '2027-03-01T10:00:00.000Z', updatedAt: '2027-03-02T10:00:00.000Z' },
  ]);
});

it('keeps secrets out of summaries', async () => {
  const { session } = await createTestBook();
  await addRecords(session, [
    buildPasswordItem({ password: 'MARKED', note: 'MARKED' }),
    buildNote({ body: 'MARKED', locked: true }),
  ]);

  expect(JSON.stringify(await session.records.waitUntilLoaded())).not.toContain('MARKED');
});

it('rejects a record that fails its schema', async () => {
  const { session } = await createTestBook();

  await expect(addRecords(session, [buildNote({ eventDate: '2027-02-30' })])).rejects.toThrow(
    'eventDate',
  );
});

it('stores a save that is followed at once by a lock', async () => {
  const { manager, session } = await createTestBook();
  const recordId = session.records.createRecordId();

  void session.records.saveRecord(recordId, buildNote({ body: 'Last words' }));
  const nextSession = await relockBook(manager);

  expect(await nextSession.records.readRecord(recordId)).toMatchObject({
    record: { body: 'Last words' },
  });
});

it('rejects a save that starts after the lock', async () => {
  const { manager, session } = await createTestBook();

  manager.lock();

  await expect(addRecords(session, [buildNote()])).rejects.toThrow(SessionLockedError);
});

it('keeps the old record when a write fails', async () => {
  const { device, session } = await createTestBook();
  const [recordId] = await addRecords(session, [buildNote({ title: 'Old' })]);
  device.disk.remainingWriteCount = 0;

  await expect(session.records.saveRecord(recordId, buildNote({ title: 'New' }))).rejects.toThrow(
    'SQLITE_FULL',
  );

  expect(session.records.getSummary(recordId)).toMatchObject({ title: 'Old' });
  expect(await session.records.readRecord(recordId)).toMatchObject({ record: { title: 'Old' } });
});

describe('while pages are loading', () => {
  it('has loaded only the newest pages at unlock', async () => {
    const { session } = await createLargeBook();

    const { lists, loadStatus } = session.records.snapshot.getValue();

    expect([lists.note.length, loadStatus]).toEqual([256, 'loading']);
  });

  it('stores a new record alongside every old one', async () => {
    const { manager, session } = await createLargeBook();

    const [lists] = await Promise.all([
      session.records.waitUntilLoaded(),
      addRecords(session, [buildNote()]),
    ]);
    const nextSession = await relockBook(manager);

    expect(lists.note).toHaveLength(641);
    expect(await nextSession.records.waitUntilLoaded()).toEqual(lists);
  });

  it('does not load further pages to store a new note', async () => {
    const { session } = await createLargeBook();

    await addRecords(session, [buildNote()]);

    expect(session.records.snapshot.getValue().lists.note).toHaveLength(257);
  });

  it('replaces a record of an unloaded page without duplicating it', async () => {
    const { manager, session, recordIds } = await createLargeBook();

    void session.records.saveRecord(recordIds[0], buildNote({ title: 'Edited' }));
    const { records } = await relockBook(manager);

    expect((await records.waitUntilLoaded()).note).toHaveLength(640);
    expect(records.getSummary(recordIds[0])).toMatchObject({ title: 'Edited' });
  });

  it('rejects waitUntilLoaded at lock', async () => {
    const { manager, session } = await createLargeBook();
    const loading = session.records.waitUntilLoaded();

    manager.lock();

    await expect(loading).rejects.toThrow(SessionLockedError);
  });
});
