import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  addCalendarMonths,
  type CalendarDay,
  type CalendarMonth,
  listDaysOfMonth,
} from '../../../src/common/calendarDay';
import type { YearReview } from '../../../src/notes/yearInReview';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useNumberFormatter } from '../../hooks/useNumberFormatter';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { getMoodColor, MOOD_APPEARANCES, MOODS_BEST_FIRST } from '../notes/moods';

const MONTH_COUNT = 12;
const COLUMN_COUNT = 31;

function MonthRow({ month, review }: { month: CalendarMonth; review: YearReview }) {
  const palette = usePalette();
  const formatDay = useDateFormatter();
  const days = listDaysOfMonth(month);

  function getCellColor(day: CalendarDay | undefined): string {
    if (!day) return 'transparent';
    const writingDay = review.days.get(day);
    return palette[writingDay ? getMoodColor(writingDay.mood) : 'surfaceRaised'];
  }

  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        color="textSecondary"
        allowFontScaling={false}
        style={styles.month}
      >
        {formatDay(`${month}-01`, 'monthNarrow')}
      </AppText>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, { backgroundColor: getCellColor(days[index]) }]} />
      ))}
    </View>
  );
}

/** One cell for each day of the year. The legend gives screen readers the same totals. */
export function MoodGrid({ year, review }: { year: string; review: YearReview }) {
  const { t } = useTranslation();
  const formatNumber = useNumberFormatter();
  return (
    <Panel>
      <AppText role="heading" variant="title">
        {t('yearInReview.moodGrid')}
      </AppText>
      <View aria-hidden style={styles.grid}>
        {Array.from({ length: MONTH_COUNT }, (_, index) => (
          <MonthRow key={index} month={addCalendarMonths(`${year}-01`, index)} review={review} />
        ))}
      </View>
      <View style={[layout.wrap, styles.legend]}>
        {MOODS_BEST_FIRST.map((mood) => {
          const count = review.moodCounts.get(mood) ?? 0;
          return (
            <View
              key={mood}
              accessible
              role="img"
              aria-label={t('yearInReview.moodDays', { mood: t(`mood.${mood}`), count })}
              style={[layout.row, styles.legendItem]}
            >
              <Icon {...MOOD_APPEARANCES[mood]} size={20} />
              <AppText variant="label">{formatNumber(count)}</AppText>
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  // Wide enough for the longest narrow month name, "12月".
  month: { width: 28 },
  cell: { flex: 1, height: 14, borderRadius: 3 },
  legend: { justifyContent: 'space-between' },
  legendItem: { gap: spacing.xs },
});
