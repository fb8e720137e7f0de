import { browserBackupFiles } from '../../desktop/adapters/backupFiles';
import type { BackupAdapters } from '../../mobile/state/features/backup';
import type { CoreAdapters } from '../../src/ports/adapters';
import type { DevMenu } from '../devMenu';

export const createDevBackupAdapters: (
  menu: DevMenu,
  adapters: CoreAdapters,
) => BackupAdapters = () => ({ backupFiles: browserBackupFiles });
