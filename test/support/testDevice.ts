import { FakeBilling } from '../../dev/fakes/fakeBilling';
import { FakeBiometrics } from '../../dev/fakes/fakeBiometrics';
import { createFakeCamera, type FakeCameraOptions } from '../../dev/fakes/fakeCamera';
import { FakeNotifications } from '../../dev/fakes/fakeNotifications';
import { FakePermissions } from '../../dev/fakes/fakePermissions';
import { FakeTextModel } from '../../dev/fakes/fakeTextModel';
import { FakeTransport } from '../../dev/fakes/fakeTransport';
import { FakeWatchConnection } from '../../dev/fakes/fakeWatchConnection';
import { FakeWidgets } from '../../dev/fakes/fakeWidgets';
import { CHEAP_KDF_PARAMETERS, createNodeCrypto } from '../adapters/nodeCrypto';
import { TestDisk } from '../adapters/testDisk';
import { FakeBackupFiles } from '../fakes/fakeBackupFiles';
import { FakeClipboard } from '../fakes/fakeClipboard';
import { FakeClock } from '../fakes/fakeClock';
import { FakeLayoutDirection } from '../fakes/fakeLayoutDirection';
import { FakeLifecycle, type PhonePlatform } from '../fakes/fakeLifecycle';
import { FakePhotoLibrary, TEST_JPEG_BYTES } from '../fakes/fakePhotoLibrary';
import { FakeQrScanner } from '../fakes/FakeQrScanner';
import { registerCleanup } from './cleanup';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** The adapters of a fresh install: real encryption, SQLite and files, and fakes of the OS. */
export function createTestDevice(platform: PhonePlatform = 'android', disk = new TestDisk()) {
  const clock = new FakeClock();
  const lifecycle = new FakeLifecycle(platform, clock);
  const flags = new Map<string, string>();
  const camera: FakeCameraOptions = {
    outcome: 'success',
    getJpegBytes: async () => TEST_JPEG_BYTES,
  };
  const watchConnection = new FakeWatchConnection();
  registerCleanup(() => disk.deleteAllFiles());

  return {
    disk,
    clock,
    lifecycle,
    files: disk.files,
    openDatabase: disk.openDatabase,
    crypto: createNodeCrypto(),
    kdfParameters: CHEAP_KDF_PARAMETERS,
    clipboard: new FakeClipboard(clock, lifecycle),
    biometrics: new FakeBiometrics(),
    permissions: new FakePermissions(),
    backupFiles: new FakeBackupFiles(disk.rootDirectory),
    transport: new FakeTransport(),
    QrScanner: FakeQrScanner,
    textModel: new FakeTextModel(clock),
    camera,
    DocumentCamera: createFakeCamera(camera),
    notifications: new FakeNotifications(),
    photoLibrary: new FakePhotoLibrary(lifecycle),
    watchConnection,
    watchLink: watchConnection.watchLink,
    widgets: new FakeWidgets(lifecycle.platform === 'ios' ? 'lockScreen' : 'quickSettings'),
    billing: new FakeBilling(),
    focusView: () => {},
    layoutDirection: new FakeLayoutDirection(),
    deviceLocale: {
      languageTags: ['en-GB'],
      regionCode: 'IE',
      currencyCode: 'EUR',
      firstWeekday: 1,
    },
    flagStorage: {
      getItem: async (name: string) => flags.get(name) ?? null,
      setItem: async (name: string, value: string) => void flags.set(name, value),
    },
    keepAwake: {
      wakeLockCount: 0,
      acquireWakeLock() {
        this.wakeLockCount += 1;
        return () => void (this.wakeLockCount -= 1);
      },
    },
  };
}
