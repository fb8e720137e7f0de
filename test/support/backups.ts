import { createBackup } from '../../src/backup/createBackup';
import { listInventory } from '../../src/backup/manifest';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { createRandomId } from '../../src/crypto/random';
import type { ReadableFile } from '../../src/ports/backupFiles';
import type { Session } from '../../src/session/session';
import type { SessionManager } from '../../src/session/sessionManager';
import { createMemoryFile } from '../fakes/fakeBackupFiles';
import { addRecords } from './records';
import { requireSession } from './testBook';
import type { TestDevice } from './testDevice';
import { buildDocument } from './vaultRecords';

export const BACKUP_PASSWORD = 'paper lantern orchard';

export interface TestBook {
  device: TestDevice;
  manager: SessionManager;
}

export function getOpenSession(manager: SessionManager): Session {
  return requireSession(manager.state.getValue());
}

/** Adds a document with `photo` on its front, and returns the photo's file id. */
export async function addPhotoDocument(session: Session, photo: Uint8Array): Promise<string> {
  const fileId = createRandomId(session.device.adapters.crypto);
  await session.media.writeFile(fileId, photo);
  await addRecords(session, [buildDocument({ photoFront: fileId })]);
  return fileId;
}

export async function createBackupBytes(session: Session): Promise<Uint8Array> {
  const { backupFiles } = session.device.adapters as TestDevice;
  const result = await createBackup(session, { backupFiles, password: BACKUP_PASSWORD });
  if (result.status !== 'created')
    throw new Error(`Expected status "created", received "${result.status}"`);
  return Uint8Array.from(await result.file.readRange(0, result.file.getByteCount()));
}

export async function createBackupFile(session: Session): Promise<ReadableFile> {
  return createMemoryFile(await createBackupBytes(session));
}

/** The options of a restore or a transfer that the user confirms. */
export function buildImportOptions({ device, manager }: TestBook) {
  return {
    sessionManager: manager,
    backupFiles: device.backupFiles,
    confirmImport: async () => true,
  };
}

export function restoreFile(book: TestBook, file: ReadableFile, overrides = {}) {
  return restoreBackup(getOpenSession(book.manager), {
    ...buildImportOptions(book),
    file,
    password: BACKUP_PASSWORD,
    ...overrides,
  });
}

/** Returns everything that an archive carries, as JSON values keyed by id. */
export async function readBookContent({ records, media, preferences }: Session) {
  const { summaries, fileIds } = listInventory(await records.waitUntilLoaded());
  const results = await records.readRecords(summaries.map(({ id }) => id));
  const photos: Record<string, string | null> = {};
  for (const fileId of fileIds) {
    const photo = await media.readFile(fileId);
    photos[fileId] = photo && Buffer.from(photo).toString('base64');
  }
  return {
    records: Object.fromEntries(
      results.flatMap((result) =>
        result.status === 'found' ? [[result.record.id, result.record] as const] : [],
      ),
    ),
    photos,
    preferences: preferences.values.getValue(),
  };
}
