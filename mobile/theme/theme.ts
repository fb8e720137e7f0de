import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import { fontFamilies, type Palette, palettes } from './tokens';

interface AppTheme extends MD3Theme {
  palette: Palette;
  navigation: NavigationTheme;
}

function createTheme(
  palette: Palette,
  paperTheme: MD3Theme,
  navigationTheme: NavigationTheme,
): AppTheme {
  const { background, surface, primary, onPrimary } = palette;
  return {
    ...paperTheme,
    palette,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.sans, letterSpacing: 0 } }),
    colors: {
      ...paperTheme.colors,
      background,
      surface,
      primary,
      onPrimary,
      onSurface: palette.text,
      outline: palette.border,
      error: palette.danger,
    },
    navigation: { ...navigationTheme, colors: { ...navigationTheme.colors, background, primary } },
  };
}

export const themes = {
  dark: createTheme(palettes.dark, MD3DarkTheme, DarkTheme),
  light: createTheme(palettes.light, MD3LightTheme, DefaultTheme),
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function usePalette(): Palette {
  return useAppTheme().palette;
}
