import { StyleSheet, View } from 'react-native';

import type { CalendarDay } from '../../../src/common/calendarDay';
import { formatNumber } from '../../../src/common/numberFormat';
import type { CurrencyTotal } from '../../../src/spending/totals';
import { AppText } from '../../components/AppText';
import { useLocale } from '../../hooks/useLocale';
import { useIsWideLayout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { applyOpacity, radii, spacing } from '../../theme/tokens';
import { useAmountFormatter } from './useAmountFormatter';

interface SpendingDayCellProps {
  day: CalendarDay;
  totals: CurrencyTotal[];
  /** The currency whose net total is shown. A dot stands for any other. */
  currency: string | undefined;
  isToday: boolean;
  isSelected: boolean;
}

export function SpendingDayCell({
  day,
  totals,
  currency,
  isToday,
  isSelected,
}: SpendingDayCellProps) {
  const palette = usePalette();
  const isWide = useIsWideLayout();
  const locale = useLocale();
  const { formatCompactNet } = useAmountFormatter();
  const total = totals.find((candidate) => candidate.currency === currency);
  return (
    <View
      style={[
        styles.cell,
        isWide && styles.wideCell,
        isSelected && { backgroundColor: applyOpacity(palette.primary) },
      ]}
    >
      <AppText
        variant={isToday ? 'labelStrong' : 'label'}
        color={isToday ? 'primary' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {formatNumber(Number(day.slice(-2)), locale)}
      </AppText>
      {total && (
        <AppText
          variant="caption"
          color={total.netMinor > 0 ? 'success' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.amount}
        >
          {formatCompactNet(total)}
        </AppText>
      )}
      {totals.some((other) => other !== total) && (
        <View style={[styles.dot, { backgroundColor: palette.warning }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
  wideCell: { minHeight: 62, paddingVertical: spacing.md },
  amount: { maxWidth: '100%', letterSpacing: -0.2 },
  dot: {
    position: 'absolute',
    top: 5,
    start: '50%',
    marginStart: 11,
    width: 5,
    height: 5,
    borderRadius: radii.pill,
  },
});
