import { addCalendarDays, type CalendarDay, countDaysBetween } from '../common/calendarDay';
import {
  averageRecentLengths,
  type CycleEstimate,
  estimateCycle,
  listPeriods,
} from './cycleEstimate';

export interface CycleOverview {
  estimate: CycleEstimate;
  /** 1 on the first day of a period, and null before any period is logged. */
  cycleDayNumber: number | null;
  /** The days of the estimated period, which lasts as long as the earlier ones did on average. */
  predictedDates: CalendarDay[];
}

export function getCycleOverview(
  periodDates: readonly CalendarDay[],
  today: CalendarDay,
): CycleOverview {
  const estimate = estimateCycle(periodDates);
  const periods = listPeriods(periodDates);
  // After a move to an earlier time zone, the last start can be later than `today`.
  const currentPeriod = periods.findLast(({ startDate }) => startDate <= today);
  const cycleDayNumber = currentPeriod
    ? countDaysBetween(currentPeriod.startDate, today) + 1
    : null;
  if (estimate.status !== 'estimated') return { estimate, cycleDayNumber, predictedDates: [] };

  // The last period may not have ended, so its length is left out.
  const predictedDates = Array.from(
    { length: averageRecentLengths(periods.slice(0, -1)) },
    (_, dayIndex) => addCalendarDays(estimate.nextStartDate, dayIndex),
  );
  return { estimate, cycleDayNumber, predictedDates };
}
