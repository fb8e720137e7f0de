import { type CalendarDay, type CalendarMonth, getMonthOfDay } from '../common/calendarDay';
import type { Mood } from '../records/note';
import type { SummaryOf } from '../records/record';

export type NoteSummary = SummaryOf<'note'>;

export interface NoteFilter {
  isFavouriteOnly: boolean;
  folderId: string | null;
  tag: string | null;
}

export const EMPTY_FILTER: NoteFilter = { isFavouriteOnly: false, folderId: null, tag: null };

export function isFilterEmpty({ isFavouriteOnly, folderId, tag }: NoteFilter): boolean {
  return !isFavouriteOnly && folderId === null && tag === null;
}

export function filterNotes(
  notes: readonly NoteSummary[],
  filter: NoteFilter,
): readonly NoteSummary[] {
  if (isFilterEmpty(filter)) return notes;
  return notes.filter(
    (note) =>
      (!filter.isFavouriteOnly || note.favourite) &&
      (filter.folderId === null || note.folderId === filter.folderId) &&
      (filter.tag === null || note.tags.includes(filter.tag)),
  );
}

export function isInMonth(note: NoteSummary | undefined, month: CalendarMonth): boolean {
  return note !== undefined && getMonthOfDay(note.date) === month;
}

interface WritingDay {
  noteCount: number;
  /** The mood of the day's newest note that has one. */
  mood: Mood | null;
}

/** `notes` must be newest first. The map keeps that order. */
export function groupByDay(notes: readonly NoteSummary[]): Map<CalendarDay, WritingDay> {
  const days = new Map<CalendarDay, WritingDay>();
  for (const { date, mood } of notes) {
    const day = days.get(date);
    days.set(date, { noteCount: (day?.noteCount ?? 0) + 1, mood: day?.mood ?? mood });
  }
  return days;
}
