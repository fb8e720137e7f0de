import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { verifyBiometrics } from '../../../src/session/biometricUnlock';
import { verifyPassword } from '../../../src/session/passwordAttempt';
import { AppText } from '../../components/AppText';
import { PasswordAttemptForm } from '../../components/form/PasswordAttemptForm';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/scaffold/Screen';
import { useBiometricStatus } from '../../hooks/useBiometricStatus';
import { useSession } from '../../state/services';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

/**
 * Renders a locked note only after the password or biometrics. The answer is component state, so
 * every opening asks again, a restored route included, and locking an open note does not.
 */
export function NoteLockGate({ isLocked, children }: PropsWithChildren<{ isLocked: boolean }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { isEnabled } = useBiometricStatus();
  const [isOpen, setIsOpen] = useState(!isLocked);

  async function checkPassword(password: string) {
    const result = await verifyPassword(session, password);
    setIsOpen(result.status === 'verified');
    return result;
  }

  async function checkBiometrics() {
    const isVerified = await verifyBiometrics(session.device, t('noteLock.open'));
    return isVerified ? setIsOpen(true) : t('biometrics.failed');
  }

  if (isOpen) return children;
  return (
    <Screen onBack={navigation.goBack}>
      <View style={[layout.center, layout.stack, styles.heading]}>
        <IconTile icon={Lock} isLarge />
        <AppText role="heading" variant="heading" align="center">
          {t('noteLock.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('password.promptMessage')}
        </AppText>
      </View>
      <PasswordAttemptForm
        submitLabel={t('noteLock.open')}
        checkPassword={checkPassword}
        checkBiometrics={isEnabled ? checkBiometrics : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.lg } });
