import type { TextStyle } from 'react-native';

export const palettes = {
  dark: {
    background: '#040A14',
    surface: '#0B1626',
    surfaceRaised: '#14233B',
    border: '#1A2F4D',
    text: '#F2F6FC',
    textSecondary: '#A3B3C9',
    primary: '#4DA3FF',
    onPrimary: '#03101F',
    success: '#3DDC97',
    warning: '#FFC24B',
    danger: '#FF7373',
    purple: '#AE94FF',
    rose: '#FF7AA8',
    thumb: '#FFFFFF',
    shadow: '#000000',
  },
  light: {
    background: '#F4F7FC',
    surface: '#FFFFFF',
    surfaceRaised: '#E8EFF9',
    border: '#D8E2F0',
    text: '#0B1626',
    textSecondary: '#4E5F77',
    primary: '#0A5CCB',
    onPrimary: '#FFFFFF',
    success: '#087044',
    warning: '#875500',
    danger: '#BC2727',
    purple: '#6540D2',
    rose: '#B82560',
    thumb: '#FFFFFF',
    shadow: '#0B1626',
  },
};

export type Palette = typeof palettes.dark;
export type ColorName = keyof Palette;

export const logoColors = {
  coverStart: '#6CC4FF',
  coverEnd: '#1F62F0',
  spine: '#06245E',
  latch: '#071427',
  keyhole: '#BFE3FF',
};

/** A bank card looks the same in both themes. `gradients` is indexed by its `colorIndex`. */
export const cardColors = {
  gradients: [
    { name: 'blue', start: '#1F6FEB', end: '#0B2E7A' },
    { name: 'green', start: '#0C8060', end: '#053F38' },
    { name: 'purple', start: '#7A4FE0', end: '#2F1A78' },
    { name: 'rose', start: '#CC3D6E', end: '#651438' },
    { name: 'amber', start: '#A0640F', end: '#573104' },
    { name: 'slate', start: '#46546A', end: '#151C28' },
  ],
  chip: { start: '#F3DFA2', end: '#C9A04E' },
  text: '#FFFFFF',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { tile: 12, field: 14, panel: 20, sheet: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  control: 54,
  /** Up to this window width, crowded rows use smaller type and margins. */
  smallPhoneWidth: 350,
  tabletShortSide: 600,
  /** From this window width the tab bar becomes a sidebar. */
  wideBreakpoint: 900,
  formColumn: 480,
  readingColumn: 680,
};

/** Each name is a key of `fontAssets`. A weight is a separate family, so styles set no fontWeight. */
export const fontFamilies = {
  sans: 'Inter_400Regular',
  sansMedium: 'Inter_500Medium',
  sansSemiBold: 'Inter_600SemiBold',
  serif: 'Newsreader_400Regular',
  serifItalic: 'Newsreader_400Regular_Italic',
  serifSemiBold: 'Newsreader_600SemiBold',
  serifSemiBoldItalic: 'Newsreader_600SemiBold_Italic',
  monospace: 'JetBrainsMono_500Medium',
} as const;

export const typography = {
  wordmark: { fontFamily: fontFamilies.serifSemiBold, fontSize: 44, lineHeight: 52 },
  display: { fontFamily: fontFamilies.serifSemiBold, fontSize: 34, lineHeight: 40 },
  heading: { fontFamily: fontFamilies.serifSemiBold, fontSize: 26, lineHeight: 32 },
  noteTitle: { fontFamily: fontFamilies.serifSemiBold, fontSize: 20, lineHeight: 25 },
  noteBody: { fontFamily: fontFamilies.serif, fontSize: 19, lineHeight: 29 },
  figure: { fontFamily: fontFamilies.sansSemiBold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fontFamilies.sansSemiBold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fontFamilies.sansMedium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.sans, fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: fontFamilies.sans, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.sansMedium, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: fontFamilies.sansSemiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.sansMedium, fontSize: 12, lineHeight: 16 },
  // The font's programming ligatures would draw "!=" in a password as one sign.
  secret: {
    fontFamily: fontFamilies.monospace,
    fontSize: 17,
    lineHeight: 24,
    fontVariant: ['no-contextual'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Titles grow less than body text, as the system's own do, so that a word still fits a line. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  wordmark: 1.1,
  display: 1.3,
  heading: 1.5,
  noteTitle: 1.7,
};

/** The opacity of an accent colour behind text or an icon of the same colour. */
const TINT_OPACITY = 0.14;

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity = TINT_OPACITY): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
