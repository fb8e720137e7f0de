import { openDatabaseAsync } from 'expo-sqlite';

import { CONNECTION_PRAGMAS, type Database } from '../../src/ports/database';
import { getRootDirectory } from './files';

export async function openPhoneDatabase(path: string): Promise<Database> {
  const connection = await openDatabaseAsync(
    path,
    { useNewConnection: true },
    getRootDirectory().uri,
  );
  await connection.execAsync(CONNECTION_PRAGMAS);
  return {
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    // `withTransactionAsync` absorbs concurrent queries; the port's callers issue none.
    runTransaction: (statements) =>
      connection.withTransactionAsync(async () => {
        for (const { sql, parameters = [] } of statements)
          await connection.runAsync(sql, parameters);
      }),
    close: () => connection.closeAsync(),
  };
}
