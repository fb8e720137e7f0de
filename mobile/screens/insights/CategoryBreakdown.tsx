import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarMonth } from '../../../src/common/calendarDay';
import { assignSliceColors, mergeRemainder } from '../../../src/insights/chartSlices';
import { type SpendingInsight, sumAmounts } from '../../../src/insights/insights';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createViewStateHook } from '../../hooks/viewState';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { useAmountFormatter } from '../spending/useAmountFormatter';
import { useLabels } from '../spending/useLabels';
import { ChartPanel } from './ChartPanel';
import { DonutChart } from './DonutChart';
import { LegendRow } from './LegendRow';

/** A longer total does not fit inside the ring: it is rounded there, and exact in the heading. */
const MAX_CENTER_TEXT_LENGTH = 10;

const useIsExpanded = createViewStateHook('insights.isBreakdownExpanded', false);

interface CategoryBreakdownProps {
  insight: SpendingInsight;
  month: CalendarMonth;
}

export function CategoryBreakdown({ insight, month }: CategoryBreakdownProps) {
  const { t } = useTranslation();
  const formatDay = useDateFormatter();
  const { formatUnsigned, formatCompact } = useAmountFormatter();
  const { describeLabel } = useLabels();
  const [isExpanded, setIsExpanded] = useIsExpanded();
  const { currency, categoryTotals } = insight;
  const totalMinor = sumAmounts(categoryTotals);
  const totalText = formatUnsigned(totalMinor, currency);
  const isTotalLong = totalText.length > MAX_CENTER_TEXT_LENGTH;

  const allSlices = assignSliceColors(
    categoryTotals.map(({ categoryId, amountMinor }) => ({
      ...describeLabel(categoryId),
      amountMinor,
    })),
  );
  const chartSlices = mergeRemainder(allSlices, (count) => t('insights.moreCategories', { count }));

  return (
    <ChartPanel
      title={t('insights.spentInMonth', { month: formatDay(`${month}-01`, 'month') })}
      detail={isTotalLong ? totalText : undefined}
    >
      <View style={[layout.wrap, styles.body]}>
        <DonutChart slices={chartSlices}>
          <AppText variant="title" allowFontScaling={false}>
            {isTotalLong ? formatCompact(totalMinor, currency) : totalText}
          </AppText>
        </DonutChart>
        <View style={styles.legend}>
          {totalMinor === 0 && (
            <AppText variant="detail" color="textSecondary">
              {t('insights.nothingSpent', { currency })}
            </AppText>
          )}
          {(isExpanded ? allSlices : chartSlices).map((slice, index) => (
            <LegendRow key={index} slice={slice} currency={currency} totalMinor={totalMinor} />
          ))}
        </View>
      </View>
      {chartSlices.length < allSlices.length && (
        <View style={styles.toggle}>
          <Button
            variant="text"
            label={t(isExpanded ? 'insights.showFewerCategories' : 'insights.showAllCategories')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center', columnGap: spacing.lg, rowGap: spacing.md },
  legend: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: spacing.sm },
  toggle: { marginVertical: -spacing.sm },
});
