import { addCalendarDays, type CalendarDay, countDaysBetween } from '../common/calendarDay';

export const MIN_CYCLE_LENGTH_DAYS = 15;
export const MAX_CYCLE_LENGTH_DAYS = 60;
const MAX_AVERAGED_COUNT = 6;

/** A run of consecutive period days. Its first day starts a cycle. */
interface Period {
  startDate: CalendarDay;
  lengthDays: number;
}

/** From one period start up to the next. */
interface Cycle {
  startDate: CalendarDay;
  lengthDays: number;
}

export type CycleEstimate =
  | { status: 'estimated'; averageLengthDays: number; nextStartDate: CalendarDay }
  | { status: 'tooFewStarts' }
  | { status: 'noLengthInRange' };

/** Returns the periods oldest first. `periodDates` may be in any order and hold duplicates. */
export function listPeriods(periodDates: readonly CalendarDay[]): Period[] {
  const periods: Period[] = [];
  for (const date of [...new Set(periodDates)].sort()) {
    const period = periods.at(-1);
    if (period && countDaysBetween(period.startDate, date) === period.lengthDays)
      period.lengthDays += 1;
    else periods.push({ startDate: date, lengthDays: 1 });
  }
  return periods;
}

/** Returns the completed cycles of any length, oldest first. The current one has no length yet. */
export function listCycles(periodDates: readonly CalendarDay[]): Cycle[] {
  const periods = listPeriods(periodDates);
  return periods.flatMap(({ startDate }, index) => {
    const nextPeriod = periods[index + 1];
    return nextPeriod
      ? { startDate, lengthDays: countDaysBetween(startDate, nextPeriod.startDate) }
      : [];
  });
}

/** Only these cycles count towards the average. */
export function isLengthInRange({ lengthDays }: Cycle): boolean {
  return lengthDays >= MIN_CYCLE_LENGTH_DAYS && lengthDays <= MAX_CYCLE_LENGTH_DAYS;
}

/** Returns the mean length of the last six `spans` in whole days. `spans` must not be empty. */
export function averageRecentLengths(spans: readonly { lengthDays: number }[]): number {
  const recentSpans = spans.slice(-MAX_AVERAGED_COUNT);
  const totalDays = recentSpans.reduce((sum, { lengthDays }) => sum + lengthDays, 0);
  return Math.round(totalDays / recentSpans.length);
}

export function estimateCycle(periodDates: readonly CalendarDay[]): CycleEstimate {
  const cycles = listCycles(periodDates);
  const lastCycle = cycles.at(-1);
  if (!lastCycle) return { status: 'tooFewStarts' };
  const cyclesInRange = cycles.filter(isLengthInRange);
  if (cyclesInRange.length === 0) return { status: 'noLengthInRange' };

  const averageLengthDays = averageRecentLengths(cyclesInRange);
  const lastStartDate = addCalendarDays(lastCycle.startDate, lastCycle.lengthDays);
  const nextStartDate = addCalendarDays(lastStartDate, averageLengthDays);
  return { status: 'estimated', averageLengthDays, nextStartDate };
}
