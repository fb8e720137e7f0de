import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`. It is not an instant, so it does not move with the time zone. */
export type CalendarDay = string;
/** `YYYY-MM`. */
export type CalendarMonth = string;

/** Returns the day that contains `instant` in the device's current time zone. */
export function toCalendarDay(instant: Date | number): CalendarDay {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local noon of `day`; midnight does not exist on some daylight-saving transitions. */
export function toLocalDate(day: CalendarDay): Date {
  return parseISO(`${day}T12:00`);
}

export function getMonthOfDay(day: CalendarDay): CalendarMonth {
  return day.slice(0, 7);
}

export function addCalendarDays(day: CalendarDay, dayCount: number): CalendarDay {
  return toCalendarDay(addDays(toLocalDate(day), dayCount));
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return lightFormat(addMonths(toLocalDate(`${month}-01`), monthCount), 'yyyy-MM');
}

/** Positive when `endDay` is after `startDay`. */
export function countDaysBetween(startDay: CalendarDay, endDay: CalendarDay): number {
  return differenceInCalendarDays(toLocalDate(endDay), toLocalDate(startDay));
}

export function listDaysOfMonth(month: CalendarMonth): CalendarDay[] {
  const dayCount = getDaysInMonth(toLocalDate(`${month}-01`));
  return Array.from(
    { length: dayCount },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** Returns rows of seven cells starting at `firstWeekday` (0 is Sunday); null pads the month. */
export function listWeeksOfMonth(
  month: CalendarMonth,
  firstWeekday: number,
): (CalendarDay | null)[][] {
  const days = listDaysOfMonth(month);
  const offset = (toLocalDate(`${month}-01`).getDay() - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((offset + days.length) / 7) }, (_, rowIndex) =>
    Array.from(
      { length: 7 },
      (_, columnIndex) => days[rowIndex * 7 + columnIndex - offset] ?? null,
    ),
  );
}
