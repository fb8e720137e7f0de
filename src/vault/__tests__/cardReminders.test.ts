import { addRecords } from '../../../test/support/records';
import { createTestBook, relockBook } from '../../../test/support/testBook';
import { buildCard } from '../../../test/support/vaultRecords';
import { moveToRecycleBin } from '../../recycleBin/recycleBin';
import { setDecoyPassword } from '../../session/decoy';
import { reconcileCardReminders } from '../cardReminders';

const CONTENT = { title: 'A card needs attention', channelName: 'Reminders' };

async function createReminderFixture(expiryMonths = ['2029-09']) {
  const { device, manager, session } = await createTestBook();
  device.permissions.grantedNames.add('notifications');
  const [cardId] = await addRecords(
    session,
    expiryMonths.map((expiryMonth) => buildCard({ expiryMonth })),
  );
  return {
    device,
    manager,
    session,
    cardId,
    reconcileReminders: (openSession = session) =>
      reconcileCardReminders(openSession, { ...device, content: CONTENT }),
    listFireTimes: () => [...device.notifications.scheduled.values()].map(({ fireAt }) => fireAt),
  };
}

it('schedules one notification when two reconciliations start together', async () => {
  const { reconcileReminders, listFireTimes } = await createReminderFixture();

  await Promise.all([reconcileReminders(), reconcileReminders()]);

  expect(listFireTimes()).toEqual([new Date(2029, 7, 25, 9)]);
});

it('schedules nothing for a reminder time in the past', async () => {
  const { reconcileReminders, listFireTimes } = await createReminderFixture(['2027-03']);

  await reconcileReminders();

  expect(listFireTimes()).toEqual([]);
});

it('moves the reminder when the expiry changes', async () => {
  const { session, cardId, reconcileReminders, listFireTimes } = await createReminderFixture();
  await reconcileReminders();

  await session.records.saveRecord(cardId, buildCard({ expiryMonth: '2031-01' }));
  await reconcileReminders();

  expect(listFireTimes()).toEqual([new Date(2030, 11, 25, 9)]);
});

it('cancels the reminder of a binned card', async () => {
  const { session, cardId, reconcileReminders, listFireTimes } = await createReminderFixture();
  await reconcileReminders();

  await moveToRecycleBin(session.records, cardId);
  await reconcileReminders();

  expect(listFireTimes()).toEqual([]);
});

it("leaves another space's reminders alone", async () => {
  const { manager, session, reconcileReminders, listFireTimes } = await createReminderFixture();
  await reconcileReminders();
  await setDecoyPassword(session, 'decoy password');

  await reconcileReminders(await relockBook(manager, 'decoy password'));

  expect(listFireTimes()).toHaveLength(1);
});

it('schedules again a notification that the OS dropped, without a write', async () => {
  const { device, manager, reconcileReminders, listFireTimes } = await createReminderFixture();
  await reconcileReminders();
  const nextSession = await relockBook(manager);
  device.notifications.scheduled.clear();
  device.disk.remainingWriteCount = 0;

  await reconcileReminders(nextSession);

  expect(listFireTimes()).toHaveLength(1);
});

it('schedules no notification whose row could not be stored', async () => {
  const { device, reconcileReminders, listFireTimes } = await createReminderFixture();
  device.disk.remainingWriteCount = 0;

  await expect(reconcileReminders()).rejects.toThrow('SQLITE_FULL');

  expect(listFireTimes()).toEqual([]);
});

it('drops the rows when the permission is revoked', async () => {
  const { device, session, reconcileReminders } = await createReminderFixture();
  await reconcileReminders();

  device.permissions.grantedNames.clear();
  await reconcileReminders();

  expect(session.getMetadata().reminders).toEqual([]);
});

it('schedules only the 32 soonest reminders', async () => {
  const expiryMonths = Array.from({ length: 40 }, (_, index) => `${2030 + index}-02`);
  const { reconcileReminders, listFireTimes } = await createReminderFixture(expiryMonths);

  await reconcileReminders();

  expect(listFireTimes()).toHaveLength(32);
  expect(listFireTimes().at(-1)).toEqual(new Date(2061, 0, 25, 9));
});
