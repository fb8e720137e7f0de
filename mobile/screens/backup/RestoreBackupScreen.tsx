import type { StaticScreenProps } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { restoreBackup, type RestoreResult } from '../../../src/backup/restoreBackup';
import { useSession } from '../../state/services';
import { ImportFailureScreen } from './ImportFailureScreen';
import { ImportGate, type ImportParams } from './ImportGate';
import { OutcomeScreen } from './OutcomeScreen';
import { RestorePasswordStep } from './RestorePasswordStep';
import { useImportTask } from './useImportTask';
import { usePickedBackupFile } from './usePickedBackupFile';

function RestoreFlow() {
  const { t } = useTranslation();
  const session = useSession();
  const { taskScreen, isRunning, result, startImport, clearResult } =
    useImportTask<RestoreResult>('backup');
  const { file, pickFile } = usePickedBackupFile(clearResult);

  if (taskScreen) return taskScreen;
  if (!file) {
    return (
      <OutcomeScreen
        icon={ArchiveRestore}
        color="primary"
        title={t('restore.title')}
        message={t('restore.pickMessage')}
        action={{ label: t('restore.pick'), onPress: pickFile }}
      />
    );
  }
  switch (result?.status) {
    case 'newerFormat':
    case 'insufficientStorage':
    case 'failed':
      return <ImportFailureScreen {...result} onRetry={clearResult} />;
    default:
      return (
        <RestorePasswordStep
          file={file}
          isPending={isRunning}
          isInvalid={result?.status === 'invalid'}
          onPickFile={pickFile}
          onSubmit={(password) =>
            startImport((options) => restoreBackup(session, { ...options, file, password }))
          }
        />
      );
  }
}

export function RestoreBackupScreen({ route }: StaticScreenProps<ImportParams>) {
  const { t } = useTranslation();
  return (
    <ImportGate title={t('restore.title')} {...route.params}>
      <RestoreFlow />
    </ImportGate>
  );
}
