import { BackupScreen } from '../../screens/backup/BackupScreen';
import { CreateBackupScreen } from '../../screens/backup/CreateBackupScreen';
import { RestoreBackupScreen } from '../../screens/backup/RestoreBackupScreen';
import { useRestoreFinalization } from '../../screens/backup/useRestoreFinalization';
import { ExistingBookScreen } from '../../screens/setup/ExistingBookScreen';
import { useExistingBookPrompt } from '../../screens/setup/useExistingBookPrompt';
import { ReceiveBookScreen } from '../../screens/transfer/ReceiveBookScreen';
import { SendBookScreen } from '../../screens/transfer/SendBookScreen';
import { TransferScreen } from '../../screens/transfer/TransferScreen';

export const backupRoutes = {
  Backup: BackupScreen,
  CreateBackup: CreateBackupScreen,
  RestoreBackup: RestoreBackupScreen,
  Transfer: TransferScreen,
  SendBook: SendBookScreen,
  ReceiveBook: ReceiveBookScreen,
  ExistingBook: ExistingBookScreen,
};

export function useBackupEffects(): void {
  useRestoreFinalization();
  useExistingBookPrompt();
}
