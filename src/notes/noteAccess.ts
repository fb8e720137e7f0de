import type { CalendarDay } from '../common/calendarDay';

interface NoteProtection {
  locked: boolean;
  capsuleOpenAt: CalendarDay | null;
}

/** A Time Capsule opens at the start of its local day. */
export function isNoteSealed<Note extends Pick<NoteProtection, 'capsuleOpenAt'>>(
  note: Note,
  today: CalendarDay,
): note is Note & { capsuleOpenAt: CalendarDay } {
  return note.capsuleOpenAt !== null && today < note.capsuleOpenAt;
}

/** True when nothing derived from the body may appear outside the note's own screen. */
export function isBodyHidden(note: NoteProtection, today: CalendarDay): boolean {
  return note.locked || isNoteSealed(note, today);
}
