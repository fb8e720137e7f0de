import { setHours } from 'date-fns/setHours';

import {
  addCalendarDays,
  type CalendarDay,
  type CalendarMonth,
  countDaysBetween,
  getMonthOfDay,
  toLocalDate,
} from '../common/calendarDay';

const CARD_REMINDER_LEAD_DAYS = 7;
const CARD_REMINDER_HOUR = 9;
/** Renewing a passport or permit can take months. */
const DOCUMENT_WARNING_DAYS = 90;

export type ExpiryStatus = 'valid' | 'expiresSoon' | 'expired';

function getCardReminderDay(expiryMonth: CalendarMonth): CalendarDay {
  return addCalendarDays(`${expiryMonth}-01`, -CARD_REMINDER_LEAD_DAYS);
}

/** Returns 09:00 local time, seven calendar days before the first day of `expiryMonth`. */
export function getCardReminderTime(expiryMonth: CalendarMonth): Date {
  return setHours(toLocalDate(getCardReminderDay(expiryMonth)), CARD_REMINDER_HOUR);
}

export function hasUpcomingReminder(expiryMonth: CalendarMonth, timeMs: number): boolean {
  return getCardReminderTime(expiryMonth).getTime() > timeMs;
}

/** A card expires soon from the day of its reminder, and is valid through its expiry month. */
export function getCardExpiryStatus(expiryMonth: CalendarMonth, today: CalendarDay): ExpiryStatus {
  if (getMonthOfDay(today) > expiryMonth) return 'expired';
  return today >= getCardReminderDay(expiryMonth) ? 'expiresSoon' : 'valid';
}

export function getDocumentExpiryStatus(
  expiryDate: CalendarDay | null,
  today: CalendarDay,
): ExpiryStatus {
  if (expiryDate === null) return 'valid';
  if (today > expiryDate) return 'expired';
  return countDaysBetween(today, expiryDate) <= DOCUMENT_WARNING_DAYS ? 'expiresSoon' : 'valid';
}
