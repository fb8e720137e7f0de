import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getMonthOfDay } from '../../../../src/common/calendarDay';
import type { DateStyle } from '../../../../src/common/dateFormat';
import { isInMonth, type NoteSummary } from '../../../../src/notes/noteList';
import { sliceByMonth } from '../../../../src/records/summaryList';
import { LoadingState } from '../../../components/EmptyState';
import { useTabContentPadding } from '../../../components/scaffold/TabScreen';
import { SectionHeader } from '../../../components/SectionHeader';
import { VirtualList } from '../../../components/VirtualList';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { usePagedList } from '../../../hooks/usePagedList';
import { useLoadStatus } from '../../../hooks/useSummaries';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/tokens';
import { NoteRow } from './NoteRow';

const NO_TERMS: string[] = [];

interface NoteListProps {
  notes: readonly NoteSummary[];
  highlightedTerms?: string[];
  sectionDateStyle?: DateStyle;
  header?: ReactElement;
  footer?: ReactElement | null;
  emptyState: ReactElement | null;
}

/** A row finds its month boundary from its neighbours, so grouping never walks the whole list. */
export function NoteList({
  notes,
  highlightedTerms = NO_TERMS,
  sectionDateStyle = 'monthYear',
  header,
  footer,
  emptyState,
}: NoteListProps) {
  const { t } = useTranslation();
  const formatDay = useDateFormatter();
  const today = useToday();
  const isLoading = useLoadStatus() === 'loading';
  const contentPadding = useTabContentPadding();
  const pagedList = usePagedList(notes);
  const listRef = useRef<FlashListRef<NoteSummary>>(null);
  // The results of a new query start from their first row.
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [highlightedTerms]);

  function renderNote(note: NoteSummary, index: number) {
    const month = getMonthOfDay(note.date);
    const isFirst = !isInMonth(notes[index - 1], month);
    return (
      <>
        {isFirst && (
          <View style={[styles.sectionHeader, index > 0 && styles.laterSection]}>
            <SectionHeader
              title={formatDay(note.date, sectionDateStyle)}
              detail={t('notes.count', { count: sliceByMonth(notes, month).length })}
            />
          </View>
        )}
        <NoteRow
          note={note}
          today={today}
          terms={highlightedTerms}
          isFirst={isFirst}
          isLast={!isInMonth(notes[index + 1], month)}
        />
      </>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      {...pagedList}
      keyExtractor={(note) => note.id}
      renderItem={({ item, index }) => renderNote(item, index)}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Gives the gap a second child, so that it exists only while `header` renders. */}
          <View />
        </View>
      }
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState && (isLoading ? <LoadingState /> : emptyState)}
      // In a browser, keyboardDismissMode would also blur the search field at scrollToTop.
      onScrollBeginDrag={() => Keyboard.dismiss()}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.xs },
  sectionHeader: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  laterSection: { paddingTop: spacing.lg },
});
