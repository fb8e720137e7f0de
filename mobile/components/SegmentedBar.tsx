import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/theme';
import { type ColorName, radii, spacing } from '../theme/tokens';

interface SegmentedBarProps {
  segmentCount: number;
  filledCount: number;
  color?: ColorName;
}

/** A decorative progress bar. Text beside it must state the same value. */
export function SegmentedBar({ segmentCount, filledCount, color = 'primary' }: SegmentedBarProps) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < filledCount ? palette[color] : palette.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radii.pill },
});
