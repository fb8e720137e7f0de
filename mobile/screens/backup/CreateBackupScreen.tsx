import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { createBackup, type CreatedBackup } from '../../../src/backup/createBackup';
import type { Cancelled } from '../../../src/backup/task';
import { Button } from '../../components/Button';
import { NewPasswordFields } from '../../components/form/NewPasswordFields';
import { ErrorNotice, Notice } from '../../components/Notice';
import { PasswordGate } from '../../components/scaffold/PasswordGate';
import { Screen } from '../../components/scaffold/Screen';
import { useNewPasswordForm } from '../../hooks/useNewPasswordForm';
import { useAdapters, useSession } from '../../state/services';
import { BackupExportStep } from './BackupExportStep';
import { ProgressScreen } from './ProgressScreen';
import { useTask } from './useTask';

function CreateBackupFlow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { backupFiles } = useAdapters();
  const { progress, result, startTask, cancelTask } = useTask<CreatedBackup | Cancelled>();
  const passwordForm = useNewPasswordForm(async (password) =>
    startTask((options) => createBackup(session, { ...options, backupFiles, password })),
  );

  if (progress) return <ProgressScreen progress={progress} onCancel={cancelTask} />;
  if (result?.status === 'created') return <BackupExportStep backup={result} />;
  return (
    <Screen
      title={t('backup.passwordTitle')}
      subtitle={t('backup.passwordMessage')}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorNotice message={result?.status === 'failed' ? t('backup.failed') : undefined} />
          <Button label={t('backup.start')} onPress={passwordForm.submitForm} />
        </>
      }
    >
      <NewPasswordFields label={t('backup.passwordLabel')} passwordForm={passwordForm} />
      <Notice icon={PencilLine} message={t('backup.passwordAdvice')} />
    </Screen>
  );
}

export function CreateBackupScreen() {
  const { t } = useTranslation();
  return (
    <PasswordGate title={t('backup.create')}>
      <CreateBackupFlow />
    </PasswordGate>
  );
}
