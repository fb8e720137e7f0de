import type { ReactNode } from 'react';
import type { TextProps, TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { usePalette } from '../theme/theme';
import { type ColorName, type TextVariant, typography } from '../theme/tokens';

export interface AppTextProps extends Omit<TextProps, 'selectable'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  children: ReactNode;
}

/** All text. It is never selectable, so nothing reaches the clipboard without the guard. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      {...props}
      style={[
        typography[variant],
        { color: palette[color], userSelect: 'none' },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}
