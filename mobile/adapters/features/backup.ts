import type { BackupAdapters } from '../../state/features/backup';
import { createPhoneBackupFiles } from '../backupFiles';
import { CameraQrScanner } from '../CameraQrScanner';
import { createPhoneTransport } from '../transport';

export function createPhoneBackupAdapters(): BackupAdapters {
  return {
    backupFiles: createPhoneBackupFiles(),
    transport: createPhoneTransport(),
    QrScanner: CameraQrScanner,
  };
}
