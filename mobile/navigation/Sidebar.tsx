import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { ScreenBackground } from '../components/Glow';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { TabList } from '../components/scaffold/TabList';
import { Touchable } from '../components/Touchable';
import { useServices } from '../state/services';
import { layout } from '../theme/layout';
import { usePalette } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';

export function Sidebar() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { sessionManager } = useServices();
  return (
    <ScreenBackground>
      <SafeAreaView style={layout.fill}>
        <View style={styles.content}>
          <View style={[layout.row, styles.brand]}>
            <Logo size={36} />
            <AppText variant="heading" allowFontScaling={false}>
              {t('appName')}
            </AppText>
          </View>
          <TabList isVertical />
          <Touchable
            onPress={() => sessionManager.lock()}
            style={[
              layout.row,
              styles.lockButton,
              { backgroundColor: palette.surface, borderColor: palette.border },
            ]}
          >
            <Icon icon={Lock} />
            <AppText variant="rowTitle" color="textSecondary" style={layout.fill}>
              {t('common.lockNow')}
            </AppText>
          </Touchable>
        </View>
      </SafeAreaView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.lg, padding: 14 },
  brand: { minHeight: 44, paddingHorizontal: spacing.sm },
  lockButton: {
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.field,
  },
});
