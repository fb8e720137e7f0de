import { Platform, type TextStyle } from 'react-native';

/**
 * Returns the style that selects one of `fontFamilies`. For a script that the font lacks, a phone
 * finds the matching system font itself. A browser needs its family, weight and slant.
 */
export function getFontStyle(fontFamily: string): TextStyle {
  if (Platform.OS !== 'web') return { fontFamily };
  return {
    fontFamily: `${fontFamily}, system-ui, sans-serif`,
    fontWeight: /\d00/.exec(fontFamily)?.[0] as TextStyle['fontWeight'],
    fontStyle: fontFamily.endsWith('Italic') ? 'italic' : 'normal',
  };
}
