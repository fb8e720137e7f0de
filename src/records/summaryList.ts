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

function findSortedIndex(list: readonly BaseSummary[], summary: BaseSummary): number {
  return findPartitionIndex(list, (item) => compareSummaries(item, summary) < 0);
}

/** Inserts `additions` into the sorted `list` in place. Only older items move, each of them once. */
export function insertSummaries<Item extends BaseSummary>(
  list: Item[],
  additions: readonly Item[],
): void {
  const insertions = [...additions]
    .sort((left, right) => compareSummaries(right, left))
    .map((summary) => ({ summary, index: findSortedIndex(list, summary) }));
  const [oldestInsertion] = insertions;
  if (oldestInsertion && insertions.length === 1) {
    // A save moves nearly the whole list, which `splice` does natively.
    list.splice(oldestInsertion.index, 0, oldestInsertion.summary);
    return;
  }

  let sourceIndex = list.length;
  for (const addition of additions) list.push(addition);
  let targetIndex = list.length;
  for (const { summary, index } of insertions) {
    while (sourceIndex > index) list[--targetIndex] = list[--sourceIndex] as Item;
    list[--targetIndex] = summary;
  }
}

/** Removes `removals` from the sorted `list` in place. Each of them must be in it. */
export function removeSummaries<Item extends BaseSummary>(
  list: Item[],
  removals: readonly Item[],
): void {
  for (const removal of removals) list.splice(findSortedIndex(list, removal), 1);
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
