import { StyleSheet, View } from 'react-native';

import { layout, useIsSmallPhone } from '../theme/layout';
import { usePalette } from '../theme/theme';
import { applyOpacity, type ColorName, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  color?: ColorName;
}

/** Wraps when its labels do not fit, so that none is truncated or out of sight. */
export function SegmentedControl<Value extends string | number>({
  segments,
  selectedValue,
  onChange,
  color = 'primary',
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  const isSmallPhone = useIsSmallPhone();
  return (
    <View
      role="tablist"
      style={[styles.frame, { backgroundColor: palette.surface, borderColor: palette.border }]}
    >
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        const labelVariant = isSelected ? 'labelStrong' : 'label';
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View
              style={[
                layout.center,
                styles.segment,
                isSelected && { backgroundColor: applyOpacity(palette[color]) },
              ]}
            >
              <AppText
                variant={isSmallPhone ? 'caption' : labelVariant}
                color={isSelected ? color : 'textSecondary'}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  target: { flexGrow: 1, paddingVertical: spacing.xs },
  segment: {
    minWidth: sizes.touchTarget,
    minHeight: 36,
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
  },
});
