import { FakeTransport } from '../../../dev/fakes/fakeTransport';
import { FakeBackupFiles } from '../../fakes/fakeBackupFiles';
import { FakeQrScanner } from '../../fakes/FakeQrScanner';
import type { CoreTestDevice } from '../testDevice';

export function createTestBackupAdapters({ disk }: CoreTestDevice) {
  return {
    backupFiles: new FakeBackupFiles(disk.rootDirectory),
    transport: new FakeTransport(),
    QrScanner: FakeQrScanner,
  };
}
