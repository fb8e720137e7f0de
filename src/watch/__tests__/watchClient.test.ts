import { createTestBook } from '../../../test/support/testBook';
import { launchWatchClient, pairAndPublish } from '../../../test/support/watch';

const NOTE = { kind: 'note', text: 'Call the harbour' };

async function createPairedWatch(mode) {
  const { device, session } = await createTestBook();
  await pairAndPublish(device, session);
  const client = await launchWatchClient(device);
  device.watchConnection.setMode(mode);
  return { device, client };
}

it.each([
  ['connected', 0],
  ['disconnected', 1],
  ['replyLost', 1],
])('in mode %s leaves %i captures pending', async (mode, expectedCount) => {
  const { client } = await createPairedWatch(mode);

  await client.saveCapture(NOTE);
  await client.syncWithPhone();

  expect(client.state.getValue().pendingCount).toBe(expectedCount);
});

it('keeps its pairing and pending captures across an offline restart', async () => {
  const { device, client } = await createPairedWatch('disconnected');
  await client.saveCapture(NOTE);

  const restartedClient = await launchWatchClient(device);

  expect(restartedClient.state.getValue()).toMatchObject({
    pendingCount: 1,
    configuration: { pairing: { currency: 'EUR' } },
  });
});

it('sends a pending capture within 5 s of a reconnection', async () => {
  const { device, client } = await createPairedWatch('disconnected');
  await client.saveCapture(NOTE);
  client.startSyncing();
  await device.clock.advanceTime(0);

  device.watchConnection.setMode('connected');
  await device.clock.advanceTime(5_000);

  expect(await device.watchLink.listCaptures()).toHaveLength(1);
});

it('stores no plaintext in the outbox or the inbox', async () => {
  const { device, client } = await createPairedWatch('replyLost');

  await client.saveCapture(NOTE);
  await client.syncWithPhone();

  for (const content of Object.values(device.watchConnection.disk))
    expect(content + Buffer.from(content, 'base64').toString()).not.toContain('harbour');
});

it('refuses a note over the length limit', async () => {
  const { client } = await createPairedWatch('connected');

  await expect(client.saveCapture({ kind: 'note', text: 'a'.repeat(5_001) })).rejects.toThrow(
    '5000',
  );
});

it('rejects a lock request that has no reply in 10 s', async () => {
  const { device, client } = await createPairedWatch('connected');
  device.watchConnection.watchAdapters.phoneLink.lockPhone = () => new Promise(() => {});

  await expect(Promise.all([client.lockPhone(), device.clock.advanceTime(10_000)])).rejects.toThrow(
    'no reply',
  );
});
