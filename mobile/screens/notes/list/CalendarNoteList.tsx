import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CalendarDay } from '../../../../src/common/calendarDay';
import { groupByDay, type NoteSummary } from '../../../../src/notes/noteList';
import { sliceByMonth } from '../../../../src/records/summaryList';
import { AppText } from '../../../components/AppText';
import { DayCircle } from '../../../components/calendar/DayCircle';
import { type CalendarCell, MonthCalendar } from '../../../components/calendar/MonthCalendar';
import { Panel } from '../../../components/Panel';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/tokens';
import { getMoodColor } from '../moods';
import { type CalendarView, useListView } from './listState';
import { NoteList } from './NoteList';
import { useCreateNote } from './useCreateNote';

interface CalendarNoteListProps {
  notes: readonly NoteSummary[];
  view: CalendarView;
}

/** The writing calendar, above the notes of its month or of its selected day. */
export function CalendarNoteList({ notes, view: { month, selectedDay } }: CalendarNoteListProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [, setView] = useListView();
  const createNote = useCreateNote();
  const monthNotes = useMemo(() => sliceByMonth(notes, month), [notes, month]);
  const writingDays = groupByDay(monthNotes);
  const dayNotes = monthNotes.filter(({ date }) => date === selectedDay);

  function getCell(day: CalendarDay): CalendarCell {
    const writingDay = writingDays.get(day);
    if (!writingDay) {
      // A selected day is empty once its notes are deleted or filtered out, and + still adds to it.
      const emptyVariant = day === selectedDay ? 'dashed' : 'plain';
      return {
        content: <DayCircle day={day} variant={day === today ? 'outlined' : emptyVariant} />,
      };
    }
    const { mood, noteCount: count } = writingDay;
    const variant = day === selectedDay ? 'filled' : 'tinted';
    return {
      content: <DayCircle day={day} variant={variant} color={getMoodColor(mood)} />,
      description: mood
        ? t('notes.countWithMood', { count, mood: t(`mood.${mood}`) })
        : t('notes.count', { count }),
    };
  }

  function pressDay(day: CalendarDay) {
    const hasNotes = writingDays.has(day);
    setView({ mode: 'calendar', month, selectedDay: hasNotes && day !== selectedDay ? day : null });
    if (!hasNotes) createNote(day);
  }

  return (
    <NoteList
      notes={dayNotes.length > 0 ? dayNotes : monthNotes}
      sectionDateStyle={dayNotes.length > 0 ? 'weekdayDayMonth' : 'monthYear'}
      header={
        <Panel style={styles.calendar}>
          <MonthCalendar
            month={month}
            getCell={getCell}
            onChangeMonth={(nextMonth) =>
              setView({ mode: 'calendar', month: nextMonth, selectedDay: null })
            }
            onPressDay={pressDay}
          />
        </Panel>
      }
      emptyState={
        <AppText color="textSecondary" align="center" style={styles.emptyMessage}>
          {t('notes.emptyMonth')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  calendar: { padding: spacing.sm },
  emptyMessage: { padding: spacing.xl },
});
