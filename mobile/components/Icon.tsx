import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { usePalette } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = 22, isFilled }: IconProps) {
  const strokeColor = usePalette()[color];
  return (
    <View aria-hidden>
      <Glyph
        color={strokeColor}
        fill={isFilled ? strokeColor : 'none'}
        size={size}
        strokeWidth={1.8}
      />
    </View>
  );
}
