import type { RecordType, Summary } from '../records/record';

export const FREE_ITEM_LIMIT = 3;

const LIMITED_TYPES: readonly RecordType[] = [
  'password',
  'card',
  'document',
  'other',
  'cycleDay',
  'intimacy',
  'transaction',
];

/** Every summary of a space that is outside the recycle bin. */
type SummariesByType = Record<RecordType, readonly Summary[]>;

export function isLimitedItem(summary: Summary | null | undefined): boolean {
  return summary?.deletedAt === null && LIMITED_TYPES.includes(summary.type);
}

export function countLimitedItems(summariesByType: SummariesByType): number {
  return LIMITED_TYPES.reduce((itemCount, type) => itemCount + summariesByType[type].length, 0);
}

/** Returns 0 for a space over the limit, as a restored backup can be. */
export function countRemainingFreeItems(summariesByType: SummariesByType): number {
  return Math.max(0, FREE_ITEM_LIMIT - countLimitedItems(summariesByType));
}
