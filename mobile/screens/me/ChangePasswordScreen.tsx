import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { changePassword } from '../../../src/session/changePassword';
import { NewPasswordScreen } from '../../components/scaffold/NewPasswordScreen';
import { PasswordGate } from '../../components/scaffold/PasswordGate';
import { useNewPasswordForm } from '../../hooks/useNewPasswordForm';
import { useSession } from '../../state/services';
import { useToasts } from '../../state/toasts';

function ChangePasswordForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, cipher } = useSession();
  const { showToast } = useToasts();

  const passwordForm = useNewPasswordForm(async (password) => {
    const { status } = await changePassword(device, cipher, password);
    if (status === 'matchesDecoy') return t('password.matchesDecoy');
    showToast({ message: t('me.passwordChanged') });
    return navigation.goBack();
  });

  return (
    <NewPasswordScreen
      title={t('me.changePassword')}
      subtitle={t('me.changePasswordMessage')}
      label={t('password.newLabel')}
      passwordForm={passwordForm}
    />
  );
}

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  return (
    <PasswordGate title={t('me.changePassword')}>
      <ChangePasswordForm />
    </PasswordGate>
  );
}
