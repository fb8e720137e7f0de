import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/scaffold/Screen';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/tokens';
import { LanguageChip } from '../language/LanguageChip';

const FEATURES = [
  { key: 'onlyPassword', icon: ShieldCheck, color: 'success' },
  { key: 'offline', icon: CloudOff, color: 'primary' },
  { key: 'freeDiary', icon: InfinityIcon, color: 'purple' },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startSetup = (hasExistingBook: boolean) =>
    navigation.navigate('SetupPassword', { hasExistingBook });
  return (
    <Screen
      maxWidth={sizes.formColumn}
      footer={
        <>
          <Button label={t('welcome.start')} onPress={() => startSetup(false)} />
          <Button
            variant="outlined"
            label={t('existingBook.start')}
            onPress={() => startSetup(true)}
          />
        </>
      }
    >
      <View style={styles.language}>
        <LanguageChip />
      </View>
      <View style={styles.content}>
        <View style={layout.stack}>
          <Logo size={116} hasGlow />
          <AppText role="heading" variant="wordmark" align="center" style={styles.wordmark}>
            {t('appName')}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('welcome.tagline')}
          </AppText>
        </View>
        <View style={styles.features}>
          {FEATURES.map(({ key, icon, color }) => (
            <View key={key} style={[layout.row, layout.stack]}>
              <IconTile icon={icon} color={color} />
              <AppText variant="label" style={layout.shrink}>
                {t(`welcome.${key}`)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { alignItems: 'flex-end', marginTop: -spacing.sm, marginBottom: -spacing.md },
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
  },
  wordmark: { marginTop: spacing.lg },
  features: { alignSelf: 'center', maxWidth: '100%', gap: spacing.lg },
});
