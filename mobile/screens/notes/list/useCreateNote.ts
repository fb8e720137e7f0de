import type { CalendarDay } from '../../../../src/common/calendarDay';
import { EMPTY_FILTER } from '../../../../src/notes/noteList';
import { useDetailNavigation } from '../../../hooks/useDetailNavigation';
import { PLAIN_LIST, useListView, useNoteFilter } from './listState';

/** Starts a note in the filtered folder, and clears whatever would hide it once it is saved. */
export function useCreateNote(): (eventDate: CalendarDay | null) => void {
  const { openDetail } = useDetailNavigation();
  const [{ folderId }, setFilter] = useNoteFilter();
  const [, setView] = useListView();
  return (eventDate) => {
    setFilter({ ...EMPTY_FILTER, folderId });
    if (eventDate === null) setView(PLAIN_LIST);
    openDetail('NoteEditor', { eventDate, folderId });
  };
}
