import { addRecords, buildPasswordItem } from '../../../test/support/records';
import { moveToRecycleBin } from '../../recycleBin/recycleBin';
import { unpairWatch, updateWatchCurrency } from '../watchPairing';
import { WatchSystem } from './watchSystem';

const NOTE = { kind: 'note', text: 'Call the harbour' };
const EXPENSE = { kind: 'transaction', amountMinor: 450, currency: 'EUR' };

it('applies a capture at once while its space is open, and empties the inbox', async () => {
  const system = await WatchSystem.create();

  await system.saveCapture(EXPENSE);

  expect((await system.loadSummaries()).transaction).toMatchObject([
    { direction: 'expense', amountMinor: 450, currency: 'EUR', date: '2027-03-18' },
  ]);
  expect(await system.device.watchLink.listCaptures()).toEqual([]);
});

it('dates an entry by its capture, not by the unlock', async () => {
  const system = await WatchSystem.create();
  system.manager.lock();
  await system.saveCapture(NOTE);

  system.device.clock.setTime(new Date(2027, 3, 2));
  await system.unlockSpace('primary');

  expect((await system.loadSummaries()).note).toMatchObject([
    { excerpt: 'Call the harbour', date: '2027-03-18' },
  ]);
});

it('ignores a repeated capture after its entry was deleted permanently', async () => {
  const system = await WatchSystem.create();
  system.device.watchConnection.setMode('replyLost');
  await system.saveCapture(NOTE);
  const [note] = (await system.loadSummaries()).note;

  await system.session.records.runTransaction((transaction) => {
    transaction.deleteRecord(note.id);
    return { status: 'deleted' };
  });
  system.device.watchConnection.setMode('connected');

  expect((await system.loadSummaries()).note).toEqual([]);
});

it('neither applies, counts nor drops the captures of another space', async () => {
  const system = await WatchSystem.create();
  await system.unlockSpace('decoy');

  await system.saveCapture(NOTE);

  expect((await system.loadSummaries()).note).toEqual([]);
  expect(system.receiver.waitReasons.getValue()).toEqual([]);
  expect(await system.device.watchLink.listCaptures()).toHaveLength(1);
});

it('applies a capture that arrives after unpairing', async () => {
  const system = await WatchSystem.create();
  system.device.watchConnection.setMode('disconnected');
  await system.saveCapture(NOTE);

  await unpairWatch(system.manager.device);
  system.device.watchConnection.setMode('connected');

  expect((await system.loadSummaries()).note).toHaveLength(1);
});

it('keeps a capture that the disk refused, for the next pass', async () => {
  const system = await WatchSystem.create();
  system.device.disk.remainingWriteCount = 0;
  await system.saveCapture(NOTE);
  expect(system.receiver.waitReasons.getValue()).toEqual(['writeFailed']);

  system.device.disk.remainingWriteCount = Infinity;
  system.receiver.schedulePass();

  expect((await system.loadSummaries()).note).toHaveLength(1);
});

it('reports and keeps a damaged capture, and applies the others', async () => {
  const system = await WatchSystem.create();
  system.manager.lock();
  await system.saveCapture(EXPENSE);
  const [{ id, envelope }] = await system.device.watchLink.listCaptures();
  system.device.watchConnection.disk[`phone/inbox/${id}`] = envelope.slice(0, 200);
  await system.saveCapture(NOTE);

  await system.unlockSpace('primary');

  expect((await system.loadSummaries()).note).toHaveLength(1);
  expect(system.receiver.waitReasons.getValue()).toEqual(['damaged']);
});

describe('an expense over the free limit', () => {
  async function captureOverLimit() {
    const system = await WatchSystem.create({ purchased: false });
    const recordIds = await addRecords(system.session, Array(3).fill(buildPasswordItem()));
    await system.saveCapture(EXPENSE);
    return { system, recordIds };
  }

  it('waits without blocking a later note', async () => {
    const { system } = await captureOverLimit();

    await system.saveCapture(NOTE);

    expect(await system.loadSummaries()).toMatchObject({ note: [{}], transaction: [] });
    expect(system.receiver.waitReasons.getValue()).toEqual(['limitReached']);
  });

  it('is applied by a purchase', async () => {
    const { system } = await captureOverLimit();

    await system.manager.device.registry.applyChange(() => ({ settings: { purchased: true } }));

    expect((await system.loadSummaries()).transaction).toHaveLength(1);
  });

  it('is applied when a deletion makes room', async () => {
    const { system, recordIds } = await captureOverLimit();

    await moveToRecycleBin(system.session.records, recordIds[0]);

    expect((await system.loadSummaries()).transaction).toHaveLength(1);
  });

  it('is not counted after a lock', async () => {
    const { system } = await captureOverLimit();

    system.manager.lock();

    expect(system.receiver.waitReasons.getValue()).toEqual([]);
  });
});

it.each([
  ['primary', 'JPY'],
  ['decoy', 'EUR'],
])('after the %s space changes to JPY, the watch uses %s', async (spaceName, expectedCurrency) => {
  const system = await WatchSystem.create();
  await system.unlockSpace(spaceName);

  await updateWatchCurrency(system.session, 'JPY');

  const { watchPairing } = system.manager.device.registry.content.getValue().settings;
  expect(watchPairing.currency).toBe(expectedCurrency);
});
