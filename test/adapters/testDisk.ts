import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Database, OpenDatabase } from '../../src/ports/database';
import type { Files } from '../../src/ports/files';
import { openNodeDatabase } from './nodeDatabase';
import { createNodeFiles } from './nodeFiles';

/** Real files and SQLite in a temporary directory, with injectable write failures. */
export class TestDisk {
  /** The number of transactions and file writes that will succeed. 0 is a full disk. */
  remainingWriteCount = Infinity;

  private readonly openDatabases = new Set<Database>();
  private transactionBarrier: Promise<void> | undefined;

  readonly files: Files;

  constructor(readonly rootDirectory = fs.mkdtempSync(join(tmpdir(), 'latchbook-'))) {
    const nodeFiles = createNodeFiles(rootDirectory);
    this.files = {
      ...nodeFiles,
      writeFile: async (path, bytes) => {
        this.consumeWrite();
        await nodeFiles.writeFile(path, bytes);
      },
    };
  }

  readonly openDatabase: OpenDatabase = async (path) => {
    const database = openNodeDatabase(join(this.rootDirectory, path));
    this.openDatabases.add(database);
    return {
      ...database,
      close: () => {
        this.openDatabases.delete(database);
        return database.close();
      },
      runTransaction: async (statements) => {
        if (this.transactionBarrier) await this.transactionBarrier;
        this.consumeWrite();
        await database.runTransaction(statements);
      },
    };
  };

  /** Delays every transaction, as a slow disk does, until the returned function is called. */
  suspendTransactions(): () => void {
    let resumeTransactions = () => {};
    this.transactionBarrier = new Promise((resolve) => (resumeTransactions = resolve));
    return resumeTransactions;
  }

  /** Returns the path of every file, relative to `rootDirectory`. */
  listFilePaths(): string[] {
    const paths = fs.readdirSync(this.rootDirectory, { recursive: true, encoding: 'utf8' });
    return paths.filter((path) => fs.statSync(join(this.rootDirectory, path)).isFile());
  }

  /** Returns the content of every file, by relative path. */
  readAllFiles(): Map<string, Buffer> {
    return new Map(
      this.listFilePaths().map((path) => [path, fs.readFileSync(join(this.rootDirectory, path))]),
    );
  }

  findFilesContaining(content: string | Uint8Array): string[] {
    return [...this.readAllFiles()]
      .filter(([, bytes]) => bytes.includes(Buffer.from(content)))
      .map(([path]) => path);
  }

  /** Closes the connections first: left to the process exit, they exceed Jest's exit timeout. */
  async deleteAllFiles(): Promise<void> {
    for (const database of this.openDatabases) await database.close();
    fs.rmSync(this.rootDirectory, { recursive: true, force: true });
  }

  private consumeWrite(): void {
    if (this.remainingWriteCount <= 0) throw new Error('SQLITE_FULL: database or disk is full');
    this.remainingWriteCount -= 1;
  }
}
