import { Text } from 'react-native';

import { parseSpans } from '../../../../src/notes/markdown/emphasis';
import { AppText, type AppTextProps } from '../../../components/AppText';
import { getFontStyle } from '../../../theme/fontStyle';
import { layout } from '../../../theme/layout';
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
    <AppText variant="noteBody" style={[layout.fill, style]} {...textProps}>
      {parseSpans(content).map((span, index) => (
        <Text
          key={index}
          style={getFontStyle(getFontFamily(isBold || span.isBold, isItalic !== span.isItalic))}
        >
          {span.text}
        </Text>
      ))}
    </AppText>
  );
}
