import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDay, CalendarMonth } from '../../../src/common/calendarDay';
import { joinPhrases } from '../../../src/common/phrases';
import { type CycleDaySummary, findCycleDay } from '../../../src/cycle/cycleDays';
import { isPeriodDay } from '../../../src/records/cycleDay';
import { AppText } from '../../components/AppText';
import { DayCircle } from '../../components/calendar/DayCircle';
import { type CalendarCell, MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Panel } from '../../components/Panel';
import { useToday } from '../../hooks/useToday';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { useOpenCycleDay } from './useOpenCycleDay';

const MARK_APPEARANCES = {
  period: { variant: 'filled', color: 'rose' },
  estimate: { variant: 'dashed', color: 'rose' },
  logged: { dotColor: 'purple' },
} as const;

interface CycleCalendarProps {
  month: CalendarMonth;
  cycleDays: readonly CycleDaySummary[];
  predictedDates: CalendarDay[];
  onChangeMonth: (month: CalendarMonth) => void;
}

function Legend() {
  const { t } = useTranslation();
  const { rose, primary, purple } = usePalette();
  const items = [
    { label: t('cycle.period'), style: { backgroundColor: rose } },
    { label: t('cycle.estimate'), style: [styles.dashedSwatch, { borderColor: rose }] },
    { label: t('cycle.logged'), style: [styles.dotSwatch, { backgroundColor: purple }] },
    { label: t('common.today'), style: { borderWidth: 2, borderColor: primary } },
  ];
  return (
    <View aria-hidden style={[layout.wrap, styles.legend]}>
      {items.map(({ label, style }) => (
        <View key={label} style={[layout.row, styles.legendItem]}>
          <View style={[styles.swatch, style]} />
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function CycleCalendar({
  month,
  cycleDays,
  predictedDates,
  onChangeMonth,
}: CycleCalendarProps) {
  const { t } = useTranslation();
  const today = useToday();
  const openCycleDay = useOpenCycleDay();

  function getMark(day: CalendarDay): keyof typeof MARK_APPEARANCES | undefined {
    const entry = findCycleDay(cycleDays, day);
    if (entry) return isPeriodDay(entry) ? 'period' : 'logged';
    return predictedDates.includes(day) ? 'estimate' : undefined;
  }

  function getCell(day: CalendarDay): CalendarCell {
    const mark = getMark(day);
    const isToday = day === today;
    return {
      content: mark ? (
        <DayCircle
          day={day}
          {...MARK_APPEARANCES[mark]}
          ringColor={isToday ? 'primary' : undefined}
        />
      ) : (
        <DayCircle day={day} variant={isToday ? 'outlined' : 'plain'} />
      ),
      description: joinPhrases([isToday && t('common.today'), mark && t(`cycle.${mark}`)]),
    };
  }

  return (
    <Panel style={styles.panel}>
      <MonthCalendar
        month={month}
        getCell={getCell}
        onChangeMonth={onChangeMonth}
        onPressDay={openCycleDay}
      />
      <Legend />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
  },
  legend: { justifyContent: 'center', columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { gap: 5 },
  swatch: { width: 12, height: 12, borderRadius: radii.pill },
  dashedSwatch: { borderWidth: 1, borderStyle: 'dashed' },
  dotSwatch: { width: 5, height: 5 },
});
