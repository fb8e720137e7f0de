import { computeKeyedHash } from '../crypto/keyedHash';
import type { SpaceCipher } from '../crypto/spaceCipher';
import type { Database, SqlStatement } from '../ports/database';

const TABLE_NAMES = { draft: 'drafts', preference: 'preferences' } as const;

interface SealedRow {
  keyHash: string;
  ciphertext: Uint8Array;
}

export interface SealedEntry {
  key: string;
  value: unknown;
}

/** A key-value table with sealed values. Keys are stored as keyed hashes, so they reveal nothing. */
export class SealedValueTable {
  private readonly tableName: string;

  constructor(
    private readonly database: Database,
    private readonly cipher: SpaceCipher,
    private readonly purpose: keyof typeof TABLE_NAMES,
  ) {
    this.tableName = TABLE_NAMES[purpose];
  }

  /** Returns every entry that opens. A damaged row is skipped and left on disk. */
  async readEntries(): Promise<SealedEntry[]> {
    const rows = await this.database.queryRows<SealedRow>(
      `SELECT key_hash AS keyHash, ciphertext FROM ${this.tableName}`,
    );
    return rows.flatMap(
      (row) => this.cipher.openJson<SealedEntry>(this.purpose, row.keyHash, row.ciphertext) ?? [],
    );
  }

  writeEntries(entries: SealedEntry[]): Promise<void> {
    return this.database.runTransaction(
      entries.map((entry) => {
        const keyHash = this.hashKey(entry.key);
        return {
          sql: `INSERT OR REPLACE INTO ${this.tableName} VALUES (?, ?)`,
          parameters: [keyHash, this.cipher.sealJson(this.purpose, keyHash, entry)],
        };
      }),
    );
  }

  buildDeleteStatement(key: string): SqlStatement {
    return {
      sql: `DELETE FROM ${this.tableName} WHERE key_hash = ?`,
      parameters: [this.hashKey(key)],
    };
  }

  runTransaction(statements: SqlStatement[]): Promise<void> {
    return this.database.runTransaction(statements);
  }

  private hashKey(key: string): string {
    return computeKeyedHash(this.cipher.deriveSubkey('keyHash'), key);
  }
}
