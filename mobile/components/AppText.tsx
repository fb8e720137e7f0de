import type { ReactNode } from 'react';
import { Platform, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { getFontStyle } from '../theme/fontStyle';
import { usePalette } from '../theme/theme';
import { type ColorName, maxFontScales, type TextVariant, typography } from '../theme/tokens';

/** A phone lacks `start` and `end`, and mirrors `left` and `right` instead. A browser does not. */
const TEXT_ALIGNMENTS = {
  start: Platform.OS === 'web' ? 'start' : 'left',
  center: 'center',
  end: Platform.OS === 'web' ? 'end' : 'right',
};

export interface AppTextProps extends Omit<TextProps, 'selectable'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof TEXT_ALIGNMENTS;
  children: ReactNode;
}

/**
 * All text. It aligns with the layout, while its first letter sets its reading order. It is never
 * selectable, so nothing reaches the clipboard without the guard.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  style,
  ...props
}: AppTextProps) {
  const palette = usePalette();
  const textAlign = TEXT_ALIGNMENTS[align] as TextStyle['textAlign'];
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...props}
      style={[
        typography[variant],
        getFontStyle(typography[variant].fontFamily),
        { color: palette[color], textAlign },
        styles.text,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Without `minWidth`, a browser lets a long word overflow its row.
  text: { minWidth: 0, writingDirection: 'auto', userSelect: 'none' },
});
