import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addCalendarDays, type CalendarDay } from '../../../src/common/calendarDay';
import { joinPhrases } from '../../../src/common/phrases';
import {
  listTimelineItems,
  TIMELINE_PAGE_SIZE,
  type TimelineItem,
} from '../../../src/timeline/timeline';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useShortDateFormatter } from '../../hooks/useShortDateFormatter';
import { useToday } from '../../hooks/useToday';
import { useSessionSelector } from '../../state/sessionStore';
import { useOpenCycleDay } from '../cycle/useOpenCycleDay';
import { useCreateMenu } from '../me/useCreateMenu';
import { GroupedList } from '../records/GroupedList';
import { useSummaryDescriber } from '../records/useSummaryDescriber';

/** `NoteDetail` enforces a note's own lock and its Time Capsule. */
const ROUTE_NAMES = {
  note: 'NoteDetail',
  intimacy: 'IntimacyForm',
  transaction: 'TransactionForm',
} as const;

export function RecentSection() {
  const { t } = useTranslation();
  const today = useToday();
  const formatShortDate = useShortDateFormatter();
  const describeSummary = useSummaryDescriber();
  const { openDetail } = useDetailNavigation();
  const openCycleDay = useOpenCycleDay();
  const openCreateMenu = useCreateMenu();
  const lists = useSessionSelector((state) => state.records.lists);
  const [maxCount, setMaxCount] = useState(TIMELINE_PAGE_SIZE);
  const items = useMemo(() => listTimelineItems(lists, maxCount), [lists, maxCount]);
  const yesterday = addCalendarDays(today, -1);

  function getHeading(date: CalendarDay): string {
    if (date === today) return t('common.today');
    return date === yesterday ? t('recent.yesterday') : formatShortDate(date, 'weekdayDayMonth');
  }

  function openItem(item: TimelineItem) {
    if (item.type === 'cycleDay') openCycleDay(item.date);
    else openDetail(ROUTE_NAMES[item.type], { recordId: item.id });
  }

  function renderRow(item: TimelineItem) {
    const { icon, color, typeName, title, subtitle, amountText, amountColor } =
      describeSummary(item);
    return (
      <ListRow
        aria-label={joinPhrases([title, typeName, amountText, subtitle])}
        title={title}
        subtitle={subtitle || (title === typeName ? undefined : typeName)}
        maxLineCount={2}
        leading={<IconTile icon={icon} color={color} />}
        annotation={
          amountText ? (
            <AppText variant="title" color={amountColor}>
              {amountText}
            </AppText>
          ) : null
        }
        onPress={() => openItem(item)}
      />
    );
  }

  return (
    <GroupedList
      items={items}
      getHeading={getHeading}
      renderRow={renderRow}
      onEndReached={() => setMaxCount(items.length + TIMELINE_PAGE_SIZE)}
      emptyState={
        <EmptyState
          icon={Clock}
          title={t('recent.emptyTitle')}
          message={t('recent.emptyMessage')}
          action={{ label: t('create.title'), icon: Plus, onPress: openCreateMenu }}
        />
      }
    />
  );
}
