import type { RecordType, SummaryOf } from '../records/record';
import { compareSummaries } from '../records/summaryList';
import type { SummaryLists } from '../storage/summaryIndex';

const TIMELINE_TYPES = ['note', 'cycleDay', 'intimacy', 'transaction'] as const;
type TimelineType = (typeof TIMELINE_TYPES)[number];

export type TimelineItem = SummaryOf<TimelineType>;

export const TIMELINE_PAGE_SIZE = 100;

export function isTimelineType(type: RecordType): boolean {
  return TIMELINE_TYPES.some((timelineType) => timelineType === type);
}

/**
 * Returns the newest `maxCount` diary entries and log entries. Each list is sorted, so only its
 * first `maxCount` items are read, and the cost does not depend on the size of the book.
 */
export function listTimelineItems(
  lists: Pick<SummaryLists, TimelineType>,
  maxCount: number,
): TimelineItem[] {
  return TIMELINE_TYPES.flatMap<TimelineItem>((type) => lists[type].slice(0, maxCount))
    .sort(compareSummaries)
    .slice(0, maxCount);
}
