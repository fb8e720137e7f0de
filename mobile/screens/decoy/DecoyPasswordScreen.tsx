import { useNavigation } from '@react-navigation/native';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setDecoyPassword } from '../../../src/session/decoy';
import { Notice } from '../../components/Notice';
import { NewPasswordScreen } from '../../components/scaffold/NewPasswordScreen';
import { PasswordGate } from '../../components/scaffold/PasswordGate';
import { useNewPasswordForm } from '../../hooks/useNewPasswordForm';
import { useAdapters, useSession } from '../../state/services';
import { useToasts } from '../../state/toasts';

function DecoyPasswordForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { biometrics } = useAdapters();
  const session = useSession();
  const { showToast } = useToasts();
  // Read once, so that the text does not change while the screen closes after a save.
  const [isNewDecoy] = useState(() => session.getMetadata().decoy === null);

  const passwordForm = useNewPasswordForm(async (password) => {
    const { status } = await setDecoyPassword(session, password);
    const message = t(`decoy.${status}`);
    if (status === 'matchesOwnPassword' || status === 'matchesNestedDecoy') return message;
    showToast({ message });
    return navigation.goBack();
  });

  return (
    <NewPasswordScreen
      title={t(isNewDecoy ? 'decoy.create' : 'decoy.change')}
      subtitle={t(isNewDecoy ? 'decoy.createMessage' : 'decoy.changeMessage')}
      label={t('decoy.title')}
      passwordForm={passwordForm}
    >
      {isNewDecoy && biometrics && <Notice icon={ScanFace} message={t('decoy.createNotice')} />}
    </NewPasswordScreen>
  );
}

export function DecoyPasswordScreen() {
  const { t } = useTranslation();
  return (
    <PasswordGate title={t('decoy.gateTitle')}>
      <DecoyPasswordForm />
    </PasswordGate>
  );
}
