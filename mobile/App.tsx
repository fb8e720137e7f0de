import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DirectionView } from './components/DirectionView';
import { ErrorBoundary, ErrorScreen } from './components/ErrorBoundary';
import { useStartup } from './hooks/useStartup';
import { DeviceEffects } from './navigation/DeviceEffects';
import { RootNavigator } from './navigation/RootNavigator';
import { StoragePersistenceGate } from './screens/desktop/StoragePersistenceGate';
import { WindowOwnershipGate } from './screens/desktop/WindowOwnershipGate';
import type { Adapters } from './state/adapters';
import { AppearanceProvider } from './state/appearance';
import { LanguageProvider } from './state/language';
import { AdaptersContext, ServicesContext } from './state/services';
import { fontAssets } from './theme/fonts';
import { layout } from './theme/layout';

interface AppProps {
  adapters: Adapters;
  /** Called when the first screen has rendered. */
  onReady?: () => void;
}

function Startup({ onReady }: Pick<AppProps, 'onReady'>) {
  const { t } = useTranslation();
  const { startup, retryStartup } = useStartup();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLoading = startup.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) onReady?.();
  }, [isLoading, onReady]);

  if (isLoading) return null;
  if (startup.status !== 'ready')
    return (
      <ErrorScreen
        title={t('errors.startTitle')}
        message={t('errors.startMessage')}
        onRetry={retryStartup}
      />
    );
  return (
    <ServicesContext value={startup.services}>
      <ErrorBoundary onReset={() => startup.services.sessionManager.lock()}>
        <StoragePersistenceGate>
          <RootNavigator />
        </StoragePersistenceGate>
        <DeviceEffects />
      </ErrorBoundary>
    </ServicesContext>
  );
}

export function App({ adapters, onReady }: AppProps) {
  return (
    <AdaptersContext value={adapters}>
      <LanguageProvider>
        <DirectionView style={layout.fill}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <AppearanceProvider>
                  <WindowOwnershipGate>
                    <Startup onReady={onReady} />
                  </WindowOwnershipGate>
                </AppearanceProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </DirectionView>
      </LanguageProvider>
    </AdaptersContext>
  );
}
