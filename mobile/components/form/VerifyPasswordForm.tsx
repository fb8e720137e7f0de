import { useTranslation } from 'react-i18next';

import { verifyBiometrics } from '../../../src/session/biometricUnlock';
import { verifyPassword } from '../../../src/session/passwordAttempt';
import { useBiometricStatus } from '../../hooks/useBiometricStatus';
import { useSession } from '../../state/services';
import { PasswordAttemptForm } from './PasswordAttemptForm';

interface VerifyPasswordFormProps {
  submitLabel?: string;
  /** Accepts biometrics too, with this prompt, when they are enabled. */
  biometricPrompt?: string;
  onVerified: () => void;
}

/** Checks the open space's password before a sensitive action. */
export function VerifyPasswordForm({
  submitLabel,
  biometricPrompt,
  onVerified,
}: VerifyPasswordFormProps) {
  const { t } = useTranslation();
  const session = useSession();
  const { isEnabled } = useBiometricStatus();

  async function checkPassword(password: string) {
    const result = await verifyPassword(session, password);
    if (result.status === 'verified') onVerified();
    return result;
  }

  async function checkBiometrics(promptMessage: string) {
    return (await verifyBiometrics(session.device, promptMessage))
      ? onVerified()
      : t('biometrics.failed');
  }

  return (
    <PasswordAttemptForm
      submitLabel={submitLabel ?? t('common.continue')}
      checkPassword={checkPassword}
      checkBiometrics={
        biometricPrompt && isEnabled ? () => checkBiometrics(biometricPrompt) : undefined
      }
    />
  );
}
