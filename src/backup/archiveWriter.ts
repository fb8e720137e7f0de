import { SessionLockedError } from '../crypto/spaceCipher';
import type { ByteSink } from '../ports/byteStream';
import type { Summary } from '../records/record';
import type { Session } from '../session/session';
import type { MediaStore } from '../storage/mediaStore';
import { RECORD_BATCH_SIZE, writeEntry, writeJsonEntry } from './archiveEntry';
import {
  countInventory,
  getCompletedFraction,
  type Inventory,
  listInventory,
  type Manifest,
} from './manifest';
import type { ReportProgress } from './task';

/** What an archive will hold, and how much was left out as unreadable. */
export interface ArchivePlan extends Inventory {
  skippedCount: number;
}

function compareByCreation(left: Summary, right: Summary): number {
  return Number(left.createdAt > right.createdAt) - Number(left.createdAt < right.createdAt);
}

/** Lists records oldest first, so that a restored space still loads its newest pages first. */
export async function planArchive({ records }: Session): Promise<ArchivePlan> {
  const { summaries, fileIds } = listInventory(await records.waitUntilLoaded());
  return {
    summaries: summaries.sort(compareByCreation),
    fileIds,
    skippedCount: records.snapshot.getValue().damagedRecordCount,
  };
}

export function buildManifest({ device }: Session, plan: ArchivePlan): Manifest {
  return {
    createdAt: new Date(device.adapters.clock.getTimeMs()).toISOString(),
    purchased: device.registry.content.getValue().settings.purchased,
    ...countInventory(plan),
  };
}

export function countPlanEntries({ summaries, fileIds }: ArchivePlan): number {
  return summaries.length + fileIds.length;
}

/** One file that the disk cannot read must not prevent a backup of everything else. */
async function readPhoto(media: MediaStore, fileId: string): Promise<Uint8Array | null> {
  try {
    return await media.readFile(fileId);
  } catch (error) {
    if (error instanceof SessionLockedError) throw error;
    return null;
  }
}

/**
 * Writes every entry after the manifest, and returns `plan` without what could not be read. If that
 * has fewer entries, the output does not match its manifest and must be written again from it.
 */
export async function writeArchiveBody(
  { records, media, preferences }: Session,
  plan: ArchivePlan,
  sink: ByteSink,
  reportProgress: ReportProgress,
): Promise<ArchivePlan> {
  const totals = countInventory(plan);
  const knownDamagedCount = records.snapshot.getValue().damagedRecordCount;
  await writeJsonEntry(sink, preferences.values.getValue());

  const writtenRecordIds = new Set<string>();
  for (let offset = 0; offset < plan.summaries.length; offset += RECORD_BATCH_SIZE) {
    const recordIds = plan.summaries.slice(offset, offset + RECORD_BATCH_SIZE).map(({ id }) => id);
    for (const result of await records.readRecords(recordIds)) {
      if (result.status !== 'found') continue;
      await writeJsonEntry(sink, result.record);
      writtenRecordIds.add(result.record.id);
    }
    await reportProgress(getCompletedFraction(totals, writtenRecordIds.size, 0));
  }

  const fileIds: string[] = [];
  for (const fileId of plan.fileIds) {
    const photo = await readPhoto(media, fileId);
    if (!photo) continue;
    await writeJsonEntry(sink, fileId);
    await writeEntry(sink, photo);
    fileIds.push(fileId);
    await reportProgress(getCompletedFraction(totals, writtenRecordIds.size, fileIds.length));
  }

  const newDamagedCount = records.snapshot.getValue().damagedRecordCount - knownDamagedCount;
  return {
    summaries: plan.summaries.filter(({ id }) => writtenRecordIds.has(id)),
    fileIds,
    skippedCount: plan.skippedCount + newDamagedCount + plan.fileIds.length - fileIds.length,
  };
}
