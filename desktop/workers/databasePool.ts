import initSqlite, { type Database as Connection, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';

import { CONNECTION_PRAGMAS, type Database, type SqlValue } from '../../src/ports/database';

/** A database and its rollback journal. */
const FILES_PER_DATABASE = 2;

/**
 * SQLite on its `opfs-sahpool` VFS, which writes changed pages in place. The VFS keeps its files
 * under random names and maps paths to them itself, so OPFS listings do not show them.
 */
export class DatabasePool {
  private readonly connections = new Set<Connection>();

  private constructor(private readonly vfs: SAHPoolUtil) {}

  static async open(directory: string): Promise<DatabasePool> {
    const sqlite = await initSqlite();
    // Without `preserveOnInitFailure`, a failure to open the pool deletes every database in it.
    return new DatabasePool(
      await sqlite.installOpfsSAHPoolVfs({ directory, preserveOnInitFailure: true }),
    );
  }

  async openDatabase(path: string): Promise<Database> {
    await this.vfs.reserveMinimumCapacity((this.vfs.getFileCount() + 1) * FILES_PER_DATABASE);
    const connection = new this.vfs.OpfsSAHPoolDb(`/${path}`);
    this.connections.add(connection);
    connection.exec(CONNECTION_PRAGMAS);
    return {
      queryRows: async <Row>(sql: string, parameters?: SqlValue[]) =>
        connection.exec({
          sql,
          bind: parameters,
          rowMode: 'object',
          returnValue: 'resultRows',
        }) as Row[],
      runTransaction: async (statements) =>
        connection.transaction(() => {
          for (const { sql, parameters } of statements) connection.exec({ sql, bind: parameters });
        }),
      close: async () => this.closeConnection(connection),
    };
  }

  /** Returns the names of the databases and journals directly in `directory`. */
  listDirectory(directory: string): string[] {
    const prefix = getPathPrefix(directory);
    return this.listPathsWithPrefix(prefix)
      .map((path) => path.slice(prefix.length))
      .filter((relativePath) => !relativePath.includes('/'));
  }

  deleteDirectory(directory: string): void {
    const prefix = getPathPrefix(directory);
    // The VFS reuses a deleted file, so a connection left open would write into another database.
    for (const connection of this.connections)
      if (connection.filename.startsWith(prefix)) this.closeConnection(connection);
    for (const path of this.listPathsWithPrefix(prefix)) this.vfs.unlink(path);
  }

  private listPathsWithPrefix(prefix: string): string[] {
    return this.vfs.getFileNames().filter((path) => path.startsWith(prefix));
  }

  private closeConnection(connection: Connection): void {
    this.connections.delete(connection);
    connection.close();
  }
}

function getPathPrefix(directory: string): string {
  return directory === '' ? '/' : `/${directory}/`;
}
