import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarMonth } from '../../../src/common/calendarDay';
import { assignDistinctColors, CHART_COLORS } from '../../../src/insights/chartColors';
import { type SpendingInsight, sumAmounts } from '../../../src/insights/insights';
import { formatNumber } from '../../../src/spending/formatAmount';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLocale } from '../../hooks/useLocale';
import { createViewStateHook } from '../../hooks/viewState';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { type ColorName, radii, spacing } from '../../theme/tokens';
import { useAmountFormatter } from '../spending/useAmountFormatter';
import { useLabels } from '../spending/useLabels';
import { ChartPanel } from './ChartPanel';
import { DonutChart } from './DonutChart';

/** A longer total does not fit inside the ring: it is rounded there, and exact in the heading. */
const MAX_CENTER_TEXT_LENGTH = 10;
const REMAINDER_COLOR = 'textSecondary';

const useIsExpanded = createViewStateHook('insights.isBreakdownExpanded', false);

interface Slice {
  name: string;
  amountMinor: number;
  color: ColorName;
}

function LegendRow({
  slice,
  currency,
  totalMinor,
}: {
  slice: Slice;
  currency: string;
  totalMinor: number;
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { name, amountMinor, color } = slice;
  const amount = useAmountFormatter().formatUnsigned(amountMinor, currency);
  const share = formatNumber(amountMinor / totalMinor, useLocale(), { style: 'percent' });
  return (
    <View
      accessible
      role="img"
      aria-label={t('insights.categoryShare', { name, amount, share })}
      style={layout.wrap}
    >
      <View style={[layout.row, layout.shrink]}>
        <View style={[styles.swatch, { backgroundColor: palette[color] }]} />
        <AppText variant="label" color="textSecondary" numberOfLines={1} style={layout.shrink}>
          {name}
        </AppText>
      </View>
      <AppText variant="label" style={styles.legendAmount}>
        {amount}
      </AppText>
    </View>
  );
}

export function CategoryBreakdown({
  insight,
  month,
}: {
  insight: SpendingInsight;
  month: CalendarMonth;
}) {
  const { t } = useTranslation();
  const formatDay = useDateFormatter();
  const { formatUnsigned, formatCompact } = useAmountFormatter();
  const { describeLabel } = useLabels();
  const [isExpanded, setIsExpanded] = useIsExpanded();
  const { currency, categoryTotals } = insight;
  const totalMinor = sumAmounts(categoryTotals);
  const totalText = formatUnsigned(totalMinor, currency);
  const isTotalLong = totalText.length > MAX_CENTER_TEXT_LENGTH;

  const categories = categoryTotals.map(({ categoryId, amountMinor }) => ({
    ...describeLabel(categoryId),
    amountMinor,
  }));
  const colors = assignDistinctColors(
    categories.slice(0, CHART_COLORS.length).map(({ color }) => color),
  );
  const allSlices = categories.map((category, index): Slice => ({
    ...category,
    color: colors[index] ?? REMAINDER_COLOR,
  }));
  const chartSlices = allSlices.slice(0, colors.length);
  const remainder = allSlices.slice(colors.length);
  if (remainder.length > 1) {
    chartSlices.push({
      name: t('insights.moreCategories', { count: remainder.length }),
      amountMinor: sumAmounts(remainder),
      color: REMAINDER_COLOR,
    });
  } else {
    chartSlices.push(...remainder);
  }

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
      {remainder.length > 1 && (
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
  legendAmount: { marginStart: 'auto' },
  swatch: { width: 9, height: 9, borderRadius: radii.pill },
  toggle: { marginVertical: -spacing.sm },
});
