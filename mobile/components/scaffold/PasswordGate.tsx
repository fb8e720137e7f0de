import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VerifyPasswordForm } from '../form/VerifyPasswordForm';
import { Screen } from './Screen';

/**
 * Renders a sensitive screen only after the password. The check is part of the screen because
 * routes are restored after any unlock, including a biometric one.
 */
export function PasswordGate({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isVerified, setIsVerified] = useState(false);

  if (isVerified) return children;
  return (
    <Screen title={title} subtitle={t('password.promptMessage')} onBack={navigation.goBack}>
      <VerifyPasswordForm onVerified={() => setIsVerified(true)} />
    </Screen>
  );
}
