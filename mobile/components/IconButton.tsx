import type { LucideIcon } from 'lucide-react-native';

import type { ShortcutName } from '../../src/ports/keyboardShortcuts';
import { useKeyboardShortcut } from '../hooks/useKeyboardShortcut';
import { layout } from '../theme/layout';
import { usePalette } from '../theme/theme';
import { type ColorName, radii, sizes } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'primary';
  color?: ColorName;
  size?: number;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  shortcut?: ShortcutName;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size = sizes.touchTarget,
  isIconFilled,
  isDisabled,
  shortcut,
}: IconButtonProps) {
  useKeyboardShortcut(isDisabled ? undefined : shortcut, onPress);
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        layout.center,
        { width: size, height: size, borderRadius: radii.pill },
        variant === 'outlined' && {
          borderWidth: 1,
          borderColor: palette.border,
          backgroundColor: palette.surface,
        },
        variant === 'primary' && { backgroundColor: palette.primary },
      ]}
    >
      <Icon
        icon={icon}
        color={variant === 'primary' ? 'onPrimary' : color}
        size={size / 2}
        isFilled={isIconFilled}
      />
    </Touchable>
  );
}
