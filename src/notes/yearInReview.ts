import { type CalendarDay, countDaysBetween } from '../common/calendarDay';
import { sliceByDateRange } from '../records/summaryList';
import { countOccurrences } from '../common/frequency';
import { isBodyHidden } from './noteAccess';
import { groupByDay, type NoteSummary } from './noteList';
import { countTags } from './tags';

const TOP_TAG_COUNT = 6;
const MIN_HABIT_NOTE_COUNT = 3;

type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

export type YearReview = ReturnType<typeof reviewYear>;

/** Returns the `YYYY` years that have notes, in the order of `notes`. */
export function listYears(notes: readonly NoteSummary[]): string[] {
  return [...new Set(notes.map(({ date }) => date.slice(0, 4)))];
}

/** Returns the year of the newest note that is not dated in the future, else the nearest year. */
export function getDefaultYear(
  notes: readonly NoteSummary[],
  today: CalendarDay,
): string | undefined {
  return (notes.find(({ date }) => date <= today) ?? notes.at(-1))?.date.slice(0, 4);
}

export function sliceByYear(notes: readonly NoteSummary[], year: string): NoteSummary[] {
  return sliceByDateRange(notes, `${year}-01-01`, `${year}-12-31`);
}

/** `days` must be distinct and newest first. */
function getLongestStreak(days: CalendarDay[]): number {
  let longestStreak = 0;
  let streak = 0;
  days.forEach((day, index) => {
    const laterDay = days[index - 1];
    streak = laterDay && countDaysBetween(day, laterDay) === 1 ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
  });
  return longestStreak;
}

function getDayPeriod(time: string): DayPeriod {
  if (time < '05:00' || time >= '22:00') return 'night';
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

/** Returns the weekday, as one day that falls on it, and the period when most notes were written. */
function findWritingHabit(notes: NoteSummary[]): { day: CalendarDay; period: DayPeriod } | null {
  const getTimeSlot = ({ createdDate, createdTime }: NoteSummary) =>
    `${new Date(createdDate).getUTCDay()}/${getDayPeriod(createdTime)}`;
  const [timeSlot, noteCount = 0] = [...countOccurrences(notes.map(getTimeSlot))][0] ?? [];
  const example = notes.find((note) => getTimeSlot(note) === timeSlot);
  if (!example || noteCount < MIN_HABIT_NOTE_COUNT) return null;
  return { day: example.createdDate, period: getDayPeriod(example.createdTime) };
}

/** Reads summaries only. Locked and sealed notes count as entries, but their words do not. */
export function reviewYear(allNotes: readonly NoteSummary[], year: string, today: CalendarDay) {
  const notes = sliceByYear(allNotes, year);
  const visibleNotes = notes.filter((note) => !isBodyHidden(note, today));
  const days = groupByDay(notes);
  return {
    noteCount: notes.length,
    hasHiddenNotes: visibleNotes.length < notes.length,
    wordCount: visibleNotes.reduce((sum, { wordCount }) => sum + wordCount, 0),
    longestStreak: getLongestStreak([...days.keys()]),
    days,
    moodCounts: countOccurrences([...days.values()].map(({ mood }) => mood)),
    topTags: [...countTags(notes)].slice(0, TOP_TAG_COUNT),
    habit: findWritingHabit(notes),
  };
}
