export type SqlValue = string | number | Uint8Array | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** One SQLite connection. Callers serialise their calls; BLOB columns are read as Uint8Array. */
export interface Database {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Commits every statement durably, or rejects and commits none. */
  runTransaction(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

/** Opens or creates the database at `path`, which is relative to the root of `Files`. */
export type OpenDatabase = (path: string) => Promise<Database>;

/** Applied by each adapter to every connection. `secure_delete` zeroes replaced wrapped keys. */
export const CONNECTION_PRAGMAS =
  'PRAGMA journal_mode = DELETE; PRAGMA synchronous = EXTRA; PRAGMA secure_delete = ON;';
