import { useEffect, useMemo, useState } from 'react';

import {
  buildTitleIndex,
  listSearchableSummaries,
  type SearchableSummary,
  type TitleIndex,
} from '../../../src/search/titleIndex';
import { useAdapters } from '../../state/services';
import { useSessionSelector } from '../../state/sessionStore';

/**
 * Returns null until the index is built. The index is component state and nothing else refers to
 * it, so unmounting drops it: at a lock, and when title search is turned off.
 */
export function useTitleResults(query: string): SearchableSummary[] | null {
  const { clock } = useAdapters();
  const { lists, loadStatus } = useSessionSelector((state) => state.records);
  const [index, setIndex] = useState<TitleIndex | null>(null);
  const summariesById = useMemo(
    () => new Map(listSearchableSummaries(lists).map((summary) => [summary.id, summary])),
    [lists],
  );

  useEffect(() => {
    if (loadStatus === 'loading') return undefined;
    const controller = new AbortController();
    void buildTitleIndex([...summariesById.values()], clock, controller.signal).then(
      (builtIndex) => builtIndex && setIndex(builtIndex),
    );
    return () => controller.abort();
  }, [clock, loadStatus, summariesById]);

  // The previous index answers during a rebuild, so it can return the id of a deleted record.
  return useMemo(
    () => index?.findRecordIds(query).flatMap((id) => summariesById.get(id) ?? []) ?? null,
    [index, query, summariesById],
  );
}
