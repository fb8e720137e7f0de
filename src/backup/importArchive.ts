import { createRandomId } from '../crypto/random';
import type { BackupFiles } from '../ports/backupFiles';
import type { Session } from '../session/session';
import type { SessionManager } from '../session/sessionManager';
import type { PreferenceValues } from '../storage/preferenceStore';
import { getSpaceRow } from '../storage/registry';
import { createSpaceDirectory, openSpaceStorage } from '../storage/spaceStorage';
import type { ArchiveReader } from './archiveReader';
import { deleteInactiveDirectories, writeRestoreMarker } from './inactiveDirectories';
import { type Manifest, sumRecordCounts } from './manifest';
import type { Cancelled, Task, TaskOptions } from './task';

/** A stored record is padded, and has a summary. */
const RECORD_OVERHEAD_BYTES = 2 * 1024;
const STORAGE_MARGIN_BYTES = 16 * 1024 * 1024;

export interface ImportOptions extends TaskOptions {
  sessionManager: SessionManager;
  backupFiles: Pick<BackupFiles, 'getFreeByteCount'>;
  /** Asks the user whether the archive may replace the open space. */
  confirmImport: (manifest: Manifest) => Promise<boolean>;
}

type ImportRefusal = Cancelled | { status: 'insufficientStorage'; missingByteCount: number };
export type ImportResult = { status: 'imported' } | ImportRefusal;

/** Checks the free storage, then asks the user. Returns null when the import may proceed. */
export async function findImportRefusal(
  task: Task,
  manifest: Manifest,
  archiveByteCount: number,
  { backupFiles, confirmImport }: ImportOptions,
): Promise<ImportRefusal | null> {
  const requiredByteCount =
    archiveByteCount + sumRecordCounts(manifest) * RECORD_OVERHEAD_BYTES + STORAGE_MARGIN_BYTES;
  const missingByteCount = requiredByteCount - (await backupFiles.getFreeByteCount());
  if (missingByteCount > 0) return { status: 'insufficientStorage', missingByteCount };
  return (await task.raceCancellation(confirmImport(manifest))) ? null : { status: 'cancelled' };
}

async function fillDirectory(
  task: Task,
  directoryName: string,
  archive: ArchiveReader,
  preferenceOverrides: PreferenceValues,
): Promise<void> {
  const { device, cipher } = task.session;
  const reportProgress = task.startStage('importing');
  const staging = await openSpaceStorage(device.adapters, cipher, directoryName, () => Infinity);
  try {
    await archive.readBody({
      onPreferences: (values) =>
        staging.preferences.setValues({ ...values, ...preferenceOverrides }),
      onRecords: (records) =>
        staging.records.runTransaction((transaction) => {
          for (const record of records) transaction.putRecord(record);
          return { status: 'saved' };
        }),
      onPhoto: (fileId, bytes) => staging.media.writeFile(fileId, bytes),
      onProgress: reportProgress,
    });
    await writeRestoreMarker(staging.drafts, await staging.media.listFileIds());
  } finally {
    await staging.close();
  }
  await reportProgress(1);
}

function switchDirectory(session: Session, directoryName: string, manifest: Manifest) {
  return session.updateSpace(({ inactiveDirectoryNames }, content) => ({
    columns: { directoryName },
    metadata: {
      inactiveDirectoryNames: [
        ...inactiveDirectoryNames.filter((name) => name !== directoryName),
        getSpaceRow(content, session.cipher.spaceId).directoryName,
      ],
    },
    settings: { purchased: content.settings.purchased || manifest.purchased },
  }));
}

/**
 * Seals the archive under the open space's key in a new directory, then switches the space to it in
 * one registry transaction. The current directory is never written. Follow it with `reopenSpace`.
 */
export async function importArchive(
  task: Task,
  archive: ArchiveReader,
  preferenceOverrides: PreferenceValues = {},
): Promise<void> {
  const { session } = task;
  // Registered before it exists, so that no interruption leaves a directory without an owner.
  const directoryName = createRandomId(session.device.adapters.crypto);
  await session.updateSpace(({ inactiveDirectoryNames }) => ({
    metadata: { inactiveDirectoryNames: [...inactiveDirectoryNames, directoryName] },
  }));
  try {
    await createSpaceDirectory(session.device.adapters, directoryName);
    await fillDirectory(task, directoryName, archive, preferenceOverrides);
  } catch (error) {
    // After a lock this fails too, and `finalizeRestore` deletes the directory at the next unlock.
    await Promise.allSettled([deleteInactiveDirectories(session, [directoryName])]);
    throw error;
  }
  // A switch that rejects may still have committed, so its directory is not deleted here.
  await switchDirectory(session, directoryName, archive.manifest);
}

/** Opens the imported directory, unless the app has locked meanwhile: that lock must hold. */
export async function reopenSpace(sessionManager: SessionManager, session: Session): Promise<void> {
  if (!session.lockSignal.aborted) await sessionManager.reopenSession(session);
}
