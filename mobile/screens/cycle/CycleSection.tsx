import { useMemo } from 'react';

import { type CalendarMonth, getMonthOfDay } from '../../../src/common/calendarDay';
import { getCycleOverview } from '../../../src/cycle/cycleOverview';
import { listPeriodDates } from '../../../src/records/cycleDay';
import { LoadingState } from '../../components/EmptyState';
import { TabScrollView } from '../../components/scaffold/TabScreen';
import { useLoadStatus, useSummaries } from '../../hooks/useSummaries';
import { useToday } from '../../hooks/useToday';
import { createViewStateHook } from '../../hooks/viewState';
import { Column, WrappingColumns } from '../records/WrappingColumns';
import { CycleCalendar } from './CycleCalendar';
import { CycleHeader } from './CycleHeader';
import { LoggedDays } from './LoggedDays';

/** Null follows the current month. */
const useSelectedMonth = createViewStateHook<CalendarMonth | null>('cycle.month', null);

export function CycleSection() {
  const today = useToday();
  const cycleDays = useSummaries('cycleDay');
  const isLoading = useLoadStatus() === 'loading';
  const [selectedMonth, setSelectedMonth] = useSelectedMonth();
  const overview = useMemo(
    () => getCycleOverview(listPeriodDates(cycleDays), today),
    [cycleDays, today],
  );
  if (isLoading) return <LoadingState />;

  const currentMonth = getMonthOfDay(today);
  const month = selectedMonth ?? currentMonth;
  return (
    <TabScrollView>
      <WrappingColumns>
        <Column>
          <CycleHeader overview={overview} />
          <CycleCalendar
            month={month}
            cycleDays={cycleDays}
            predictedDates={overview.predictedDates}
            onChangeMonth={(nextMonth) =>
              setSelectedMonth(nextMonth === currentMonth ? null : nextMonth)
            }
          />
        </Column>
        <Column>
          <LoggedDays month={month} cycleDays={cycleDays} />
        </Column>
      </WrappingColumns>
    </TabScrollView>
  );
}
