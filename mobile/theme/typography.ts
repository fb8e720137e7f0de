import { Platform, type TextStyle } from 'react-native';

/**
 * `family` is a key of `fontAssets`, which holds one weight and style. For a script that it lacks,
 * a phone finds the matching system font itself, and a browser has to be told.
 */
function createFont(family: string, fontWeight: '400' | '500' | '600', fontStyle?: 'italic') {
  return Platform.OS === 'web'
    ? { fontFamily: `${family}, system-ui, sans-serif`, fontWeight, fontStyle }
    : { fontFamily: family };
}

export const fonts = {
  sans: createFont('Inter_400Regular', '400'),
  sansMedium: createFont('Inter_500Medium', '500'),
  sansSemiBold: createFont('Inter_600SemiBold', '600'),
  serif: createFont('Newsreader_400Regular', '400'),
  serifItalic: createFont('Newsreader_400Regular_Italic', '400', 'italic'),
  serifSemiBold: createFont('Newsreader_600SemiBold', '600'),
  serifSemiBoldItalic: createFont('Newsreader_600SemiBold_Italic', '600', 'italic'),
  monospace: createFont('JetBrainsMono_500Medium', '500'),
};

export const typography = {
  wordmark: { ...fonts.serifSemiBold, fontSize: 44, lineHeight: 52 },
  display: { ...fonts.serifSemiBold, fontSize: 34, lineHeight: 40 },
  heading: { ...fonts.serifSemiBold, fontSize: 26, lineHeight: 32 },
  noteTitle: { ...fonts.serifSemiBold, fontSize: 20, lineHeight: 25 },
  noteBody: { ...fonts.serif, fontSize: 19, lineHeight: 29 },
  figure: { ...fonts.sansSemiBold, fontSize: 20, lineHeight: 26 },
  title: { ...fonts.sansSemiBold, fontSize: 16, lineHeight: 22 },
  rowTitle: { ...fonts.sansMedium, fontSize: 16, lineHeight: 22 },
  body: { ...fonts.sans, fontSize: 16, lineHeight: 23 },
  detail: { ...fonts.sans, fontSize: 14, lineHeight: 20 },
  label: { ...fonts.sansMedium, fontSize: 14, lineHeight: 20 },
  labelStrong: { ...fonts.sansSemiBold, fontSize: 14, lineHeight: 20 },
  caption: { ...fonts.sansMedium, fontSize: 12, lineHeight: 16 },
  // The font's programming ligatures would draw "!=" in a password as one sign.
  secret: { ...fonts.monospace, fontSize: 17, lineHeight: 24, fontVariant: ['no-contextual'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
