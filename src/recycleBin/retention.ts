import { millisecondsInDay } from 'date-fns/constants';

import type { Summary } from '../records/record';
import type { RecordStore } from '../storage/recordStore';
import { deletePermanently } from './recycleBin';

export const RETENTION_DAYS = 30;

/**
 * The purge runs at every unlock, so a deletion this far from the present, in either direction,
 * suggests a clock that is or was wrong, such as by a year or after a reset to 1970.
 */
const MAX_PLAUSIBLE_AGE_DAYS = 180;

export function getDeletionTimeMs({ id, deletedAt }: Summary): number {
  if (deletedAt === null) throw new TypeError(`deletedAt of record ${id} must not be null`);
  return Date.parse(deletedAt);
}

function getAgeDays(summary: Summary, timeMs: number): number {
  return (timeMs - getDeletionTimeMs(summary)) / millisecondsInDay;
}

/** Rounds up, so 0 means that the retention period has ended. */
export function countRemainingDays(summary: Summary, timeMs: number): number {
  const ageDays = Math.max(0, getAgeDays(summary, timeMs));
  return Math.max(0, Math.ceil(RETENTION_DAYS - ageDays));
}

/** Returns a copy with the latest deletion first. */
export function sortByDeletionTime(deletedSummaries: readonly Summary[]): Summary[] {
  return [...deletedSummaries].sort(
    (left, right) => getDeletionTimeMs(right) - getDeletionTimeMs(left),
  );
}

async function restartRetention(records: RecordStore, recordIds: string[]): Promise<void> {
  await records.runTransaction(async (transaction) => {
    for (const recordId of recordIds) {
      const result = await transaction.readRecord(recordId);
      if (result.status === 'found' && result.record.deletedAt !== null)
        transaction.putRecord({ ...result.record, deletedAt: transaction.timestamp });
    }
    return { status: 'saved' };
  });
}

/** Removes expired records. One whose age is implausible gets a new retention period instead. */
export async function purgeRecycleBin(records: RecordStore, timeMs: number): Promise<void> {
  const { deleted } = await records.waitUntilLoaded();
  const implausibleIds: string[] = [];
  const expiredIds: string[] = [];
  for (const summary of deleted) {
    if (Math.abs(getAgeDays(summary, timeMs)) > MAX_PLAUSIBLE_AGE_DAYS)
      implausibleIds.push(summary.id);
    else if (countRemainingDays(summary, timeMs) === 0) expiredIds.push(summary.id);
  }
  await restartRetention(records, implausibleIds);
  await deletePermanently(records, expiredIds);
}
