import { browserBackupFiles } from '../../desktop/adapters/backupFiles';
import type { BackupAdapters } from '../../mobile/state/features/backup';
import type { CoreAdapters } from '../../src/ports/adapters';
import type { DevMenu } from '../devMenu';
import { createFakeQrScanner } from '../fakes/FakeQrScanner';
import { createWindowTransport, selectDeviceStorage } from '../secondDevice';

export function createDevBackupAdapters(menu: DevMenu, adapters: CoreAdapters): BackupAdapters {
  return {
    ...selectDeviceStorage(adapters),
    backupFiles: browserBackupFiles,
    transport: createWindowTransport(menu),
    QrScanner: createFakeQrScanner(menu),
  };
}
