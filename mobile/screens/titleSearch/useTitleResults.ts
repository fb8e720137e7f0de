import { useCallback } from 'react';

import type { SliceOptions } from '../../../src/common/slices';
import {
  buildTitleIndex,
  listSearchableSummaries,
  type SearchableSummary,
} from '../../../src/search/titleIndex';
import { useSlicedResult } from '../../hooks/useSlicedResult';
import { useSession } from '../../state/services';
import { useSessionSelector } from '../../state/sessionStore';

/**
 * Returns null until `query` has results to show. The index is component state and nothing else
 * refers to it, so unmounting drops it: at a lock, and when title search is turned off.
 */
export function useTitleResults(query: string): SearchableSummary[] | null {
  const { records } = useSession();
  const lists = useSessionSelector((state) =>
    state.records.loadStatus === 'loading' ? null : state.records.lists,
  );
  const index = useSlicedResult(
    useCallback(
      async (options: SliceOptions) =>
        lists && buildTitleIndex(listSearchableSummaries(lists), options),
      [lists],
    ),
  );

  return useSlicedResult(
    useCallback(
      async (options: SliceOptions) => {
        if (!index || !lists || query.trim() === '') return null;
        // The previous index answers during a rebuild, so it can return the id of a deleted record.
        return (await index.findRecordIds(query, options))
          .map((recordId) => records.getSummary(recordId))
          .filter((summary): summary is SearchableSummary => summary?.deletedAt === null);
      },
      [index, lists, query, records],
    ),
  );
}
