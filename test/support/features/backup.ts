import { FakeBackupFiles } from '../../fakes/fakeBackupFiles';
import type { CoreTestDevice } from '../testDevice';

export function createTestBackupAdapters({ disk }: CoreTestDevice) {
  return { backupFiles: new FakeBackupFiles(disk.rootDirectory) };
}
