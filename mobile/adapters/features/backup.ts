import type { BackupAdapters } from '../../state/features/backup';
import { createPhoneBackupFiles } from '../backupFiles';

export function createPhoneBackupAdapters(): BackupAdapters {
  return { backupFiles: createPhoneBackupFiles() };
}
