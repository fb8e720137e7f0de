import type { RecordType, Summary, SummaryOf } from '../records/record';
import { insertSummaries, removeSummaries } from '../records/summaryList';
import type { RowChange, SummaryPage } from './recordTable';

/** Immutable lists in `compareSummaries` order: one per record type, and the recycle bin. */
export type SummaryLists = { readonly [Type in RecordType]: readonly SummaryOf<Type>[] } & {
  readonly deleted: readonly Summary[];
};

const EMPTY_LISTS: SummaryLists = {
  note: [],
  folder: [],
  password: [],
  card: [],
  document: [],
  other: [],
  cycleDay: [],
  intimacy: [],
  transaction: [],
  category: [],
  account: [],
  captureReceipt: [],
  deleted: [],
};

function getListName(summary: Summary): keyof SummaryLists {
  return summary.deletedAt === null ? summary.type : 'deleted';
}

/** The loaded summaries in memory, by record id and as sorted lists. */
export class SummaryIndex {
  private readonly entries = new Map<string, { rowId: number; summary: Summary }>();
  /** The lists copied since the last `getLists`. No caller holds them, so they change in place. */
  private readonly unsharedLists = new Map<keyof SummaryLists, Summary[]>();
  private lists = EMPTY_LISTS;

  readonly damagedRowIds = new Set<number>();

  /** The result never changes afterwards. A list keeps its identity until a record in it changes. */
  getLists(): SummaryLists {
    if (this.unsharedLists.size > 0)
      this.lists = { ...this.lists, ...Object.fromEntries(this.unsharedLists) };
    this.unsharedLists.clear();
    return this.lists;
  }

  getRowId(recordId: string): number | undefined {
    return this.entries.get(recordId)?.rowId;
  }

  getSummary(recordId: string): Summary | undefined {
    return this.entries.get(recordId)?.summary;
  }

  addPages(pages: SummaryPage[]): void {
    const additions: Summary[] = [];
    for (const page of pages) {
      for (const [rowId, summary] of page) {
        if (summary) {
          this.entries.set(summary.id, { rowId, summary });
          additions.push(summary);
        } else {
          this.damagedRowIds.add(rowId);
        }
      }
    }
    this.updateLists(additions, insertSummaries);
  }

  applyChanges(changes: RowChange[]): void {
    this.updateLists(
      changes.flatMap(({ recordId }) => this.getSummary(recordId) ?? []),
      removeSummaries,
    );
    this.updateLists(
      changes.flatMap(({ entry }) => entry?.summary ?? []),
      insertSummaries,
    );
    for (const { rowId, recordId, entry } of changes) {
      if (entry) this.entries.set(recordId, { rowId, summary: entry.summary });
      else this.entries.delete(recordId);
      this.damagedRowIds.delete(rowId);
    }
  }

  clear(): void {
    this.entries.clear();
    this.unsharedLists.clear();
    this.lists = EMPTY_LISTS;
  }

  private updateLists(
    summaries: Summary[],
    updateList: (list: Summary[], items: Summary[]) => void,
  ): void {
    for (const listName of new Set(summaries.map(getListName))) {
      const items = summaries.filter((summary) => getListName(summary) === listName);
      const list = this.unsharedLists.get(listName) ?? this.lists[listName].slice();
      updateList(list, items);
      this.unsharedLists.set(listName, list);
    }
  }
}
