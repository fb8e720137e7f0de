import type { Database, OpenDatabase } from '../ports/database';

/** `migrations[n]` holds the statements that take `user_version` from n to n + 1. */
export type Migrations = readonly (readonly string[])[];

/** Opens the database and applies its outstanding migrations in one transaction. */
export async function openMigratedDatabase(
  openDatabase: OpenDatabase,
  path: string,
  migrations: Migrations,
): Promise<Database> {
  const database = await openDatabase(path);
  try {
    const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > migrations.length) {
      throw new RangeError(
        `user_version must be at most ${migrations.length}, received ${version}`,
      );
    }
    if (version < migrations.length) {
      const statements = [
        ...migrations.slice(version).flat(),
        `PRAGMA user_version = ${migrations.length}`,
      ];
      await database.runTransaction(statements.map((sql) => ({ sql })));
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
