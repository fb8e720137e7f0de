import { addCalendarDays, type CalendarDay } from '../common/calendarDay';
import { isPeriodDay } from '../records/cycleDay';
import type { SummaryOf } from '../records/record';
import { sliceByDateRange } from '../records/summaryList';

const MAX_GAP_LENGTH_DAYS = 2;

export type CycleDaySummary = SummaryOf<'cycleDay'>;

export function findCycleDay(
  cycleDays: readonly CycleDaySummary[],
  date: CalendarDay,
): CycleDaySummary | undefined {
  return sliceByDateRange(cycleDays, date, date)[0];
}

function findGapInDirection(
  cycleDays: readonly CycleDaySummary[],
  periodDate: CalendarDay,
  direction: -1 | 1,
): CalendarDay[] {
  const unloggedDates: CalendarDay[] = [];
  for (let distance = 1; distance <= MAX_GAP_LENGTH_DAYS + 1; distance++) {
    const date = addCalendarDays(periodDate, direction * distance);
    const entry = findCycleDay(cycleDays, date);
    if (entry) return isPeriodDay(entry) ? unloggedDates : [];
    unloggedDates.push(date);
  }
  return [];
}

/**
 * Returns, oldest first, the runs of one or two unlogged days between `periodDate` and another
 * period day. Left unlogged, such a gap makes the later day the start of a new cycle.
 */
export function findGapDates(
  cycleDays: readonly CycleDaySummary[],
  periodDate: CalendarDay,
): CalendarDay[] {
  return [
    ...findGapInDirection(cycleDays, periodDate, -1).reverse(),
    ...findGapInDirection(cycleDays, periodDate, 1),
  ];
}
