import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Slice } from '../../../src/insights/chartSlices';
import { formatNumber } from '../../../src/common/numberFormat';
import { AppText } from '../../components/AppText';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { radii } from '../../theme/tokens';
import { useAmountFormatter } from '../spending/useAmountFormatter';

interface LegendRowProps {
  slice: Slice;
  currency: string;
  totalMinor: number;
}

export function LegendRow({ slice, currency, totalMinor }: LegendRowProps) {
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
      <AppText variant="label" style={styles.amount}>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { marginStart: 'auto' },
  swatch: { width: 9, height: 9, borderRadius: radii.pill },
});
