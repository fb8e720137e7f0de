import { createTestBook, TEST_PASSWORD } from '../../../test/support/testBook';
import { getLockoutDurationMs, refreshLockout } from '../lockout';
import { verifyPassword } from '../passwordAttempt';
import { SessionManager } from '../sessionManager';

async function createBookWithFailures(failureCount) {
  const book = await createTestBook();
  book.manager.lock();
  for (let index = 0; index < failureCount; index++) await book.manager.unlockWithPassword('wrong');
  return book;
}

function getFailedAttempts(manager) {
  return manager.device.registry.content.getValue().settings.failedAttempts;
}

it.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [7, 120_000],
])('maps %i failures to %i ms', (failedAttempts, expectedMs) => {
  expect(getLockoutDurationMs(failedAttempts)).toBe(expectedMs);
});

it('refuses the correct password during the lockout, also after a restart', async () => {
  const { device } = await createBookWithFailures(5);
  await device.clock.advanceTime(10_000);

  const restartedManager = await SessionManager.open(device);

  expect(await restartedManager.unlockWithPassword(TEST_PASSWORD)).toEqual({
    status: 'lockedOut',
    remainingMs: 20_000,
  });
});

it('resets the count at a correct password', async () => {
  const { device, manager } = await createBookWithFailures(5);
  await device.clock.advanceTime(30_000);

  await manager.unlockWithPassword(TEST_PASSWORD);

  expect(getFailedAttempts(manager)).toBe(0);
});

it('counts an attempt whose derivation never finishes', async () => {
  const { device, manager } = await createBookWithFailures(0);
  jest.spyOn(device.crypto, 'deriveKey').mockReturnValue(new Promise(() => {}));

  void manager.unlockWithPassword('wrong');
  await device.clock.advanceTime(0);

  expect(getFailedAttempts(await SessionManager.open(device))).toBe(1);
});

it('ends after the current delay when the clock is set back', async () => {
  const { device, manager } = await createBookWithFailures(5);
  device.clock.setTime(device.clock.getTimeMs() - 86_400_000);

  expect(await refreshLockout(manager.device)).toBe(30_000);
  await device.clock.advanceTime(30_000);
  expect(await refreshLockout(manager.device)).toBe(0);
});

it('counts a wrong password entered inside an open book', async () => {
  const { manager, session } = await createTestBook();

  await verifyPassword(session, 'wrong');

  expect(getFailedAttempts(manager)).toBe(1);
});
