import { useEffect, useMemo, useState } from 'react';

import { parseSearchTerms } from '../../../../src/common/text';
import type { NoteSummary } from '../../../../src/notes/noteList';
import { searchNotes } from '../../../../src/notes/noteSearch';
import { useToday } from '../../../hooks/useToday';
import { useAdapters, useSession } from '../../../state/services';

interface SearchState {
  status: 'searching' | 'done' | 'failed';
  matches: NoteSummary[];
  terms: string[];
}

/** A new query aborts the running scan, whose matches stay until the new scan's first slice. */
export function useNoteSearch(notes: readonly NoteSummary[], query: string): SearchState {
  const { clock } = useAdapters();
  const { records } = useSession();
  const today = useToday();
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const [state, setState] = useState<SearchState>({ status: 'searching', matches: [], terms });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function reportState(status: SearchState['status'], matches: NoteSummary[]) {
      if (!signal.aborted) setState({ status, matches, terms });
    }
    const onProgress = (matches: NoteSummary[]) => reportState('searching', matches);
    searchNotes({ records, clock, notes, terms, today, signal, onProgress }).then(
      (matches) => reportState('done', matches),
      () => reportState('failed', []),
    );
    return () => controller.abort();
  }, [records, clock, notes, terms, today]);

  return state;
}
