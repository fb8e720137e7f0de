import { type CycleDaySummary, findCycleDay } from '../cycle/cycleDays';
import { summarizeCycleDay } from '../records/cycleDay';
import type { RecordStore } from '../storage/recordStore';
import type { RecordTransaction, SaveResult } from '../storage/recordTransaction';

type MoveResult = SaveResult | { status: 'missing' } | { status: 'damaged' };

/** The day of a deleted cycle entry has another entry, and nothing was changed. */
export interface DayConflict {
  status: 'dayConflict';
  deletedEntry: CycleDaySummary;
  existingEntry: CycleDaySummary;
}

/** Sets `deletedAt` and removes the record's draft. */
export async function markRecordDeleted(
  transaction: RecordTransaction,
  recordId: string,
): Promise<MoveResult> {
  const result = await transaction.readRecord(recordId);
  if (result.status !== 'found') return result;
  // A clock that is behind must not date the deletion before the last edit, and so expire it early.
  const { updatedAt } = result.record;
  const deletedAt = transaction.timestamp > updatedAt ? transaction.timestamp : updatedAt;
  transaction.putRecord({ ...result.record, deletedAt });
  transaction.deleteDraft(recordId);
  return { status: 'saved' };
}

export function moveToRecycleBin(records: RecordStore, recordId: string): Promise<MoveResult> {
  return records.runTransaction((transaction) => markRecordDeleted(transaction, recordId));
}

/** With `replacesExistingEntry`, a conflicting cycle entry moves to the recycle bin. */
export function restoreFromRecycleBin(
  records: RecordStore,
  recordId: string,
  { replacesExistingEntry = false } = {},
): Promise<MoveResult | DayConflict> {
  return records.runTransaction<MoveResult | DayConflict>(async (transaction) => {
    const result = await transaction.readRecord(recordId);
    if (result.status !== 'found') return result;
    const { record } = result;

    if (record.type === 'cycleDay') {
      const { cycleDay: cycleDays } = await transaction.loadAllSummaries();
      const existingEntry = findCycleDay(cycleDays, record.date);
      if (existingEntry && existingEntry.id !== recordId) {
        if (!replacesExistingEntry)
          return { status: 'dayConflict', deletedEntry: summarizeCycleDay(record), existingEntry };
        const moveResult = await markRecordDeleted(transaction, existingEntry.id);
        if (moveResult.status !== 'saved') return moveResult;
      }
    }
    transaction.putRecord({ ...record, deletedAt: null });
    return { status: 'saved' };
  });
}

/** Removes those of `recordIds` that are still in the recycle bin, with their drafts. */
export async function deletePermanently(records: RecordStore, recordIds: string[]): Promise<void> {
  const selectedIds = new Set(recordIds);
  await records.runTransaction(async (transaction) => {
    for (const { id } of (await transaction.loadAllSummaries()).deleted) {
      if (!selectedIds.has(id)) continue;
      transaction.deleteRecord(id);
      transaction.deleteDraft(id);
    }
    return { status: 'deleted' };
  });
}
