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
  /** From this window width the tab bar becomes a sidebar. */
  wideBreakpoint: 900,
  formColumn: 480,
  readingColumn: 680,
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
