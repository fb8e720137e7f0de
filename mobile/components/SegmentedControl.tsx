import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { usePalette } from '../theme/theme';
import { applyOpacity, type ColorName, radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  color?: ColorName;
}

/** Scrolls horizontally when its labels do not fit, so that none is truncated. */
export function SegmentedControl<Value extends string | number>({
  segments,
  selectedValue,
  onChange,
  color = 'primary',
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  return (
    <View style={[styles.frame, { backgroundColor: palette.surface, borderColor: palette.border }]}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {segments.map(({ value, label }) => {
          const isSelected = value === selectedValue;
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
                  variant={isSelected ? 'labelStrong' : 'label'}
                  color={isSelected ? color : 'textSecondary'}
                >
                  {label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radii.field, overflow: 'hidden' },
  content: { flexGrow: 1, paddingHorizontal: spacing.xs },
  target: { flexGrow: 1, paddingVertical: spacing.xs },
  segment: { minHeight: 36, paddingHorizontal: spacing.sm, borderRadius: 10 },
});
