import { z } from 'zod';

import type { Summary } from '../records/record';
import type { SummaryLists } from '../storage/summaryIndex';

/** In progress, one photo counts as this many records. */
const PHOTO_WEIGHT = 100;

const countSchema = z.int().nonnegative();

export const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  purchased: z.boolean(),
  /** By record type. Records in the recycle bin count under `deleted` instead. */
  recordCounts: z.record(z.string(), countSchema),
  photoCount: countSchema,
});

/** The first entry of an archive: what the user is shown before deciding to restore it. */
export type Manifest = z.infer<typeof manifestSchema>;
export type ContentCounts = Pick<Manifest, 'recordCounts' | 'photoCount'>;

/** The records and photos that an archive is written from. */
export interface Inventory {
  summaries: Summary[];
  fileIds: string[];
}

export function listInventory(lists: SummaryLists): Inventory {
  const summaries = Object.values<readonly Summary[]>(lists).flat();
  const fileIds = summaries.flatMap((summary) => ('fileIds' in summary ? summary.fileIds : []));
  return { summaries, fileIds: [...new Set(fileIds)] };
}

export function countInventory({ summaries, fileIds }: Inventory): ContentCounts {
  const recordCounts: ContentCounts['recordCounts'] = {};
  for (const { type, deletedAt } of summaries) {
    const listName = deletedAt === null ? type : 'deleted';
    recordCounts[listName] = (recordCounts[listName] ?? 0) + 1;
  }
  return { recordCounts, photoCount: fileIds.length };
}

/** Sums the counts of `listNames`, by default all of them. */
export function sumRecordCounts(
  { recordCounts }: ContentCounts,
  listNames: readonly string[] = Object.keys(recordCounts),
): number {
  return listNames.reduce((sum, listName) => sum + (recordCounts[listName] ?? 0), 0);
}

export function getCompletedFraction(
  totals: ContentCounts,
  recordCount: number,
  photoCount: number,
): number {
  const totalWeight = sumRecordCounts(totals) + totals.photoCount * PHOTO_WEIGHT;
  return (recordCount + photoCount * PHOTO_WEIGHT) / totalWeight;
}
