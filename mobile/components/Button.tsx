import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ShortcutName } from '../../src/ports/keyboardShortcuts';
import { useKeyboardShortcut } from '../hooks/useKeyboardShortcut';
import { layout } from '../theme/layout';
import { usePalette } from '../theme/theme';
import { applyOpacity, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outlined: 'primary',
  danger: 'danger',
  text: 'primary',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  /** The smaller size, for headers and rows. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  shortcut?: ShortcutName;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  shortcut,
}: ButtonProps) {
  useKeyboardShortcut(isDisabled ? undefined : shortcut, onPress);
  const palette = usePalette();
  const color = LABEL_COLORS[variant];
  const isSmall = isCompact ?? variant === 'text';
  const hasBorder = variant === 'outlined' || variant === 'danger';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        layout.row,
        styles.button,
        isSmall && styles.small,
        variant === 'primary' && { backgroundColor: palette.primary },
        hasBorder && { borderWidth: 1, borderColor: applyOpacity(palette[color], 0.5) },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={20} />
      )}
      <AppText
        variant={isSmall ? 'labelStrong' : 'title'}
        color={color}
        align="center"
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: 18 },
});
