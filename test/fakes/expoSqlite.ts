import { fileURLToPath } from 'node:url';

import Libsql from 'libsql';

import { fromLibsqlRow, toLibsqlValues } from '../adapters/nodeDatabase';

/** The part of expo-sqlite that the database adapter uses, on libsql. */
export async function openDatabaseAsync(name, _options, directoryUri) {
  const connection = new Libsql(fileURLToPath(`${directoryUri}/${name}`));
  return {
    execAsync: async (sql) => connection.exec(sql),
    runAsync: async (sql, parameters) => connection.prepare(sql).run(toLibsqlValues(parameters)),
    getAllAsync: async (sql, parameters) =>
      connection.prepare(sql).all(toLibsqlValues(parameters)).map(fromLibsqlRow),
    closeAsync: async () => connection.close(),
    async withTransactionAsync(task) {
      connection.exec('BEGIN');
      try {
        await task();
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
