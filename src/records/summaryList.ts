import { findPartitionIndex } from '../common/binarySearch';
import type { CalendarDay, CalendarMonth } from '../common/calendarDay';
import type { BaseSummary } from './baseRecord';

/** The order of every summary list: newest `date` first, then newest `createdAt`, then `id`. */
export function compareSummaries(left: BaseSummary, right: BaseSummary): number {
  if (left.date !== right.date) return left.date > right.date ? -1 : 1;
  if (left.createdAt !== right.createdAt) return left.createdAt > right.createdAt ? -1 : 1;
  if (left.id !== right.id) return left.id > right.id ? -1 : 1;
  return 0;
}

/** Returns a sorted copy of `list` with `additions`, in O(log n) comparisons per addition. */
export function insertSummaries<Item extends BaseSummary>(
  list: readonly Item[],
  additions: readonly Item[],
): Item[] {
  const mergedList = list.concat(additions);
  const oldestFirst = [...additions].sort((left, right) => compareSummaries(right, left));
  let endIndex = list.length;
  let offset = additions.length;
  for (const addition of oldestFirst) {
    const index = findPartitionIndex(list, (item) => compareSummaries(item, addition) < 0);
    mergedList.copyWithin(index + offset, index, endIndex);
    offset -= 1;
    mergedList[index + offset] = addition;
    endIndex = index;
  }
  return mergedList;
}

/** Returns a copy of the sorted `list` without `removals`, each of which must be in it. */
export function removeSummaries<Item extends BaseSummary>(
  list: readonly Item[],
  removals: readonly Item[],
): Item[] {
  const remainingItems = list.slice();
  for (const removal of removals) {
    remainingItems.splice(
      findPartitionIndex(remainingItems, (item) => compareSummaries(item, removal) < 0),
      1,
    );
  }
  return remainingItems;
}

/** Returns the summaries of a sorted list from `firstDay` through `lastDay`, by binary search. */
export function sliceByDateRange<Item extends BaseSummary>(
  list: readonly Item[],
  firstDay: CalendarDay,
  lastDay: CalendarDay,
): Item[] {
  return list.slice(
    findPartitionIndex(list, (item) => item.date > lastDay),
    findPartitionIndex(list, (item) => item.date >= firstDay),
  );
}

export function sliceByMonth<Item extends BaseSummary>(
  list: readonly Item[],
  month: CalendarMonth,
): Item[] {
  return sliceByDateRange(list, `${month}-01`, `${month}-31`);
}
