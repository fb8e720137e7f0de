import { Text } from 'react-native';

import { splitAtMatches } from '../../../../src/notes/highlight';
import { AppText, type AppTextProps } from '../../../components/AppText';
import { usePalette } from '../../../theme/theme';
import { applyOpacity } from '../../../theme/tokens';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  terms: string[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps) {
  const palette = usePalette();
  const matchStyle = { color: palette.text, backgroundColor: applyOpacity(palette.primary, 0.32) };
  return (
    <AppText {...textProps}>
      {splitAtMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={matchStyle}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
