import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { themes } from '../theme/theme';
import { createRequiredContext } from './requiredContext';
import { useAdapters } from './services';

export const APPEARANCES = ['system', 'dark', 'light'] as const;
type Appearance = (typeof APPEARANCES)[number];

interface AppearanceSetting {
  appearance: Appearance;
  saveAppearance: (appearance: Appearance) => Promise<void>;
}

const [AppearanceContext, useAppearance] =
  createRequiredContext<AppearanceSetting>('AppearanceContext');
export { useAppearance };

/** Renders nothing until the stored appearance is read, so that the wrong theme never flashes. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const { flagStorage } = useAdapters();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const [appearance, setAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    flagStorage.getItem('appearance').then(
      (storedValue) =>
        setAppearance(APPEARANCES.find((value) => value === storedValue) ?? 'system'),
      () => setAppearance('system'),
    );
  }, [flagStorage]);

  async function saveAppearance(nextAppearance: Appearance) {
    await flagStorage.setItem('appearance', nextAppearance);
    setAppearance(nextAppearance);
  }

  if (!appearance) return null;
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  return (
    <AppearanceContext value={{ appearance, saveAppearance }}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </AppearanceContext>
  );
}
