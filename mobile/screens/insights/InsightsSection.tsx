import ChartPie from 'lucide-react-native/icons/chart-pie';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonthOfDay } from '../../../src/common/calendarDay';
import { listSpendingInsights } from '../../../src/insights/insights';
import { listPeriodDates } from '../../../src/records/cycleDay';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { TabScrollView } from '../../components/scaffold/TabScreen';
import { useLoadStatus, useSummaries } from '../../hooks/useSummaries';
import { useToday } from '../../hooks/useToday';
import { Column, WrappingColumns } from '../records/WrappingColumns';
import { CurrencySwitch, useDisplayedCurrency } from '../spending/CurrencySwitch';
import { useCreateTransaction } from '../spending/useCreateTransaction';
import { CategoryBreakdown } from './CategoryBreakdown';
import { CycleTrend } from './CycleTrend';
import { SpendingTrend } from './SpendingTrend';

/** Charts only the logs that the user keeps. */
export function InsightsSection() {
  const { t } = useTranslation();
  const loadStatus = useLoadStatus();
  const today = useToday();
  const createTransaction = useCreateTransaction(today);
  const month = getMonthOfDay(today);
  const transactions = useSummaries('transaction');
  const cycleDays = useSummaries('cycleDay');
  const periodDates = useMemo(() => listPeriodDates(cycleDays), [cycleDays]);
  const insights = useMemo(() => listSpendingInsights(transactions, month), [transactions, month]);
  const currencies = insights.map(({ currency }) => currency);
  const displayedCurrency = useDisplayedCurrency(currencies);
  const insight = insights.find(({ currency }) => currency === displayedCurrency);

  if (loadStatus !== 'loaded') return loadStatus === 'loading' && <LoadingState />;
  return (
    <TabScrollView>
      <CurrencySwitch currencies={currencies} />
      {insight || periodDates.length > 0 ? (
        <WrappingColumns>
          {insight && (
            <Column>
              <CategoryBreakdown insight={insight} month={month} />
            </Column>
          )}
          <Column>
            {insight && <SpendingTrend insight={insight} />}
            {periodDates.length > 0 && (
              <CycleTrend periodDates={periodDates} currentMonth={month} />
            )}
          </Column>
        </WrappingColumns>
      ) : (
        <EmptyState
          icon={ChartPie}
          title={t('insights.emptyTitle')}
          message={t('insights.emptyMessage')}
          action={{ label: t('spending.addFirst'), icon: Plus, onPress: createTransaction }}
        />
      )}
    </TabScrollView>
  );
}
