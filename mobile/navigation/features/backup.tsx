import { BackupScreen } from '../../screens/backup/BackupScreen';
import { CreateBackupScreen } from '../../screens/backup/CreateBackupScreen';
import { RestoreBackupScreen } from '../../screens/backup/RestoreBackupScreen';
import { useRestoreFinalization } from '../../screens/backup/useRestoreFinalization';
import { ExistingBookScreen } from '../../screens/setup/ExistingBookScreen';
import { useExistingBookPrompt } from '../../screens/setup/useExistingBookPrompt';

export const backupRoutes = {
  Backup: BackupScreen,
  CreateBackup: CreateBackupScreen,
  RestoreBackup: RestoreBackupScreen,
  ExistingBook: ExistingBookScreen,
};

export function useBackupEffects(): void {
  useRestoreFinalization();
  useExistingBookPrompt();
}
