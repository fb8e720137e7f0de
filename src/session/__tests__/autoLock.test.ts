import { createTestBook } from '../../../test/support/testBook';
import { createTestDevice } from '../../../test/support/testDevice';

async function createMonitoredBook(platform) {
  const { device, manager } = await createTestBook({ device: createTestDevice(platform) });
  const { autoLock } = manager.device;
  autoLock.startMonitoring();
  return { ...device, autoLock, getStatus: () => manager.state.getValue().status };
}

/** Android delivers a picker's result just before `active`. */
async function runPicker({ autoLock, clock, lifecycle }, elapsedMs) {
  const picking = autoLock.runWithAutoLockSuspended(async () => {
    lifecycle.enterBackground();
    clock.setTime(clock.getTimeMs() + elapsedMs);
    return 'photo';
  });
  await clock.advanceTime(0);
  await lifecycle.enterForeground();
  return picking;
}

it.each(['android', 'ios'])('locks in the background on %s', async (platform) => {
  const { lifecycle, getStatus } = await createMonitoredBook(platform);

  lifecycle.enterBackground();

  expect(getStatus()).toBe('locked');
});

it('only covers the screen while inactive', async () => {
  const { autoLock, lifecycle, getStatus } = await createMonitoredBook('ios');

  lifecycle.emitEvent('inactive');

  expect([autoLock.isCovered.getValue(), getStatus()]).toEqual([true, 'unlocked']);
});

it.each([
  ['android', 60_000, 'completed', 'unlocked'],
  ['android', 60_001, 'locked', 'locked'],
  ['android', -1, 'locked', 'locked'],
  ['ios', 1_000, 'locked', 'locked'],
])(
  'on %s, a suspended call with %i ms in the background is %s',
  async (platform, elapsedMs, callStatus, sessionStatus) => {
    const book = await createMonitoredBook(platform);

    expect(await runPicker(book, elapsedMs)).toEqual({ status: callStatus, value: 'photo' });
    expect(book.getStatus()).toBe(sessionStatus);
  },
);

it('locks in the background again after a suspended call rejects', async () => {
  const { autoLock, lifecycle, getStatus } = await createMonitoredBook('android');
  await expect(
    autoLock.runWithAutoLockSuspended(() => Promise.reject(new Error('denied'))),
  ).rejects.toThrow('denied');

  lifecycle.enterBackground();

  expect(getStatus()).toBe('locked');
});
