import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { verifyPassword } from '../../../src/session/passwordAttempt';
import { useSession } from '../../state/services';
import { PasswordAttemptForm } from '../form/PasswordAttemptForm';
import { Screen } from './Screen';

/**
 * Renders a sensitive screen only after the password. The check is part of the screen because
 * routes are restored after any unlock, including a biometric one.
 */
export function PasswordGate({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const [isVerified, setIsVerified] = useState(false);

  async function checkPassword(password: string) {
    const result = await verifyPassword(session, password);
    setIsVerified(result.status === 'verified');
    return result;
  }

  if (isVerified) return children;
  return (
    <Screen title={title} subtitle={t('password.promptMessage')} onBack={navigation.goBack}>
      <PasswordAttemptForm submitLabel={t('common.continue')} checkPassword={checkPassword} />
    </Screen>
  );
}
