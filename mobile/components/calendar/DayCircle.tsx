import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { CalendarDay } from '../../../src/common/calendarDay';
import { useNumberFormatter } from '../../hooks/useNumberFormatter';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { applyOpacity, type ColorName, radii } from '../../theme/tokens';
import { AppText } from '../AppText';

interface DayCircleProps {
  day: CalendarDay;
  variant?: 'plain' | 'filled' | 'tinted' | 'outlined' | 'dashed';
  color?: ColorName;
  /** Adds a ring around any variant, such as for today. */
  ringColor?: ColorName;
  /** Adds a dot under the number. */
  dotColor?: ColorName;
}

/** The day number of a `MonthCalendar` cell. */
export function DayCircle({
  day,
  variant = 'plain',
  color = 'primary',
  ringColor,
  dotColor,
}: DayCircleProps) {
  const palette = usePalette();
  const formatNumber = useNumberFormatter();
  const accentColor = palette[color];
  const appearances: Record<typeof variant, { style?: ViewStyle; textColor: ColorName }> = {
    plain: { textColor: 'text' },
    filled: { style: { backgroundColor: accentColor }, textColor: 'onPrimary' },
    tinted: { style: { backgroundColor: applyOpacity(accentColor) }, textColor: color },
    outlined: { style: { borderWidth: 2, borderColor: accentColor }, textColor: color },
    dashed: {
      style: { borderWidth: 1, borderStyle: 'dashed', borderColor: accentColor },
      textColor: color,
    },
  };
  const { style, textColor } = appearances[variant];
  return (
    <View
      style={[
        layout.center,
        styles.circle,
        style,
        ringColor && [styles.ring, { outlineColor: palette[ringColor] }],
      ]}
    >
      <AppText variant="label" color={textColor} maxFontSizeMultiplier={1.5}>
        {formatNumber(Number(day.slice(-2)))}
      </AppText>
      {dotColor && <View style={[styles.dot, { backgroundColor: palette[dotColor] }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: '92%', maxWidth: 42, aspectRatio: 1, borderRadius: radii.pill },
  ring: { outlineWidth: 2, outlineOffset: 1, outlineStyle: 'solid' },
  dot: { position: 'absolute', bottom: '10%', width: 5, height: 5, borderRadius: radii.pill },
});
