import type { BackupAdapters } from '../../state/features/backup';

export function createPhoneBackupAdapters(): BackupAdapters {
  return {};
}
