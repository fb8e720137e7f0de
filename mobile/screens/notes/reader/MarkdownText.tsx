import { Text } from 'react-native';

import { parseSpans } from '../../../../src/notes/markdown/emphasis';
import { AppText, type AppTextProps } from '../../../components/AppText';
import { layout } from '../../../theme/layout';
import { fonts } from '../../../theme/typography';

interface MarkdownTextProps extends Pick<AppTextProps, 'color' | 'role' | 'style'> {
  content: string;
  isBold?: boolean;
  isItalic?: boolean;
}

function getFont(isBold: boolean, isItalic: boolean) {
  if (isBold) return isItalic ? fonts.serifSemiBoldItalic : fonts.serifSemiBold;
  return isItalic ? fonts.serifItalic : fonts.serif;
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
        <Text key={index} style={getFont(isBold || span.isBold, isItalic !== span.isItalic)}>
          {span.text}
        </Text>
      ))}
    </AppText>
  );
}
