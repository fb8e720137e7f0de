import { createObservable, type Observable } from '../common/observable';
import type { CancelTimer, Clock } from '../ports/clock';
import type { SqlStatement } from '../ports/database';
import type { SealedEntry, SealedValueTable } from './sealedValueTable';
import type { StorageQueue } from './storageQueue';

const WRITE_DELAY_MS = 750;

type DraftWriteStatus = 'pending' | 'written' | 'failed';

/**
 * Unsaved form values and the current screen. Reads come from memory; a change reaches the disk
 * within `WRITE_DELAY_MS`, and at lock.
 */
export class DraftStore {
  private readonly dirtyKeys = new Set<string>();
  private readonly currentStatus = createObservable<DraftWriteStatus>('written');
  private cancelTimer: CancelTimer | null = null;

  readonly writeStatus: Observable<DraftWriteStatus> = this.currentStatus;

  private constructor(
    private readonly table: SealedValueTable,
    private readonly queue: StorageQueue,
    private readonly clock: Clock,
    private readonly entries: Map<string, SealedEntry>,
  ) {}

  static async open(
    table: SealedValueTable,
    queue: StorageQueue,
    clock: Clock,
  ): Promise<DraftStore> {
    const entries = await table.readEntries();
    return new DraftStore(table, queue, clock, new Map(entries.map((entry) => [entry.key, entry])));
  }

  getDraft<Value>(key: string): Value | undefined {
    return this.entries.get(key)?.value as Value | undefined;
  }

  listDrafts(): SealedEntry[] {
    return [...this.entries.values()];
  }

  setDraft(key: string, value: unknown): void {
    if (this.queue.isClosed) return;
    this.entries.set(key, { key, value });
    this.dirtyKeys.add(key);
    if (this.writeStatus.getValue() === 'written') this.currentStatus.setValue('pending');
    this.scheduleFlush();
  }

  /** Enqueues a write of every changed draft. A failure is reported by `writeStatus`, and retried. */
  async flushDrafts(): Promise<void> {
    this.cancelTimer?.();
    this.cancelTimer = null;
    try {
      await this.queue.enqueueJob(() => this.writeDirtyEntries());
    } catch {
      this.currentStatus.setValue('failed');
      if (!this.queue.isClosed) this.scheduleFlush();
    }
  }

  deleteDraft(key: string): Promise<void> {
    return this.queue.enqueueJob(() =>
      this.deleteDraftsWith([key], (statements) => this.table.runTransaction(statements)),
    );
  }

  /**
   * Deletes drafts in the transaction that `commit` runs, from inside a queue job. They stay in
   * memory until it succeeds, so the text of a failed save is still written at lock.
   */
  async deleteDraftsWith(
    keys: string[],
    commit: (statements: SqlStatement[]) => Promise<void>,
  ): Promise<void> {
    await commit(
      keys
        .filter((key) => this.entries.has(key))
        .map((key) => this.table.buildDeleteStatement(key)),
    );
    for (const key of keys) {
      this.entries.delete(key);
      this.dirtyKeys.delete(key);
    }
  }

  /** Drops every draft from memory, and returns those that could not be written. */
  clearDrafts(): SealedEntry[] {
    const unwrittenEntries = this.listDirtyEntries();
    this.entries.clear();
    this.dirtyKeys.clear();
    return unwrittenEntries;
  }

  /** A running timer is not restarted, so continuous typing is still written. */
  private scheduleFlush(): void {
    this.cancelTimer ??= this.clock.startTimer(() => void this.flushDrafts(), WRITE_DELAY_MS);
  }

  private listDirtyEntries(): SealedEntry[] {
    return this.listDrafts().filter(({ key }) => this.dirtyKeys.has(key));
  }

  private async writeDirtyEntries(): Promise<void> {
    const dirtyEntries = this.listDirtyEntries();
    if (dirtyEntries.length > 0) await this.table.writeEntries(dirtyEntries);
    for (const entry of dirtyEntries) {
      const isUnchanged = this.entries.get(entry.key) === entry;
      if (isUnchanged) this.dirtyKeys.delete(entry.key);
    }
    this.currentStatus.setValue(this.dirtyKeys.size === 0 ? 'written' : 'pending');
  }
}
