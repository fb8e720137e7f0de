import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReadableFile } from '../../../src/ports/backupFiles';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormTextField';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/scaffold/Screen';
import { FilePanel } from './FilePanel';

interface RestorePasswordStepProps {
  file: ReadableFile;
  isPending: boolean;
  isInvalid: boolean;
  onPickFile: () => void;
  onSubmit: (password: string) => void;
}

export function RestorePasswordStep({
  file,
  isPending,
  isInvalid,
  onPickFile,
  onSubmit,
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
      footer={<Button label={t('restore.open')} isLoading={isPending} onPress={submitForm} />}
    >
      <FilePanel
        file={file}
        action={
          <IconButton
            icon={FolderOpen}
            label={t('restore.pickAnother')}
            isDisabled={isPending}
            onPress={onPickFile}
          />
        }
      />
      <FormTextField
        form={form}
        name="password"
        label={t('backup.passwordLabel')}
        isSecret
        autoFocus
        rules={{ required: t('restore.passwordEmpty') }}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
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
