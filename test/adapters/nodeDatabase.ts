import Libsql from 'libsql';

import { CONNECTION_PRAGMAS, type Database, type SqlValue } from '../../src/ports/database';

export function toLibsqlValues(parameters: SqlValue[]) {
  return parameters.map((value) =>
    typeof value === 'object' && value ? Buffer.from(value) : value,
  );
}

/** libsql returns a BLOB as an ArrayBuffer. */
export function fromLibsqlRow(row: object) {
  return Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      typeof value === 'object' && value ? new Uint8Array(value) : value,
    ]),
  );
}

export function openNodeDatabase(filePath: string): Database {
  const connection = new Libsql(filePath);
  connection.exec(CONNECTION_PRAGMAS);
  return {
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows = connection.prepare(sql).all(toLibsqlValues(parameters)) as object[];
      return rows.map(fromLibsqlRow) as Row[];
    },
    async runTransaction(statements) {
      connection.transaction(() => {
        for (const { sql, parameters = [] } of statements)
          connection.prepare(sql).run(toLibsqlValues(parameters));
      })();
    },
    async close() {
      connection.close();
    },
  };
}
