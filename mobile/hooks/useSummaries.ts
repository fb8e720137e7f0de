import type { RecordSnapshot } from '../../src/storage/recordStore';
import type { SummaryLists } from '../../src/storage/summaryIndex';
import { useSessionSelector } from '../state/sessionStore';

/** Returns one sorted list. Its identity changes only when a record in it changes. */
export function useSummaries<Name extends keyof SummaryLists>(listName: Name): SummaryLists[Name] {
  return useSessionSelector((state) => state.records.lists[listName]);
}

export function useLoadStatus(): RecordSnapshot['loadStatus'] {
  return useSessionSelector((state) => state.records.loadStatus);
}
