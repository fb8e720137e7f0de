import type { BackupFiles } from '../../../src/ports/backupFiles';

export interface BackupAdapters {
  backupFiles: BackupFiles;
}
