import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { discardPendingRecoveryCode } from '../../../src/session/recovery';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSpaceMetadata } from '../../hooks/useSpaceMetadata';
import { usePrompts } from '../../state/prompts';
import { useSession } from '../../state/services';
import { useToasts } from '../../state/toasts';
import { RecoveryCodeFlow } from '../recoveryCode/RecoveryCodeFlow';

/** Open for as long as a recovery code is pending. */
export function NewRecoveryCodeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { promptConfirmation } = usePrompts();
  const { showToast } = useToasts();
  const isCodePending = useSpaceMetadata().pendingRecoveryCode !== null;

  useLeaveGuard(async () => {
    if (!isCodePending) return true;
    const isConfirmed = await promptConfirmation({
      title: t('recoveryCode.leaveTitle'),
      message: t('recoveryCode.leaveMessage'),
      confirmLabel: t('recoveryCode.leaveConfirm'),
    });
    if (isConfirmed) await discardPendingRecoveryCode(session);
    return isConfirmed;
  });

  useEffect(() => {
    if (!isCodePending) navigation.goBack();
  }, [isCodePending, navigation]);

  return (
    <RecoveryCodeFlow
      onBack={navigation.goBack}
      onConfirmed={() => showToast({ message: t('recoveryCode.replaced') })}
    />
  );
}
