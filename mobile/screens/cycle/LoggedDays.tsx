import { useTranslation } from 'react-i18next';

import type { CalendarMonth } from '../../../src/common/calendarDay';
import { type CycleDaySummary, findCycleDay } from '../../../src/cycle/cycleDays';
import { sliceByMonth } from '../../../src/records/summaryList';
import { RowPanel } from '../../components/Panel';
import { SectionHeader } from '../../components/SectionHeader';
import { useCycleDayDescriber } from '../../hooks/useCycleDayDescriber';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToday } from '../../hooks/useToday';
import { DatedRow } from '../records/DatedRow';
import { useOpenCycleDay } from './useOpenCycleDay';

interface LoggedDaysProps {
  month: CalendarMonth;
  cycleDays: readonly CycleDaySummary[];
}

/** Today's entry, then the other entries of `month`. */
export function LoggedDays({ month, cycleDays }: LoggedDaysProps) {
  const { t } = useTranslation();
  const today = useToday();
  const formatDay = useDateFormatter();
  const describeCycleDay = useCycleDayDescriber();
  const openCycleDay = useOpenCycleDay();
  const todayEntry = findCycleDay(cycleDays, today);
  const otherEntries = sliceByMonth(cycleDays, month).filter((entry) => entry !== todayEntry);

  function renderEntry(entry: CycleDaySummary) {
    return (
      <DatedRow
        key={entry.id}
        date={entry.date}
        {...describeCycleDay(entry)}
        onPress={() => openCycleDay(entry.date)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('common.today')} />
      <RowPanel>
        {todayEntry ? (
          renderEntry(todayEntry)
        ) : (
          <DatedRow
            date={today}
            color="primary"
            title={t('cycle.logToday')}
            subtitle={t('cycle.nothingLogged')}
            onPress={openCycleDay}
          />
        )}
      </RowPanel>
      {otherEntries.length > 0 && (
        <>
          <SectionHeader
            title={t('cycle.loggedDays')}
            detail={formatDay(`${month}-01`, 'monthYear')}
          />
          <RowPanel>{otherEntries.map(renderEntry)}</RowPanel>
        </>
      )}
    </>
  );
}
