import { buildNote } from '../../../test/support/records';
import { createTestBook, relockBook } from '../../../test/support/testBook';
import { SessionManager } from '../../session/sessionManager';

it('writes a draft within a second, even while it keeps changing', async () => {
  const { device, session } = await createTestBook();

  for (const text of ['a', 'ab', 'abc']) {
    session.drafts.setDraft('form', text);
    await device.clock.advanceTime(300);
  }
  const restartedSession = await relockBook(await SessionManager.open(device));

  expect(restartedSession.drafts.getDraft('form')).toBe('abc');
});

it('writes a pending draft at lock', async () => {
  const { manager, session } = await createTestBook();

  session.drafts.setDraft('form', 'unsaved');

  expect((await relockBook(manager)).drafts.getDraft('form')).toBe('unsaved');
});

it('removes the draft with the save of its record', async () => {
  const { manager, session } = await createTestBook();
  session.drafts.setDraft('form', 'written');
  await session.drafts.flushDrafts();
  session.drafts.setDraft('form', 'pending');

  void session.records.saveRecord(session.records.createRecordId(), buildNote(), 'form');

  expect((await relockBook(manager)).drafts.getDraft('form')).toBeUndefined();
});

it('reports a failed write', async () => {
  const { device, session } = await createTestBook();
  device.disk.remainingWriteCount = 0;

  session.drafts.setDraft('form', 'unsaved');
  await device.clock.advanceTime(1_000);

  expect(session.drafts.writeStatus.getValue()).toBe('failed');
});

it('keeps a draft across a lock while the disk is full', async () => {
  const { device, manager, session } = await createTestBook();
  device.disk.remainingWriteCount = 0;
  session.drafts.setDraft('form', 'unsaved');

  manager.lock();
  await device.clock.advanceTime(0);
  device.disk.remainingWriteCount = Infinity;

  expect((await relockBook(manager)).drafts.getDraft('form')).toBe('unsaved');
});

it('stores neither the key nor the value as plaintext', async () => {
  const { device, session } = await createTestBook();

  session.drafts.setDraft('MARKED-key', 'MARKED-value');
  await session.drafts.flushDrafts();

  expect(device.disk.findFilesContaining('MARKED')).toEqual([]);
});
