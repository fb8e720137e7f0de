import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonthOfDay } from '../../../src/common/calendarDay';
import { getMonthLedger } from '../../../src/spending/totals';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { TabScrollView } from '../../components/scaffold/TabScreen';
import { useLoadStatus, useSummaries } from '../../hooks/useSummaries';
import { Column, WrappingColumns } from '../records/WrappingColumns';
import { DayTransactions } from './DayTransactions';
import { MonthTotals } from './MonthTotals';
import { SpendingCalendar } from './SpendingCalendar';
import { SpendingSettings } from './SpendingSettings';
import { useCreateTransaction } from './useCreateTransaction';
import { useSelectedDay } from './useSelectedDay';

export function SpendingSection() {
  const { t } = useTranslation();
  const loadStatus = useLoadStatus();
  const transactions = useSummaries('transaction');
  const createTransaction = useCreateTransaction();
  const [selectedDay] = useSelectedDay();
  const month = getMonthOfDay(selectedDay);
  const ledger = useMemo(() => getMonthLedger(transactions, month), [transactions, month]);

  // The totals of a partial list would be wrong. `TabScreen` reports a failed load.
  if (loadStatus !== 'loaded') return loadStatus === 'loading' && <LoadingState />;
  return (
    <TabScrollView>
      {transactions.length === 0 ? (
        <EmptyState
          icon={Wallet}
          title={t('spending.emptyTitle')}
          message={t('spending.emptyMessage')}
          action={{ label: t('spending.addFirst'), icon: Plus, onPress: createTransaction }}
        />
      ) : (
        <WrappingColumns>
          <Column>
            <MonthTotals totals={ledger.totals} />
            <SpendingCalendar ledger={ledger} />
          </Column>
          <Column>
            <DayTransactions key={selectedDay} day={selectedDay} />
            <SpendingSettings />
          </Column>
        </WrappingColumns>
      )}
    </TabScrollView>
  );
}
