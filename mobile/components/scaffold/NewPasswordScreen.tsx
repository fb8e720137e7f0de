import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { NewPasswordForm } from '../../hooks/useNewPasswordForm';
import { Button } from '../Button';
import { NewPasswordFields } from '../form/NewPasswordFields';
import { Screen, type ScreenProps } from './Screen';

interface NewPasswordScreenProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'children'> {
  label: string;
  passwordForm: NewPasswordForm;
}

/** A screen that takes a new password and saves it. `children` follow the fields. */
export function NewPasswordScreen({
  label,
  passwordForm,
  children,
  ...screenProps
}: NewPasswordScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      {...screenProps}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('common.save')}
          shortcut="save"
          isLoading={passwordForm.isPending}
          onPress={passwordForm.submitForm}
        />
      }
    >
      <NewPasswordFields label={label} passwordForm={passwordForm} />
      {children}
    </Screen>
  );
}
