import { StyleSheet, Text } from 'react-native';

import { parseSpans } from '../../../../src/notes/markdown/emphasis';
import { AppText, type AppTextProps } from '../../../components/AppText';
import { fontFamilies } from '../../../theme/tokens';

interface MarkdownTextProps extends Pick<AppTextProps, 'color' | 'role' | 'style'> {
  content: string;
  isBold?: boolean;
  isItalic?: boolean;
}

function getFontFamily(isBold: boolean, isItalic: boolean): string {
  if (isBold) return isItalic ? fontFamilies.serifSemiBoldItalic : fontFamilies.serifSemiBold;
  return isItalic ? fontFamilies.serifItalic : fontFamilies.serif;
}

/** One line with its emphasis. Inside italic text, emphasis is set upright. */
export function MarkdownText({
  content,
  isBold = false,
  isItalic = false,
  style,
  ...textProps
}: MarkdownTextProps) {
  return (
    <AppText variant="noteBody" style={[styles.text, style]} {...textProps}>
      {parseSpans(content).map((span, index) => (
        <Text
          key={index}
          style={{ fontFamily: getFontFamily(isBold || span.isBold, isItalic !== span.isItalic) }}
        >
          {span.text}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // A line takes the direction of its own script, whatever the app's language.
  text: { flex: 1, textAlign: 'auto', writingDirection: 'auto' },
});
