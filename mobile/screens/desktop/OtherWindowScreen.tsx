import { useFonts } from 'expo-font';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ScreenBackground } from '../../components/Glow';
import { fontAssets } from '../../theme/fonts';

export function OtherWindowScreen({ onUseHere }: { onUseHere: () => void }) {
  const { t } = useTranslation();
  // This screen is shown in place of `Startup`, which otherwise loads the fonts.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ScreenBackground>
      <EmptyState
        icon={AppWindow}
        title={t('otherWindow.title')}
        message={t('otherWindow.message')}
        action={{ label: t('otherWindow.useHere'), onPress: onUseHere }}
      />
    </ScreenBackground>
  );
}
