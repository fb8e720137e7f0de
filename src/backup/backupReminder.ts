import { z } from 'zod';

import { addCalendarDays, type CalendarDay, toCalendarDay } from '../common/calendarDay';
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
  records: readonly BaseRecord[],
  { lastBackupAt, dismissedAt, today }: ReminderState,
): boolean {
  let oldestChangeAt: string | null = null;
  for (const { createdAt, updatedAt } of records) {
    for (const changedAt of [createdAt, updatedAt]) {
      const isNew = changedAt > (lastBackupAt ?? '') && changedAt > (dismissedAt ?? '');
      if (isNew && (oldestChangeAt === null || changedAt < oldestChangeAt))
        oldestChangeAt = changedAt;
    }
  }
  if (oldestChangeAt === null) return false;
  return addCalendarDays(toCalendarDay(new Date(oldestChangeAt)), REMINDER_DELAY_DAYS) <= today;
}
