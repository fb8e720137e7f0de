import type { RecordStore } from '../storage/recordStore';
import type { SaveResult } from '../storage/recordTransaction';

export type MoveResult = SaveResult | { status: 'missing' } | { status: 'damaged' };

/** Sets `deletedAt` and removes the record's draft in the same transaction. */
export function moveToRecycleBin(records: RecordStore, recordId: string): Promise<MoveResult> {
  return records.runTransaction<MoveResult>(async (transaction) => {
    const result = await transaction.readRecord(recordId);
    if (result.status !== 'found') return result;
    transaction.putRecord({ ...result.record, deletedAt: transaction.timestamp });
    transaction.deleteDraft(recordId);
    return { status: 'saved' };
  });
}

export function restoreFromRecycleBin(records: RecordStore, recordId: string): Promise<MoveResult> {
  return records.runTransaction<MoveResult>(async (transaction) => {
    const result = await transaction.readRecord(recordId);
    if (result.status !== 'found') return result;
    transaction.putRecord({ ...result.record, deletedAt: null });
    return { status: 'saved' };
  });
}
