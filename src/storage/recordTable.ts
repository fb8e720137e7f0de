import type { SpaceCipher } from '../crypto/spaceCipher';
import type { Database, SqlStatement } from '../ports/database';
import {
  type StoredRecord,
  type Summary,
  SUMMARY_VERSION,
  summarizeRecord,
} from '../records/record';

const ROWS_PER_PAGE = 64;

/** The summaries of one page by `row_id`. A null summary marks a damaged record. */
export type SummaryPage = Map<number, Summary | null>;

/** The new content of a row. A null `entry` deletes the row. */
export interface RowChange {
  rowId: number;
  recordId: string;
  entry: { record: StoredRecord; summary: Summary } | null;
}

interface SealedPage {
  version: number;
  entries: [rowId: number, summary: Summary | null][];
}

interface CiphertextRow {
  id: number;
  ciphertext: Uint8Array;
}

export function getPageIndex(rowId: number): number {
  return Math.floor((rowId - 1) / ROWS_PER_PAGE);
}

/** Every unlock reads every page, and ASCII decodes several times faster than other UTF-8. */
function toAsciiJson(value: object): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** The SQL and envelopes of the `records` and `summary_pages` tables. Callers serialise calls. */
export class RecordTable {
  constructor(
    private readonly database: Database,
    private readonly cipher: SpaceCipher,
  ) {}

  /** Returns the highest `row_id` ever assigned, or 0. */
  async readLastRowId(): Promise<number> {
    const [row] = await this.database.queryRows<{ seq: number }>(
      "SELECT seq FROM sqlite_sequence WHERE name = 'records'",
    );
    return row?.seq ?? 0;
  }

  /** Returns the rows that exist, by `row_id`. A null value marks a damaged record. */
  async readRows(rowIds: number[]): Promise<Map<number, StoredRecord | null>> {
    const rows = await this.database.queryRows<CiphertextRow>(
      'SELECT row_id AS id, ciphertext FROM records WHERE row_id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(rowIds)],
    );
    return new Map(
      rows.map((row) => [
        row.id,
        this.cipher.openJson<StoredRecord>('record', row.id, row.ciphertext),
      ]),
    );
  }

  /** Returns pages `firstIndex` through `lastIndex`, rebuilding any that cannot be used. */
  async readPages(firstIndex: number, lastIndex: number): Promise<SummaryPage[]> {
    const rows = await this.database.queryRows<CiphertextRow>(
      'SELECT page_index AS id, ciphertext FROM summary_pages WHERE page_index BETWEEN ? AND ?',
      [firstIndex, lastIndex],
    );
    const pages: SummaryPage[] = [];
    for (let pageIndex = firstIndex; pageIndex <= lastIndex; pageIndex++) {
      const row = rows.find(({ id }) => id === pageIndex);
      pages.push((row && this.openPage(row)) ?? (await this.rebuildPage(pageIndex)));
    }
    return pages;
  }

  /** Commits the rows, their summary pages and `extraStatements` in one transaction. */
  async writeRows(changes: RowChange[], extraStatements: SqlStatement[]): Promise<void> {
    const lastPageIndex = getPageIndex(await this.readLastRowId());
    const pages = new Map<number, SummaryPage>();
    for (const { rowId, entry } of changes) {
      const pageIndex = getPageIndex(rowId);
      let page = pages.get(pageIndex);
      if (!page && pageIndex <= lastPageIndex) [page] = await this.readPages(pageIndex, pageIndex);
      page ??= new Map();
      if (entry) page.set(rowId, entry.summary);
      else page.delete(rowId);
      pages.set(pageIndex, page);
    }
    await this.database.runTransaction([
      ...changes.map((change) => this.buildRowStatement(change)),
      ...[...pages].map(([pageIndex, page]) => this.buildPageStatement(pageIndex, page)),
      ...extraStatements,
    ]);
  }

  private openPage(row: CiphertextRow): SummaryPage | null {
    const page = this.cipher.openJson<SealedPage>('summaryPage', row.id, row.ciphertext);
    return page?.version === SUMMARY_VERSION ? new Map(page.entries) : null;
  }

  private async rebuildPage(pageIndex: number): Promise<SummaryPage> {
    const rowIds = Array.from(
      { length: ROWS_PER_PAGE },
      (_, index) => pageIndex * ROWS_PER_PAGE + index + 1,
    );
    const page: SummaryPage = new Map();
    for (const [rowId, record] of await this.readRows(rowIds))
      page.set(rowId, record && summarizeRecord(record));
    try {
      await this.database.runTransaction([this.buildPageStatement(pageIndex, page)]);
    } catch {
      // A page is a cache: a full disk must not block reading, and the next load rebuilds it.
    }
    return page;
  }

  private buildRowStatement({ rowId, entry }: RowChange): SqlStatement {
    if (!entry) return { sql: 'DELETE FROM records WHERE row_id = ?', parameters: [rowId] };
    return {
      sql: 'INSERT OR REPLACE INTO records VALUES (?, ?)',
      parameters: [rowId, this.cipher.sealJson('record', rowId, entry.record)],
    };
  }

  private buildPageStatement(pageIndex: number, page: SummaryPage): SqlStatement {
    const sealedPage: SealedPage = { version: SUMMARY_VERSION, entries: [...page] };
    return {
      sql: 'INSERT OR REPLACE INTO summary_pages VALUES (?, ?)',
      parameters: [
        pageIndex,
        this.cipher.sealJson('summaryPage', pageIndex, sealedPage, toAsciiJson),
      ],
    };
  }
}
