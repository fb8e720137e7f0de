import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { usePalette } from '../theme/theme';
import { applyOpacity, type ColorName, radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** For a chip whose visible label does not say what a press does. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  color?: ColorName;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  onPress?: () => void;
}

/** Its vertical padding completes the touch target, so wrapped chips need no row gap. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  color = 'primary',
  role = 'button',
  isSelected = false,
  onPress,
}: ChipProps) {
  const palette = usePalette();
  const contentColor = isSelected ? color : 'textSecondary';
  const colors = isSelected
    ? {
        backgroundColor: applyOpacity(palette[color]),
        borderColor: applyOpacity(palette[color], 0.5),
      }
    : { backgroundColor: palette.surface, borderColor: palette.border };
  const pill = (
    <View style={[layout.row, styles.pill, colors]}>
      {icon && <Icon icon={icon} color={contentColor} size={16} />}
      <AppText variant="label" color={contentColor} numberOfLines={1} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return <View style={styles.target}>{pill}</View>;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    gap: 6,
    justifyContent: 'center',
    minWidth: 44,
    minHeight: 36,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
