import { createRandomId } from '../crypto/random';
import type { SpaceCipher } from '../crypto/spaceCipher';
import type { CoreAdapters } from '../ports/adapters';
import { DraftStore } from './draftStore';
import { MediaStore } from './mediaStore';
import { type Migrations, openMigratedDatabase } from './migrations';
import {
  getMediaDirectory,
  getSpaceDatabasePath,
  getSpaceDirectory,
  SPACE_DATABASE_NAME,
} from './paths';
import { PreferenceStore } from './preferenceStore';
import { RecordStore } from './recordStore';
import { RecordTable } from './recordTable';
import { SealedValueTable } from './sealedValueTable';
import { StorageQueue } from './storageQueue';

const MIGRATIONS: Migrations = [
  [
    'CREATE TABLE records (row_id INTEGER PRIMARY KEY AUTOINCREMENT, ciphertext BLOB NOT NULL)',
    'CREATE TABLE summary_pages (page_index INTEGER PRIMARY KEY, ciphertext BLOB NOT NULL)',
    'CREATE TABLE drafts (key_hash TEXT PRIMARY KEY, ciphertext BLOB NOT NULL)',
    'CREATE TABLE preferences (key_hash TEXT PRIMARY KEY, ciphertext BLOB NOT NULL)',
  ],
];

type StorageAdapters = Pick<CoreAdapters, 'clock' | 'crypto' | 'files' | 'openDatabase'>;

/** The stores of one space directory, which share one connection and one queue. */
export interface SpaceStorage {
  records: RecordStore;
  drafts: DraftStore;
  preferences: PreferenceStore;
  media: MediaStore;
  /** Rejects new work at once; resolves when accepted jobs and open drafts are written. */
  close(): Promise<void>;
}

function openSpaceDatabase({ openDatabase }: StorageAdapters, directoryName: string) {
  return openMigratedDatabase(openDatabase, getSpaceDatabasePath(directoryName), MIGRATIONS);
}

/** Runs `work`, and deletes the new directory `directoryName` if it rejects. */
export async function deleteDirectoryOnFailure(
  { files }: StorageAdapters,
  directoryName: string,
  work: () => Promise<void>,
): Promise<void> {
  try {
    await work();
  } catch (error) {
    await files.deleteDirectory(getSpaceDirectory(directoryName));
    throw error;
  }
}

/** Creates an empty space directory and returns its random name. */
export async function createSpaceDirectory(
  adapters: StorageAdapters,
  directoryName = createRandomId(adapters.crypto),
): Promise<string> {
  await deleteDirectoryOnFailure(adapters, directoryName, async () => {
    await adapters.files.createDirectory(getMediaDirectory(directoryName));
    const database = await openSpaceDatabase(adapters, directoryName);
    await database.close();
  });
  return directoryName;
}

export async function openSpaceStorage(
  adapters: StorageAdapters,
  cipher: SpaceCipher,
  directoryName: string,
  getItemLimit: () => number,
): Promise<SpaceStorage> {
  const { clock, crypto, files } = adapters;
  // Opening would create a missing database, and the user would see an empty book.
  const fileNames = await files.listDirectory(getSpaceDirectory(directoryName));
  if (!fileNames.includes(SPACE_DATABASE_NAME))
    throw new Error(`directoryName ${directoryName} has no ${SPACE_DATABASE_NAME}`);

  const database = await openSpaceDatabase(adapters, directoryName);
  try {
    const queue = new StorageQueue();
    const drafts = await DraftStore.open(
      new SealedValueTable(database, cipher, 'draft'),
      queue,
      clock,
    );
    const preferences = await PreferenceStore.open(
      new SealedValueTable(database, cipher, 'preference'),
      queue,
    );
    const table = new RecordTable(database, cipher);
    return {
      records: await RecordStore.open({
        table,
        drafts,
        queue,
        clock,
        random: crypto,
        getItemLimit,
      }),
      drafts,
      preferences,
      media: new MediaStore(files, getMediaDirectory(directoryName), cipher, queue),
      close() {
        void drafts.flushDrafts();
        return queue.close(() => database.close());
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** True when the directory holds a database with at least one record. */
export async function hasStoredRecords(
  adapters: StorageAdapters,
  directoryName: string,
): Promise<boolean> {
  const database = await openSpaceDatabase(adapters, directoryName);
  try {
    return (await database.queryRows('SELECT 1 FROM records LIMIT 1')).length > 0;
  } finally {
    await database.close();
  }
}
