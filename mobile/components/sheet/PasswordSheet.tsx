import { useTranslation } from 'react-i18next';

import type { PasswordPromptOptions } from '../../state/prompts';
import { AppText } from '../AppText';
import { VerifyPasswordForm } from '../form/VerifyPasswordForm';
import { Sheet } from './Sheet';

export function PasswordSheet({
  title,
  allowsBiometrics,
  onResolve,
}: PasswordPromptOptions & { onResolve: (isVerified: boolean) => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={() => onResolve(false)}>
      <AppText color="textSecondary">{t('password.promptMessage')}</AppText>
      <VerifyPasswordForm
        biometricPrompt={allowsBiometrics ? title : undefined}
        onVerified={() => onResolve(true)}
      />
    </Sheet>
  );
}
