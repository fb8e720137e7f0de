import { type CalendarDay, toCalendarDay } from '../common/calendarDay';
import { isPeriodDay } from '../records/cycleDay';
import type { RecordContent } from '../records/record';
import { markRecordDeleted } from '../recycleBin/recycleBin';
import type { RecordStore } from '../storage/recordStore';
import { type LimitReached, putRecordContent, type SaveResult } from '../storage/recordTransaction';
import { findCycleDay, findGapDates } from './cycleDays';

type SaveCycleDayResult =
  | { status: 'saved'; hasReplacedEntry: boolean; gapDates: CalendarDay[] }
  | { status: 'futureDate' | 'missing' | 'damaged' }
  | LimitReached;

export function createCycleDay(date: CalendarDay, flow = 0): RecordContent<'cycleDay'> {
  return { type: 'cycleDay', date, flow, symptoms: [], note: '' };
}

/** Stores the one entry of `content.date`. Another entry of that day moves to the recycle bin. */
export function saveCycleDay(
  records: RecordStore,
  recordId: string,
  content: RecordContent<'cycleDay'>,
  draftKey: string,
): Promise<SaveCycleDayResult> {
  return records.runTransaction<SaveCycleDayResult>(async (transaction) => {
    const { cycleDay: cycleDays } = await transaction.loadAllSummaries();
    const existingEntry = findCycleDay(cycleDays, content.date);
    // An entry stays editable when a move to an earlier time zone puts its day in the future.
    if (!existingEntry && content.date > toCalendarDay(new Date(transaction.timestamp)))
      return { status: 'futureDate' };

    const hasReplacedEntry = existingEntry !== undefined && existingEntry.id !== recordId;
    if (hasReplacedEntry) {
      const result = await markRecordDeleted(transaction, existingEntry.id);
      if (result.status !== 'saved') return result;
    }
    await putRecordContent(transaction, recordId, content);
    transaction.deleteDraft(draftKey);
    const gapDates = isPeriodDay(content) ? findGapDates(cycleDays, content.date) : [];
    return { status: 'saved', hasReplacedEntry, gapDates };
  });
}

/** Logs `flow` on each of `gapDates` that still has no entry: on all of them, or on none. */
export function fillPeriodGap(
  records: RecordStore,
  gapDates: CalendarDay[],
  flow: number,
): Promise<SaveResult> {
  return records.runTransaction(async (transaction) => {
    const { cycleDay: cycleDays } = await transaction.loadAllSummaries();
    for (const date of gapDates) {
      if (!findCycleDay(cycleDays, date))
        await putRecordContent(transaction, records.createRecordId(), createCycleDay(date, flow));
    }
    return { status: 'saved' };
  });
}
