import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDay, CalendarMonth } from '../../../src/common/calendarDay';
import { formatNumber } from '../../../src/common/numberFormat';
import {
  estimateCycle,
  MAX_CYCLE_LENGTH_DAYS,
  MIN_CYCLE_LENGTH_DAYS,
} from '../../../src/cycle/cycleEstimate';
import { getCycleTrend } from '../../../src/insights/insights';
import { AppText } from '../../components/AppText';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLocale } from '../../hooks/useLocale';
import { ChartPanel } from './ChartPanel';
import { MonthBarChart } from './MonthBarChart';

interface CycleTrendProps {
  periodDates: CalendarDay[];
  currentMonth: CalendarMonth;
}

export function CycleTrend({ periodDates, currentMonth }: CycleTrendProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const formatDay = useDateFormatter();
  const estimate = useMemo(() => estimateCycle(periodDates), [periodDates]);
  const trend = useMemo(
    () => getCycleTrend(periodDates, currentMonth),
    [periodDates, currentMonth],
  );

  const bars = trend.map(({ month, lengthDays }) => {
    const monthName = formatDay(`${month}-01`, 'monthYear');
    return lengthDays === null
      ? {
          month,
          value: 0,
          valueText: '–',
          description: t('insights.monthWithoutCycle', { month: monthName }),
        }
      : {
          month,
          value: lengthDays,
          valueText: formatNumber(lengthDays, locale),
          description: t('insights.monthCycle', { month: monthName, count: lengthDays }),
        };
  });

  return (
    <ChartPanel
      title={t('insights.cycleLength')}
      detail={
        estimate.status === 'estimated'
          ? t('insights.averageCycle', { count: estimate.averageLengthDays })
          : undefined
      }
    >
      {bars.some(({ value }) => value > 0) ? (
        <MonthBarChart bars={bars} color="rose" />
      ) : (
        <AppText variant="detail" color="textSecondary">
          {t('insights.noRecentCycles', {
            minDays: MIN_CYCLE_LENGTH_DAYS,
            maxDays: MAX_CYCLE_LENGTH_DAYS,
          })}
        </AppText>
      )}
    </ChartPanel>
  );
}
