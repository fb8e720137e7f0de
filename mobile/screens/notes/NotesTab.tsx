import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Feather from 'lucide-react-native/icons/feather';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonthOfDay } from '../../../src/common/calendarDay';
import { filterNotes, type NoteFilter } from '../../../src/notes/noteList';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { IconButton } from '../../components/IconButton';
import { TabScreen, TabScrollView } from '../../components/scaffold/TabScreen';
import { useLoadStatus, useSummaries } from '../../hooks/useSummaries';
import { useToday } from '../../hooks/useToday';
import { BackupReminder } from '../backup/BackupReminder';
import { TitleSearchLink } from '../titleSearch/TitleSearchLink';
import { CalendarNoteList } from './list/CalendarNoteList';
import { FilterBar } from './list/FilterBar';
import { PLAIN_LIST, useListView, useNoteFilter } from './list/listState';
import { NoMatches } from './list/NoMatches';
import { NoteList } from './list/NoteList';
import { SearchResults } from './list/SearchResults';
import { useCreateNote } from './list/useCreateNote';

function ViewButtons() {
  const { t } = useTranslation();
  const today = useToday();
  const [view, setView] = useListView();
  const isCalendar = view.mode === 'calendar';
  const currentMonthView = {
    mode: 'calendar',
    month: getMonthOfDay(today),
    selectedDay: null,
  } as const;
  return (
    <>
      {view.mode !== 'search' && (
        <IconButton
          icon={Search}
          variant="outlined"
          label={t('common.search')}
          shortcut="search"
          onPress={() => setView({ mode: 'search', query: '' })}
        />
      )}
      <IconButton
        icon={isCalendar ? List : CalendarDays}
        variant="outlined"
        label={t(isCalendar ? 'notes.showList' : 'notes.showCalendar')}
        onPress={() => setView(isCalendar ? PLAIN_LIST : currentMonthView)}
      />
    </>
  );
}

function FilteredNotes({ filter }: { filter: NoteFilter }) {
  const allNotes = useSummaries('note');
  const [view] = useListView();
  const notes = useMemo(() => filterNotes(allNotes, filter), [allNotes, filter]);
  if (view.mode === 'calendar') return <CalendarNoteList notes={notes} view={view} />;
  if (view.mode === 'search' && view.query.trim() !== '')
    return <SearchResults notes={notes} query={view.query} />;
  return (
    <NoteList
      notes={notes}
      header={view.mode === 'list' ? <BackupReminder /> : undefined}
      emptyState={<NoMatches />}
    />
  );
}

export function NotesTab() {
  const { t } = useTranslation();
  const hasNotes = useSummaries('note').length > 0;
  const isLoading = useLoadStatus() === 'loading';
  const [view, setView] = useListView();
  const [filter] = useNoteFilter();
  const createNote = useCreateNote();
  const createAction = {
    label: t('notes.new'),
    onPress: () => createNote(view.mode === 'calendar' ? view.selectedDay : null),
  };

  if (!hasNotes)
    return (
      <TabScreen title={t('tabs.notes')} createAction={createAction}>
        <TabScrollView>
          {isLoading ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon={Feather}
              title={t('notes.emptyTitle')}
              message={t('notes.emptyMessage')}
              action={{ ...createAction, icon: Plus }}
            />
          )}
        </TabScrollView>
      </TabScreen>
    );

  return (
    <TabScreen title={t('tabs.notes')} createAction={createAction} actions={<ViewButtons />}>
      {view.mode === 'search' && (
        <>
          <SearchField
            label={t('common.search')}
            query={view.query}
            onChange={(query) => setView(query === null ? PLAIN_LIST : { mode: 'search', query })}
          />
          <TitleSearchLink query={view.query} />
        </>
      )}
      <FilterBar />
      {/* The key returns the list to its top when the filter changes. */}
      <FilteredNotes key={JSON.stringify(filter)} filter={filter} />
    </TabScreen>
  );
}
