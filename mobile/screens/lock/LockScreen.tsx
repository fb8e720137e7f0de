import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PasswordAttemptForm } from '../../components/form/PasswordAttemptForm';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/scaffold/Screen';
import { useBiometricStatus } from '../../hooks/useBiometricStatus';
import { useLockCount } from '../../hooks/useLockCount';
import { useServices } from '../../state/services';
import { sizes, spacing } from '../../theme/tokens';

export function LockScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessionManager } = useServices();
  const { isEnabled } = useBiometricStatus();
  const lockCount = useLockCount();

  async function checkBiometrics() {
    const { status } = await sessionManager.unlockWithBiometrics(t('biometrics.prompt'));
    if (status === 'keyLost') return t('biometrics.keyLost');
    return status === 'cancelled' ? t('biometrics.failed') : undefined;
  }

  return (
    <Screen maxWidth={sizes.formColumn}>
      <View style={styles.brand}>
        <Logo size={92} hasGlow />
        <AppText role="heading" variant="display" align="center">
          {t('appName')}
        </AppText>
      </View>
      <View style={styles.form}>
        <PasswordAttemptForm
          key={lockCount}
          submitLabel={t('lock.unlock')}
          checkPassword={(password) => sessionManager.unlockWithPassword(password)}
          checkBiometrics={isEnabled ? checkBiometrics : undefined}
        />
        <Button
          variant="text"
          label={t('lock.forgot')}
          onPress={() => navigation.navigate('Recovery')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 2, justifyContent: 'flex-end', gap: spacing.xl, paddingVertical: spacing.xl },
  form: { flexGrow: 4, gap: spacing.md },
});
