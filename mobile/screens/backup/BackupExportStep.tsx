import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import type { CreatedBackup } from '../../../src/backup/createBackup';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/scaffold/Screen';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePrompts } from '../../state/prompts';
import { CountsTable } from './CountsTable';
import { FilePanel } from './FilePanel';
import { OutcomeScreen } from './OutcomeScreen';
import { useBackupExport } from './useBackupExport';

export function BackupExportStep({ backup }: { backup: CreatedBackup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { promptConfirmation } = usePrompts();
  const { isSaved, exportBackup } = useBackupExport(backup);
  const { file, manifest, skippedCount } = backup;
  const { saveFile, shareFile } = file;

  useLeaveGuard(
    async () =>
      isSaved ||
      promptConfirmation({
        title: t('backup.leave.title'),
        message: t('backup.leave.message'),
        confirmLabel: t('backup.leave.confirm'),
        isDestructive: true,
      }),
  );

  if (isSaved) {
    return (
      <OutcomeScreen
        icon={Check}
        color="success"
        title={t('backup.savedTitle')}
        message={t('backup.savedMessage')}
        action={{ label: t('common.done'), onPress: navigation.goBack }}
      />
    );
  }
  return (
    <Screen
      title={t('backup.readyTitle')}
      subtitle={t('backup.readyMessage')}
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            icon={FolderDown}
            label={t('backup.save')}
            onPress={() => exportBackup(saveFile)}
          />
          {shareFile && (
            <Button
              variant="outlined"
              icon={Share}
              label={t('backup.share')}
              onPress={() => exportBackup(shareFile)}
            />
          )}
        </>
      }
    >
      {skippedCount > 0 && <Notice message={t('backup.skipped', { count: skippedCount })} />}
      <FilePanel file={file} />
      <CountsTable columns={[{ title: t('restore.backup.column'), counts: manifest }]} />
    </Screen>
  );
}
