import { useMemo } from 'react';

import type { CalendarDay, CalendarMonth } from '../../../../src/common/calendarDay';
import { EMPTY_FILTER, type NoteFilter } from '../../../../src/notes/noteList';
import { useLoadStatus } from '../../../hooks/useSummaries';
import { createViewStateHook } from '../../../hooks/viewState';
import { useFolder } from '../folders/useFolder';

export interface CalendarView {
  month: CalendarMonth;
  selectedDay: CalendarDay | null;
}

/** The search and the calendar each replace the plain list, so only one is open at a time. */
type ListView =
  { mode: 'list' } | { mode: 'search'; query: string } | ({ mode: 'calendar' } & CalendarView);

export const PLAIN_LIST: ListView = { mode: 'list' };

export const useListView = createViewStateHook<ListView>('notes.view', PLAIN_LIST);

const useStoredFilter = createViewStateHook('notes.filter', EMPTY_FILTER);

/** The filter of the Notes tab. A folder that was deleted no longer filters. */
export function useNoteFilter(): [NoteFilter, (filter: NoteFilter) => void] {
  const [storedFilter, setFilter] = useStoredFilter();
  const folder = useFolder(storedFilter.folderId);
  const isLoaded = useLoadStatus() === 'loaded';
  const folderId = isLoaded && !folder ? null : storedFilter.folderId;
  return [useMemo(() => ({ ...storedFilter, folderId }), [storedFilter, folderId]), setFilter];
}
