import { JobQueue } from '../common/jobQueue';
import { createRandomId } from '../crypto/random';
import type { Notifications, ScheduledNotification } from '../ports/notifications';
import type { Permissions } from '../ports/permissions';
import type { SummaryOf } from '../records/record';
import type { Session } from '../session/session';
import type { Reminder } from '../storage/spaceMetadata';
import { getCardReminderTime, hasUpcomingReminder } from './expiry';

/** iOS keeps 64 notifications for the whole app, which a space shares with its decoy. */
const MAX_REMINDER_COUNT = 32;

interface ReminderContext {
  notifications: Notifications;
  permissions: Permissions;
  content: Pick<ScheduledNotification, 'title' | 'channelName'>;
}

/** Concurrent reconciliations would give one card two notifications. */
const reconciliations = new JobQueue();

/** Returns the soonest reminders of `cards`, reusing each stored one that is still correct. */
function planReminders(
  session: Session,
  cards: readonly SummaryOf<'card'>[],
  storedReminders: Reminder[],
): Reminder[] {
  const { clock, crypto } = session.device.adapters;
  return cards
    .filter(({ expiryMonth }) => hasUpcomingReminder(expiryMonth, clock.getTimeMs()))
    .map(({ id, expiryMonth }) => ({ id, time: getCardReminderTime(expiryMonth) }))
    .sort((left, right) => left.time.getTime() - right.time.getTime())
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ id, time }) => {
      const fireAt = time.toISOString();
      const storedReminder = storedReminders.find(
        (reminder) => reminder.vaultItemId === id && reminder.fireAt === fireAt,
      );
      return storedReminder ?? { vaultItemId: id, fireAt, notificationId: createRandomId(crypto) };
    });
}

/**
 * Makes the notifications of the session's space match its cards. It touches only the ids in that
 * space's metadata, so other spaces keep their reminders.
 */
export function reconcileCardReminders(
  session: Session,
  { notifications, permissions, content }: ReminderContext,
): Promise<void> {
  return reconciliations.enqueueJob(async () => {
    const isPermitted = await permissions.hasPermission('notifications');
    const lists = await session.records.waitUntilLoaded();
    const storedReminders = session.getMetadata().reminders;
    const reminders = isPermitted ? planReminders(session, lists.card, storedReminders) : [];
    const staleReminders = storedReminders.filter((reminder) => !reminders.includes(reminder));

    // Cancel, store, then schedule: an interruption never leaves a notification without its row.
    for (const { notificationId } of staleReminders)
      await notifications.cancelNotification(notificationId);
    if (staleReminders.length > 0 || reminders.length !== storedReminders.length)
      await session.updateSpace(() => ({ metadata: { reminders } }));
    // Unchanged ones too: Android drops alarms at a force stop, and the language may have changed.
    for (const { notificationId, fireAt } of reminders)
      await notifications.scheduleNotification({
        ...content,
        notificationId,
        fireAt: new Date(fireAt),
      });
  });
}
