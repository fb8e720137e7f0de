import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { NoteSummary } from '../../../../src/notes/noteList';
import { LoadingState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { NoMatches } from './NoMatches';
import { NoteList } from './NoteList';
import { useNoteSearch } from './useNoteSearch';

export function SearchResults({ notes, query }: { notes: readonly NoteSummary[]; query: string }) {
  const { t } = useTranslation();
  const { status, matches, terms } = useNoteSearch(notes, query);
  useAnnouncement(status === 'done' ? t('notes.count', { count: matches.length }) : undefined);

  // Memoised, so that the list renders when the scan reports and not at each keystroke.
  const list = useMemo(
    () => (
      <NoteList
        notes={matches}
        highlightedTerms={terms}
        footer={status === 'searching' ? <LoadingState /> : null}
        emptyState={status === 'done' ? <NoMatches /> : null}
      />
    ),
    [status, matches, terms],
  );
  return status === 'failed' ? <ErrorNotice message={t('notes.searchFailed')} /> : list;
}
