import { countLimitedItems, isLimitedItem } from '../billing/freeLimit';
import { createObservable, type Observable } from '../common/observable';
import { createRandomId, type RandomSource } from '../crypto/random';
import type { Clock } from '../ports/clock';
import {
  type RecordContent,
  recordSchema,
  type StoredRecord,
  type Summary,
  summarizeRecord,
} from '../records/record';
import type { DraftStore } from './draftStore';
import { getPageIndex, type RecordTable, type RowChange } from './recordTable';
import {
  type LimitReached,
  putRecordContent,
  type ReadResult,
  type RecordTransaction,
  type SaveResult,
} from './recordTransaction';
import type { StorageQueue } from './storageQueue';
import { SummaryIndex, type SummaryLists } from './summaryIndex';

const PAGES_PER_SLICE = 4;

export interface RecordSnapshot {
  lists: SummaryLists;
  /** `lists` holds only the newest records until this is `loaded`. */
  loadStatus: 'loading' | 'loaded' | 'failed';
  damagedRecordCount: number;
}

interface RecordStoreDependencies {
  table: RecordTable;
  drafts: DraftStore;
  queue: StorageQueue;
  clock: Clock;
  random: RandomSource;
  getItemLimit: () => number;
}

/** Reads and writes every record type of one space, and keeps its summaries in memory. */
export class RecordStore {
  private readonly index = new SummaryIndex();
  /** Ids issued by `createRecordId`. They are on no unloaded page, so saving one never waits. */
  private readonly issuedIds = new Set<string>();
  private readonly currentSnapshot = createObservable<RecordSnapshot>({
    lists: this.index.getLists(),
    loadStatus: 'loading',
    damagedRecordCount: 0,
  });
  /** Pages load newest first, so indexes 0 to `unloadedPageCount - 1` are outstanding. */
  private unloadedPageCount = 0;
  private fullLoad: Promise<void> | null = null;
  private hasLoadFailed = false;

  readonly snapshot: Observable<RecordSnapshot> = this.currentSnapshot;

  private constructor(private readonly dependencies: RecordStoreDependencies) {}

  /** Loads one slice of the newest pages, so its cost does not depend on the size of the book. */
  static async open(dependencies: RecordStoreDependencies): Promise<RecordStore> {
    const store = new RecordStore(dependencies);
    store.unloadedPageCount = getPageIndex(await dependencies.table.readLastRowId()) + 1;
    await store.loadNextSlice();
    store.publishSnapshot();
    return store;
  }

  /** Loads the remaining pages in slices. Writes and rendering run between the slices. */
  async waitUntilLoaded(): Promise<SummaryLists> {
    this.fullLoad ??= this.loadRemainingSlices();
    await this.fullLoad;
    // Reading through the queue rejects after a lock, where the cleared lists would mislead.
    return this.dependencies.queue.enqueueJob(() => Promise.resolve(this.index.getLists()));
  }

  createRecordId(): string {
    const recordId = createRandomId(this.dependencies.random);
    this.issuedIds.add(recordId);
    return recordId;
  }

  /** Returns undefined for an unknown id, and for a record whose page is not loaded yet. */
  getSummary(recordId: string): Summary | undefined {
    return this.index.getSummary(recordId);
  }

  readRecord(recordId: string): Promise<ReadResult> {
    return this.dependencies.queue.enqueueJob(() => this.fetchRecord(recordId));
  }

  /** Reads a batch with one query. The results are in the order of `recordIds`. */
  readRecords(recordIds: string[]): Promise<ReadResult[]> {
    return this.dependencies.queue.enqueueJob(() => this.fetchRecords(recordIds));
  }

  /** Creates or replaces a record, and removes the draft `draftKey` in the same transaction. */
  saveRecord(recordId: string, content: RecordContent, draftKey?: string): Promise<SaveResult> {
    return this.runTransaction(async (transaction) => {
      await putRecordContent(transaction, recordId, content);
      if (draftKey) transaction.deleteDraft(draftKey);
      return { status: 'saved' };
    });
  }

  /** Runs `work` as one queue job and commits its writes atomically, even if a lock follows. */
  runTransaction<const Result extends { status: string }>(
    work: (transaction: RecordTransaction) => Result | Promise<Result>,
  ): Promise<Result | LimitReached> {
    const { queue, clock, table, drafts } = this.dependencies;
    return queue.enqueueJob<Result | LimitReached>(async () => {
      const writes = new Map<string, StoredRecord | null>();
      const draftKeys: string[] = [];
      const result = await work({
        timestamp: new Date(clock.getTimeMs()).toISOString(),
        readRecord: (recordId) => this.fetchRecord(recordId),
        loadAllSummaries: () => this.loadAllSummaries(),
        putRecord: (record) => writes.set(record.id, recordSchema.parse(record)),
        deleteRecord: (recordId) => writes.set(recordId, null),
        deleteDraft: (draftKey) => draftKeys.push(draftKey),
      });
      if (writes.size === 0 && draftKeys.length === 0) return result;

      const changes = await this.assignRows(writes);
      if (await this.exceedsItemLimit(changes)) return { status: 'limitReached' };
      await drafts.deleteDraftsWith(draftKeys, (statements) =>
        table.writeRows(changes, statements),
      );
      this.index.applyChanges(changes);
      this.publishSnapshot();
      return result;
    });
  }

  /** Drops every summary from memory. Called once the queue has drained at lock. */
  clearSummaries(): void {
    this.index.clear();
    this.publishSnapshot();
  }

  private async loadRemainingSlices(): Promise<void> {
    const { clock, queue } = this.dependencies;
    this.hasLoadFailed = false;
    try {
      while (this.unloadedPageCount > 0) {
        await clock.yieldToEventLoop();
        await queue.enqueueJob(() => this.loadNextSlice());
      }
    } catch (error) {
      this.hasLoadFailed = true;
      this.fullLoad = null;
      throw error;
    } finally {
      this.publishSnapshot();
    }
  }

  private async loadNextSlice(): Promise<void> {
    if (this.unloadedPageCount === 0) return;
    const firstIndex = Math.max(0, this.unloadedPageCount - PAGES_PER_SLICE);
    this.index.addPages(
      await this.dependencies.table.readPages(firstIndex, this.unloadedPageCount - 1),
    );
    this.unloadedPageCount = firstIndex;
  }

  private async loadAllSummaries(): Promise<SummaryLists> {
    while (this.unloadedPageCount > 0) await this.loadNextSlice();
    return this.index.getLists();
  }

  private async findRowId(recordId: string): Promise<number | undefined> {
    const isResolved = () =>
      this.issuedIds.has(recordId) || this.index.getRowId(recordId) !== undefined;
    while (this.unloadedPageCount > 0 && !isResolved()) await this.loadNextSlice();
    return this.index.getRowId(recordId);
  }

  private async fetchRecord(recordId: string): Promise<ReadResult> {
    const [result] = await this.fetchRecords([recordId]);
    return result ?? { status: 'missing' };
  }

  private async fetchRecords(recordIds: string[]): Promise<ReadResult[]> {
    const rowIds: (number | undefined)[] = [];
    for (const recordId of recordIds) rowIds.push(await this.findRowId(recordId));
    const records = await this.dependencies.table.readRows(
      rowIds.filter((rowId) => rowId !== undefined),
    );
    return rowIds.map((rowId) => {
      if (rowId === undefined) return { status: 'missing' };
      const record = records.get(rowId);
      if (record) return { status: 'found', record };
      this.index.damagedRowIds.add(rowId);
      this.publishSnapshot();
      return { status: 'damaged' };
    });
  }

  private async assignRows(writes: Map<string, StoredRecord | null>): Promise<RowChange[]> {
    let lastRowId = await this.dependencies.table.readLastRowId();
    const changes: RowChange[] = [];
    for (const [recordId, record] of writes) {
      const rowId = await this.findRowId(recordId);
      if (rowId === undefined && !record) continue;
      changes.push({
        rowId: rowId ?? ++lastRowId,
        recordId,
        entry: record && { record, summary: summarizeRecord(record) },
      });
    }
    return changes;
  }

  /** Only a net increase is refused, so a book over the limit stays editable. */
  private async exceedsItemLimit(changes: RowChange[]): Promise<boolean> {
    const itemLimit = this.dependencies.getItemLimit();
    const addedCount =
      changes.filter(({ entry }) => isLimitedItem(entry?.summary)).length -
      changes.filter(({ recordId }) => isLimitedItem(this.index.getSummary(recordId))).length;
    if (addedCount <= 0 || itemLimit === Infinity) return false;
    return countLimitedItems(await this.loadAllSummaries()) + addedCount > itemLimit;
  }

  private publishSnapshot(): void {
    const incompleteStatus = this.hasLoadFailed ? 'failed' : 'loading';
    this.currentSnapshot.setValue({
      lists: this.index.getLists(),
      loadStatus: this.unloadedPageCount === 0 ? 'loaded' : incompleteStatus,
      damagedRecordCount: this.index.damagedRowIds.size,
    });
  }
}
