import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { CalendarMonth } from '../../../src/common/calendarDay';
import { AppText } from '../../components/AppText';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsWideLayout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { type ColorName, spacing } from '../../theme/tokens';

const BAR_WIDTH = 30;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHTS = { narrow: 64, wide: 120 };
const BAR_RADIUS = 7;
const PAST_MONTH_OPACITY = 0.4;

interface MonthBar {
  month: CalendarMonth;
  value: number;
  valueText: string;
  /** The text equivalent of the bar, for screen readers. */
  description: string;
}

function BarCaption({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  );
}

/** Bars from a zero baseline. The last one, the current month, is emphasised. */
export function MonthBarChart({ bars, color }: { bars: MonthBar[]; color: ColorName }) {
  const palette = usePalette();
  const formatDay = useDateFormatter();
  const maxHeight = MAX_BAR_HEIGHTS[useIsWideLayout() ? 'wide' : 'narrow'];
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  return (
    // Focusable, so that a keyboard can scroll a page that has no control.
    <View tabIndex={0} style={styles.chart}>
      {bars.map(({ month, value, valueText, description }, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, Math.round((value / maxValue) * maxHeight));
        return (
          <View key={month} accessible role="img" aria-label={description} style={styles.bar}>
            <BarCaption text={valueText} />
            <Svg width={BAR_WIDTH} height={height}>
              <Rect
                width={BAR_WIDTH}
                height={height}
                rx={Math.min(BAR_RADIUS, height / 2)}
                fill={palette[value > 0 ? color : 'textSecondary']}
                fillOpacity={value > 0 && index === bars.length - 1 ? 1 : PAST_MONTH_OPACITY}
              />
            </Svg>
            <BarCaption text={formatDay(`${month}-01`, 'monthShort')} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.sm },
  bar: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
