import { useTranslation } from 'react-i18next';

import { verifyBiometrics } from '../../../src/session/biometricUnlock';
import { verifyPassword } from '../../../src/session/passwordAttempt';
import { useBiometricStatus } from '../../hooks/useBiometricStatus';
import type { PasswordPromptOptions } from '../../state/prompts';
import { useSession } from '../../state/services';
import { AppText } from '../AppText';
import { PasswordAttemptForm } from '../form/PasswordAttemptForm';
import { Sheet } from './Sheet';

export function PasswordSheet({
  title,
  allowsBiometrics,
  onResolve,
}: PasswordPromptOptions & { onResolve: (isVerified: boolean) => void }) {
  const { t } = useTranslation();
  const session = useSession();
  const { isEnabled } = useBiometricStatus();

  async function checkPassword(password: string) {
    const result = await verifyPassword(session, password);
    if (result.status === 'verified') onResolve(true);
    return result;
  }

  async function checkBiometrics() {
    return (await verifyBiometrics(session.device, title))
      ? onResolve(true)
      : t('biometrics.failed');
  }

  return (
    <Sheet title={title} onClose={() => onResolve(false)}>
      <AppText color="textSecondary">{t('password.promptMessage')}</AppText>
      <PasswordAttemptForm
        submitLabel={t('common.continue')}
        checkPassword={checkPassword}
        checkBiometrics={allowsBiometrics && isEnabled ? checkBiometrics : undefined}
      />
    </Sheet>
  );
}
