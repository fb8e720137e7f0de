import type { BackupAdapters } from '../../mobile/state/features/backup';
import type { DevMenu } from '../devMenu';
import { createFakeQrScanner } from '../fakes/FakeQrScanner';
import { createWindowTransport } from '../windowTransport';

export function createDevBackupAdapters(
  menu: DevMenu,
  { backupFiles }: BackupAdapters,
): BackupAdapters {
  return {
    backupFiles,
    transport: createWindowTransport(menu),
    QrScanner: createFakeQrScanner(menu),
  };
}
