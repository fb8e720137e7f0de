import type { Session } from '../session/session';
import type { DraftStore } from '../storage/draftStore';
import { getSpaceDirectory } from '../storage/paths';
import { listInventory } from './manifest';

const RESTORE_DRAFT_KEY = 'restore';

/** Kept in a restored directory until its photos are verified. As a draft, it is never archived. */
interface RestoreMarker {
  fileIds: string[];
  hasBeenOpened: boolean;
}

export async function writeRestoreMarker(drafts: DraftStore, fileIds: string[]): Promise<void> {
  drafts.setDraft(RESTORE_DRAFT_KEY, { fileIds, hasBeenOpened: false } satisfies RestoreMarker);
  await drafts.flushDrafts();
  const writeStatus = drafts.writeStatus.getValue();
  if (writeStatus !== 'written')
    throw new Error(`The restore marker's writeStatus must be written, received ${writeStatus}`);
}

/** Deletes those of `directoryNames` that the open space owns and does not use. */
export async function deleteInactiveDirectories(
  session: Session,
  directoryNames: string[],
): Promise<void> {
  for (const name of session.getMetadata().inactiveDirectoryNames) {
    if (!directoryNames.includes(name)) continue;
    await session.device.adapters.files.deleteDirectory(getSpaceDirectory(name));
    await session.updateSpace(({ inactiveDirectoryNames }) => ({
      metadata: {
        inactiveDirectoryNames: inactiveDirectoryNames.filter((other) => other !== name),
      },
    }));
  }
}

/** A photo whose document has been deleted since the restore is not checked. */
async function verifyPhotos(session: Session, restoredFileIds: string[]): Promise<boolean> {
  const referencedFileIds = new Set(listInventory(await session.records.waitUntilLoaded()).fileIds);
  for (const fileId of restoredFileIds) {
    await session.device.adapters.clock.yieldToEventLoop();
    if (referencedFileIds.has(fileId) && !(await session.media.readFile(fileId))) return false;
  }
  return true;
}

/**
 * Runs once in each session. Photos are written without fsync, so the session that a restore opens
 * only reports it. A later one verifies the photos, then deletes the replaced directory, along with
 * the staging directory of any interrupted restore.
 */
export async function finalizeRestore(
  session: Session,
): Promise<{ status: 'restored' | 'damagedPhotos' | 'clean' }> {
  // Read before the first await: a restore that starts meanwhile adds its staging directory.
  const { inactiveDirectoryNames } = session.getMetadata();
  const marker = session.drafts.getDraft<RestoreMarker>(RESTORE_DRAFT_KEY);
  if (marker && !marker.hasBeenOpened) {
    session.drafts.setDraft(RESTORE_DRAFT_KEY, { ...marker, hasBeenOpened: true });
    return { status: 'restored' };
  }
  if (marker) {
    if (!(await verifyPhotos(session, marker.fileIds))) return { status: 'damagedPhotos' };
    await session.drafts.deleteDraft(RESTORE_DRAFT_KEY);
  }
  await deleteInactiveDirectories(session, inactiveDirectoryNames);
  return { status: 'clean' };
}
