import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useState } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { DirectionView } from '../mobile/components/DirectionView';
import { useObservable } from '../mobile/hooks/useObservable';
import { layout } from '../mobile/theme/layout';
import { themes } from '../mobile/theme/theme';
import type { Haptics } from '../src/ports/haptics';
import { WatchClient, type WatchClientAdapters } from '../src/watch/watchClient';
import { Message } from './components/Message';
import { DEFAULT_LABELS, LabelsContext } from './labels';
import { PairedNavigator } from './PairedNavigator';

/** An unlit pixel merges with the bezel and draws no power. */
const BACKGROUND_COLOR = 'black';

export interface WearAdapters extends WatchClientAdapters {
  haptics?: Haptics;
}

export function WearApp({ adapters }: { adapters: WearAdapters }) {
  const [client] = useState(() => new WatchClient(adapters));
  const { isLoaded, configuration } = useObservable(client.state);
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
  });
  const labels = { ...DEFAULT_LABELS, ...configuration?.labels };
  const isReady = isLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => client.startSyncing(), [client]);

  const content = configuration?.pairing ? (
    <PairedNavigator
      client={client}
      clock={adapters.clock}
      haptics={adapters.haptics}
      currency={configuration.pairing.currency}
      locale={configuration.locale}
    />
  ) : (
    <Message
      icon={Smartphone}
      color="primary"
      title={labels.unpairedTitle}
      message={labels.unpairedMessage}
    />
  );

  return (
    <ThemeProvider theme={themes.dark}>
      <LabelsContext value={labels}>
        <DirectionView
          direction={configuration?.direction ?? 'ltr'}
          style={[layout.fill, { backgroundColor: BACKGROUND_COLOR }]}
        >
          {isReady && content}
        </DirectionView>
      </LabelsContext>
    </ThemeProvider>
  );
}
