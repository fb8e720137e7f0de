import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/scaffold/Screen';
import { BackupFileFields, type PickedFileProps } from './BackupFileFields';

interface RestorePasswordStepProps extends PickedFileProps {
  isInvalid: boolean;
  onSubmit: (password: string) => void;
}

export function RestorePasswordStep({
  isInvalid,
  onSubmit,
  ...fileProps
}: RestorePasswordStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { password: '' } });
  const submitForm = () => void form.handleSubmit(({ password }) => onSubmit(password))();

  return (
    <Screen
      title={t('restore.passwordTitle')}
      subtitle={t('restore.passwordMessage')}
      onBack={navigation.goBack}
      footer={
        <Button label={t('restore.open')} isLoading={fileProps.isPending} onPress={submitForm} />
      }
    >
      <BackupFileFields form={form} {...fileProps} onSubmit={submitForm} />
      {isInvalid && (
        <>
          <ErrorNotice message={t('restore.invalid.title')} />
          <AppText variant="detail" color="textSecondary">
            {t('restore.invalid.message')}
          </AppText>
        </>
      )}
    </Screen>
  );
}
