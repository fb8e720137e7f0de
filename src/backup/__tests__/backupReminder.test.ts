import { isBackupReminderDue } from '../backupReminder';

const toTimestamp = (day) => day && new Date(`${day}T12:00`).toISOString();

it.each([
  ['a change 30 days old', '2027-03-01', '2027-03-01', null, null, true],
  ['a change 29 days old', '2027-03-02', '2027-03-02', null, null, false],
  ['an old record edited today', '2027-01-01', '2027-03-31', null, null, true],
  ['no change since an old backup', '2026-01-01', '2026-01-01', '2026-02-01', null, false],
  ['an old edit since the backup', '2026-01-01', '2027-02-01', '2026-02-01', null, true],
  ['a recent edit since an old backup', '2026-01-01', '2027-03-20', '2026-02-01', null, false],
  ['no change since a dismissal', '2026-01-01', '2026-01-01', null, '2026-03-01', false],
  ['an old change since a dismissal', '2026-04-01', '2026-04-01', null, '2026-03-01', true],
])(
  'decides the reminder for %s',
  (_, createdDay, updatedDay, backupDay, dismissedDay, expected) => {
    const record = { createdAt: toTimestamp(createdDay), updatedAt: toTimestamp(updatedDay) };

    const isDue = isBackupReminderDue(
      { note: [record] },
      {
        lastBackupAt: toTimestamp(backupDay),
        dismissedAt: toTimestamp(dismissedDay),
        today: '2027-03-31',
      },
    );

    expect(isDue).toBe(expected);
  },
);

it('never reminds about an empty book', () => {
  const state = { lastBackupAt: null, dismissedAt: null, today: '2027-03-31' };

  expect(isBackupReminderDue({ note: [] }, state)).toBe(false);
});
