import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDay } from '../../../src/common/calendarDay';
import type { Summary } from '../../../src/records/record';
import { LoadingState } from '../../components/EmptyState';
import { PanelSegment } from '../../components/Panel';
import { TabScrollView, useTabContentPadding } from '../../components/scaffold/TabScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { VirtualList } from '../../components/VirtualList';
import { useIsRecordOpen } from '../../hooks/useDetailNavigation';
import { useLoadStatus } from '../../hooks/useSummaries';
import { spacing } from '../../theme/tokens';

interface GroupedListProps<Item> {
  items: readonly Item[];
  /** Consecutive items with the same heading share one panel. */
  getHeading: (date: CalendarDay) => string;
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactNode;
  onEndReached?: () => void;
}

function RecordSegment({
  recordId,
  ...segmentProps
}: ComponentProps<typeof PanelSegment> & { recordId: string }) {
  return <PanelSegment {...segmentProps} isSelected={useIsRecordOpen(recordId)} />;
}

/** A virtualised list of sorted summaries under date headings, with its loading and empty states. */
export function GroupedList<Item extends Summary>({
  items,
  getHeading,
  renderRow,
  emptyState,
  onEndReached,
}: GroupedListProps<Item>) {
  const contentPadding = useTabContentPadding();
  const isLoading = useLoadStatus() === 'loading';
  if (items.length === 0)
    return <TabScrollView>{isLoading ? <LoadingState /> : emptyState}</TabScrollView>;

  function renderItem({ item, index }: { item: Item; index: number }) {
    const heading = getHeading(item.date);
    const isInGroup = (adjacentItem?: Item) =>
      adjacentItem && getHeading(adjacentItem.date) === heading;
    const isFirst = !isInGroup(items[index - 1]);
    return (
      <>
        {isFirst && (
          <View style={[styles.heading, index > 0 && styles.laterHeading]}>
            <SectionHeader title={heading} />
          </View>
        )}
        <RecordSegment recordId={item.id} isFirst={isFirst} isLast={!isInGroup(items[index + 1])}>
          {renderRow(item)}
        </RecordSegment>
      </>
    );
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      onEndReached={onEndReached}
      ListFooterComponent={isLoading ? LoadingState : null}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.md },
});
