import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { NewPasswordFields } from '../../components/form/NewPasswordFields';
import { IconTile } from '../../components/IconTile';
import { RowPanel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useBiometricStatus } from '../../hooks/useBiometricStatus';
import { useLockCount } from '../../hooks/useLockCount';
import { useNewPasswordForm } from '../../hooks/useNewPasswordForm';
import { useServices } from '../../state/services';
import { sizes } from '../../theme/tokens';
import { SetupProgress } from './SetupProgress';
import { requestExistingBookPrompt } from './useExistingBookPrompt';

type SetupParams = { hasExistingBook: boolean };

function SetupPasswordForm({ hasExistingBook }: SetupParams) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessionManager } = useServices();
  const { isAvailable } = useBiometricStatus();
  const [shouldEnableBiometrics, setShouldEnableBiometrics] = useState(false);

  const passwordForm = useNewPasswordForm(async (password) => {
    const result = await sessionManager.createBook(
      password,
      shouldEnableBiometrics ? t('biometrics.enablePrompt') : undefined,
    );
    if (hasExistingBook && result.status === 'unlocked') requestExistingBookPrompt(result.session);
  });

  return (
    <Screen
      title={t('setup.title')}
      subtitle={t(hasExistingBook ? 'existingBook.setupMessage' : 'setup.message')}
      maxWidth={sizes.formColumn}
      onBack={navigation.goBack}
      headerContent={<SetupProgress step="password" />}
      footer={
        <Button
          label={t('common.continue')}
          isLoading={passwordForm.isPending}
          onPress={passwordForm.submitForm}
        />
      }
    >
      <NewPasswordFields label={t('password.label')} passwordForm={passwordForm} />
      {isAvailable && (
        <RowPanel>
          <SwitchRow
            title={t('biometrics.title')}
            subtitle={t('biometrics.subtitle')}
            leading={<IconTile icon={ScanFace} />}
            isOn={shouldEnableBiometrics}
            onChange={setShouldEnableBiometrics}
          />
        </RowPanel>
      )}
    </Screen>
  );
}

export function SetupPasswordScreen({ route }: StaticScreenProps<SetupParams>) {
  return <SetupPasswordForm key={useLockCount()} {...route.params} />;
}
