import type { CalendarDay } from '../../src/common/calendarDay';
import { useDateFormatter } from './useDateFormatter';
import { useToday } from './useToday';

/** Formats a day, with its year only when that is not the current one. */
export function useShortDateFormatter(): (
  day: CalendarDay,
  style: 'dayMonth' | 'weekdayDayMonth',
) => string {
  const formatDay = useDateFormatter();
  const currentYear = useToday().slice(0, 4);
  return (day, style) => formatDay(day, day.startsWith(currentYear) ? style : `${style}Year`);
}
