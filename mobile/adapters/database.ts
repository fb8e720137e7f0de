import { openDatabaseAsync } from 'expo-sqlite';

import { CONNECTION_PRAGMAS, type Database } from '../../src/ports/database';
import { getRootDirectory } from './files';

/** On iOS, a plain `fsync` leaves a commit in the drive's cache. Android ignores this pragma. */
const FULL_SYNC_PRAGMA = 'PRAGMA fullfsync = ON;';

export async function openPhoneDatabase(path: string): Promise<Database> {
  const connection = await openDatabaseAsync(
    path,
    { useNewConnection: true },
    getRootDirectory().uri,
  );
  await connection.execAsync(CONNECTION_PRAGMAS + FULL_SYNC_PRAGMA);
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
