import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  addCalendarMonths,
  type CalendarDay,
  type CalendarMonth,
  getMonthOfDay,
  listWeeksOfMonth,
} from '../../../src/common/calendarDay';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToday } from '../../hooks/useToday';
import { useLanguage } from '../../state/language';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

export interface CalendarCell {
  content: ReactNode;
  /** Read after the date by screen readers, so that colour is not the only signal. */
  description?: string;
  isDisabled?: boolean;
}

interface MonthCalendarProps {
  month: CalendarMonth;
  onChangeMonth: (month: CalendarMonth) => void;
  getCell: (day: CalendarDay) => CalendarCell;
  onPressDay: (day: CalendarDay) => void;
}

/** The one month grid. Its weeks start on the locale's first weekday. */
export function MonthCalendar({ month, onChangeMonth, getCell, onPressDay }: MonthCalendarProps) {
  const { t } = useTranslation();
  const formatDay = useDateFormatter();
  const currentMonth = getMonthOfDay(useToday());
  const weeks = listWeeksOfMonth(month, useLanguage().language.firstWeekday);
  const fullWeek = weeks[1]?.filter((day) => day !== null);

  function renderCell(day: CalendarDay | null, columnIndex: number) {
    if (!day) return <View key={columnIndex} style={styles.cell} />;
    const { content, description, isDisabled } = getCell(day);
    const label = [formatDay(day, 'dayMonthYear'), description].filter(Boolean).join(', ');
    return (
      <Touchable
        key={columnIndex}
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onPressDay(day)}
        style={[layout.center, styles.cell]}
      >
        {content}
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} style={layout.fill}>
          {formatDay(`${month}-01`, 'monthYear')}
        </AppText>
        {month !== currentMonth && (
          <IconButton
            icon={CalendarCheck}
            color="primary"
            label={t('records.currentMonth')}
            onPress={() => onChangeMonth(currentMonth)}
          />
        )}
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          onPress={() => onChangeMonth(addCalendarMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          onPress={() => onChangeMonth(addCalendarMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {fullWeek?.map((day) => (
          <AppText
            key={day}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.5}
            style={layout.fill}
          >
            {formatDay(day, 'weekdayNarrow')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, rowIndex) => (
        <View key={rowIndex} style={styles.week}>
          {week.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1, minHeight: 46 },
});
