import { lightFormat } from 'date-fns/lightFormat';

import { toCalendarDay } from '../common/calendarDay';
import type { RecordContent } from '../records/record';
import type { RecordStore } from '../storage/recordStore';

export type NoteContent = RecordContent<'note'>;

export function createEmptyNote(timeMs: number): NoteContent {
  return {
    type: 'note',
    title: '',
    body: '',
    mood: null,
    folderId: null,
    tags: [],
    favourite: false,
    locked: false,
    createdDate: toCalendarDay(timeMs),
    createdTime: lightFormat(timeMs, 'HH:mm'),
    eventDate: null,
    capsuleOpenAt: null,
  };
}

/** A mood or a tag alone is an entry: it marks the day in the calendar. */
export function isNoteEmpty({ title, body, mood, tags }: NoteContent): boolean {
  return title.trim() === '' && body.trim() === '' && mood === null && tags.length === 0;
}

/** Computes the changes from the stored note inside a transaction, so concurrent updates compose. */
export async function updateNote(
  records: RecordStore,
  recordId: string,
  getChanges: (note: NoteContent) => Partial<NoteContent>,
): Promise<void> {
  await records.runTransaction(async (transaction) => {
    const result = await transaction.readRecord(recordId);
    if (result.status !== 'found' || result.record.type !== 'note')
      throw new Error(`recordId must name a readable note, received ${recordId}`);
    const { record } = result;
    transaction.putRecord({ ...record, ...getChanges(record), updatedAt: transaction.timestamp });
    return { status: 'saved' };
  });
}
