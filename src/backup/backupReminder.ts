import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

import { addCalendarDays, type CalendarDay, toLocalDate } from '../common/calendarDay';
import type { BaseRecord } from '../records/baseRecord';
import type { Preference } from '../storage/preferenceStore';

const REMINDER_DELAY_DAYS = 30;

function defineTimestampPreference(key: string): Preference<string | null> {
  return { key, schema: z.iso.datetime().nullable(), defaultValue: null };
}

/** The creation time of the last backup that the user saved or restored. */
export const LAST_BACKUP_AT = defineTimestampPreference('lastBackupAt');
export const REMINDER_DISMISSED_AT = defineTimestampPreference('backupReminderDismissedAt');

interface ReminderState {
  lastBackupAt: string | null;
  dismissedAt: string | null;
  today: CalendarDay;
}

/** True when a change made since the last backup, and since the last dismissal, is a month old. */
export function isBackupReminderDue(
  lists: Record<string, readonly BaseRecord[]>,
  { lastBackupAt, dismissedAt, today }: ReminderState,
): boolean {
  const handledAt = [lastBackupAt ?? '', dismissedAt ?? ''].reduce((left, right) =>
    left > right ? left : right,
  );
  const firstRecentDay = addCalendarDays(today, 1 - REMINDER_DELAY_DAYS);
  const dueBefore = startOfDay(toLocalDate(firstRecentDay)).toISOString();
  const isDue = (changedAt: string) => changedAt > handledAt && changedAt < dueBefore;
  // This runs after every write, and reads no record within a month of a backup or a dismissal.
  return (
    handledAt < dueBefore &&
    Object.values(lists).some((list) =>
      list.some(({ createdAt, updatedAt }) => isDue(createdAt) || isDue(updatedAt)),
    )
  );
}
