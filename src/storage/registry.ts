import { JobQueue } from '../common/jobQueue';
import { createObservable, type MutableObservable, type Observable } from '../common/observable';
import type { KdfParameters } from '../ports/crypto';
import type { Database, OpenDatabase, SqlStatement } from '../ports/database';
import type { Shortcut } from '../shortcuts/shortcutLink';
import { type Migrations, openMigratedDatabase } from './migrations';
import { REGISTRY_PATH } from './paths';

const MIGRATIONS: Migrations = [
  [
    `CREATE TABLE salts (kind TEXT PRIMARY KEY, salt BLOB NOT NULL, memory_kib INTEGER NOT NULL,
      pass_count INTEGER NOT NULL, parallelism INTEGER NOT NULL)`,
    `CREATE TABLE spaces (row_id INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE,
      directory_name TEXT NOT NULL, wrapped_key BLOB NOT NULL,
      wrapped_key_by_recovery BLOB NOT NULL, sealed_metadata BLOB NOT NULL)`,
    'CREATE TABLE settings (name TEXT PRIMARY KEY, json TEXT NOT NULL)',
  ],
];

export type SpaceKind = 'primary' | 'decoy';

export interface SaltRow extends KdfParameters {
  kind: SpaceKind;
  salt: Uint8Array;
}

export interface SpaceRow {
  id: string;
  directoryName: string;
  wrappedKey: Uint8Array;
  /** Indistinguishable random bytes until a recovery code is confirmed. */
  wrappedKeyByRecovery: Uint8Array;
  sealedMetadata: Uint8Array;
}

export interface DeviceSettings {
  failedAttempts: number;
  lockUntilMs: number | null;
  purchased: boolean;
  /** True from the start of a purchase until the store has accepted its acknowledgement. */
  hasUnfinishedPurchase: boolean;
  /** The data key of the space that last enabled biometrics, as a hexadecimal envelope. */
  wrappedKeyByBiometrics: string | null;
  /** The Base64 capture key and the default currency of the space that last paired the watch. */
  watchPairing: { publicKey: string; currency: string } | null;
  widgetShortcuts: Shortcut[];
  /** The shortcut of the iOS lock-screen control and the Android quick-settings tile. */
  controlShortcut: Shortcut;
}

const DEFAULT_SETTINGS: DeviceSettings = {
  failedAttempts: 0,
  lockUntilMs: null,
  purchased: false,
  hasUnfinishedPurchase: false,
  wrappedKeyByBiometrics: null,
  watchPairing: null,
  widgetShortcuts: ['note', 'transaction'],
  controlShortcut: 'note',
};

export interface RegistryContent {
  salts: SaltRow[];
  /** Oldest first. */
  spaces: SpaceRow[];
  settings: DeviceSettings;
}

export interface RegistryChange {
  salts?: SaltRow[];
  /** Rows to insert, or to update by `id`. */
  spaces?: SpaceRow[];
  deletedSpaceIds?: string[];
  settings?: Partial<DeviceSettings>;
}

/** The device's one unlock database: salts, each space's wrapped keys, and device settings. */
export class Registry {
  private readonly queue = new JobQueue();
  readonly content: Observable<RegistryContent>;

  private constructor(
    private readonly database: Database,
    private readonly currentContent: MutableObservable<RegistryContent>,
  ) {
    this.content = currentContent;
  }

  static async open(openDatabase: OpenDatabase): Promise<Registry> {
    const database = await openMigratedDatabase(openDatabase, REGISTRY_PATH, MIGRATIONS);
    return new Registry(database, createObservable(await readContent(database)));
  }

  /** Commits, in one transaction, the change that `getChange` computes from the current content. */
  applyChange(getChange: (content: RegistryContent) => RegistryChange): Promise<void> {
    return this.queue.enqueueJob(async () => {
      const content = this.content.getValue();
      const change = getChange(content);
      await this.database.runTransaction(buildStatements(change));
      // The content is not read back: a failed read would report a committed change as failed.
      this.currentContent.setValue(mergeChange(content, change));
    });
  }

  close(): Promise<void> {
    return this.queue.enqueueJob(() => this.database.close());
  }
}

export function getSpaceRow(content: RegistryContent, spaceId: string): SpaceRow {
  const row = content.spaces.find((space) => space.id === spaceId);
  if (!row) throw new Error(`The registry has no row for spaceId ${spaceId}`);
  return row;
}

async function readContent(database: Database): Promise<RegistryContent> {
  const salts = await database.queryRows<SaltRow>(
    'SELECT kind, salt, memory_kib AS memoryKiB, pass_count AS passCount, parallelism FROM salts',
  );
  const spaces = await database.queryRows<SpaceRow>(
    `SELECT id, directory_name AS directoryName, wrapped_key AS wrappedKey,
      wrapped_key_by_recovery AS wrappedKeyByRecovery, sealed_metadata AS sealedMetadata
    FROM spaces ORDER BY row_id`,
  );
  // A malformed setting takes its default: it holds no user content, so it must not block an unlock.
  const settingRows = await database.queryRows<{ name: string; json: string }>(
    'SELECT name, json FROM settings WHERE json_valid(json)',
  );
  const storedSettings = Object.fromEntries<unknown>(
    settingRows.map((row) => [row.name, JSON.parse(row.json)]),
  );
  return { salts, spaces, settings: { ...DEFAULT_SETTINGS, ...storedSettings } };
}

function mergeChange(content: RegistryContent, change: RegistryChange): RegistryContent {
  const { salts = [], spaces = [], deletedSpaceIds = [], settings } = change;
  const rowsById = new Map([...content.spaces, ...spaces].map((row) => [row.id, row]));
  return {
    salts: [...content.salts, ...salts],
    spaces: [...rowsById.values()].filter(({ id }) => !deletedSpaceIds.includes(id)),
    settings: { ...content.settings, ...settings },
  };
}

function buildStatements(change: RegistryChange): SqlStatement[] {
  const { salts = [], spaces = [], deletedSpaceIds = [], settings = {} } = change;
  return [
    ...salts.map((row) => ({
      sql: 'INSERT INTO salts VALUES (?, ?, ?, ?, ?)',
      parameters: [row.kind, row.salt, row.memoryKiB, row.passCount, row.parallelism],
    })),
    ...spaces.map((row) => ({
      sql: `INSERT INTO spaces VALUES (NULL, ?, ?, ?, ?, ?) ON CONFLICT (id) DO UPDATE SET
        directory_name = excluded.directory_name, wrapped_key = excluded.wrapped_key,
        wrapped_key_by_recovery = excluded.wrapped_key_by_recovery,
        sealed_metadata = excluded.sealed_metadata`,
      parameters: [
        row.id,
        row.directoryName,
        row.wrappedKey,
        row.wrappedKeyByRecovery,
        row.sealedMetadata,
      ],
    })),
    ...deletedSpaceIds.map((id) => ({ sql: 'DELETE FROM spaces WHERE id = ?', parameters: [id] })),
    ...Object.entries(settings).map(([name, value]) => ({
      sql: 'INSERT OR REPLACE INTO settings VALUES (?, ?)',
      parameters: [name, JSON.stringify(value)],
    })),
  ];
}
