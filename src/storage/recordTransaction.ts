import type { RecordContent, StoredRecord } from '../records/record';
import type { SummaryLists } from './summaryIndex';

export type ReadResult<Value = StoredRecord> =
  { status: 'found'; record: Value } | { status: 'missing' } | { status: 'damaged' };

/** The write would exceed the free limit, and nothing was stored. */
export type LimitReached = { status: 'limitReached' };
export type SaveResult = { status: 'saved' } | LimitReached;

/**
 * Reads see the state before the transaction; writes are buffered and committed together. The
 * transaction holds the storage queue, so calling the store from inside it deadlocks.
 */
export interface RecordTransaction {
  /** The ISO time at which the transaction started. */
  timestamp: string;
  readRecord(recordId: string): Promise<ReadResult>;
  loadAllSummaries(): Promise<SummaryLists>;
  /** Validates `record` and stores it as given, timestamps included. */
  putRecord(record: StoredRecord): void;
  /** Removes the record permanently. */
  deleteRecord(recordId: string): void;
  deleteDraft(draftKey: string): void;
}

/** Creates or replaces a record from user-edited content, keeping its creation time. */
export async function putRecordContent(
  transaction: RecordTransaction,
  recordId: string,
  content: RecordContent,
): Promise<void> {
  const previous = await transaction.readRecord(recordId);
  const createdAt = previous.status === 'found' ? previous.record.createdAt : transaction.timestamp;
  transaction.putRecord({
    ...content,
    id: recordId,
    createdAt,
    updatedAt: transaction.timestamp,
    deletedAt: null,
  });
}
