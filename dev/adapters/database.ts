import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { CONNECTION_PRAGMAS, type Database, type SqlValue } from '../../src/ports/database';
import { browserFiles } from './files';

/** SQLite in memory, written whole to `browserFiles` by each transaction. */
export async function openBrowserDatabase(path: string): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const readStoredDatabase = async () => new sqlJs.Database(await browserFiles.readFile(path));
  let connection = await readStoredDatabase();
  return {
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows: Row[] = [];
      connection.each(
        sql,
        parameters,
        (row) => rows.push(row as Row),
        () => {},
      );
      return rows;
    },
    async runTransaction(statements) {
      try {
        connection.exec(CONNECTION_PRAGMAS);
        for (const { sql, parameters } of statements) connection.run(sql, parameters);
        await browserFiles.writeFile(path, connection.export());
      } catch (error) {
        connection.close();
        connection = await readStoredDatabase();
        throw error;
      }
    },
    close: async () => connection.close(),
  };
}
