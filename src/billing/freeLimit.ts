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

export function isLimitedItem(summary: Summary | null | undefined): boolean {
  return summary?.deletedAt === null && LIMITED_TYPES.includes(summary.type);
}

/** `summariesByType` must hold every summary outside the recycle bin. */
export function countLimitedItems(summariesByType: Record<RecordType, readonly Summary[]>): number {
  return LIMITED_TYPES.reduce((itemCount, type) => itemCount + summariesByType[type].length, 0);
}
