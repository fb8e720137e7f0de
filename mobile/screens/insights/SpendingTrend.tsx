import { useTranslation } from 'react-i18next';

import type { SpendingInsight } from '../../../src/insights/insights';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAmountFormatter } from '../spending/useAmountFormatter';
import { ChartPanel } from './ChartPanel';
import { MonthBarChart } from './MonthBarChart';

export function SpendingTrend({ insight }: { insight: SpendingInsight }) {
  const { t } = useTranslation();
  const formatDay = useDateFormatter();
  const { formatUnsigned, formatCompact } = useAmountFormatter();
  const bars = insight.monthTotals.map(({ month, amountMinor }) => ({
    month,
    value: amountMinor,
    valueText: formatCompact(amountMinor, insight.currency),
    description: t('insights.monthSpending', {
      month: formatDay(`${month}-01`, 'monthYear'),
      amount: formatUnsigned(amountMinor, insight.currency),
    }),
  }));
  return (
    <ChartPanel title={t('insights.spending')} detail={t('insights.lastSixMonths')}>
      <MonthBarChart bars={bars} color="primary" />
    </ChartPanel>
  );
}
