import { FakeBiometrics } from '../../dev/fakes/fakeBiometrics';
import { FakePermissions } from '../../dev/fakes/fakePermissions';
import { CHEAP_KDF_PARAMETERS, createNodeCrypto } from '../adapters/nodeCrypto';
import { TestDisk } from '../adapters/testDisk';
import { FakeClipboard } from '../fakes/fakeClipboard';
import { FakeClock } from '../fakes/fakeClock';
import { FakeLifecycle, type PhonePlatform } from '../fakes/fakeLifecycle';
import { registerCleanup } from './cleanup';
import { createTestNotesAdapters } from './features/notes';
import { createTestVaultAdapters } from './features/vault';
import { createTestSettingsAdapters } from './features/settings';
import { createTestBackupAdapters } from './features/backup';
import { createTestWatchAdapters } from './features/watch';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** The adapters of a fresh install: real encryption, SQLite and files, and fakes of the OS. */
export function createTestDevice(platform: PhonePlatform = 'android') {
  const device = createCoreTestDevice(platform);
  return {
    ...device,
    ...createTestNotesAdapters(device),
    ...createTestVaultAdapters(device),
    ...createTestSettingsAdapters(device),
    ...createTestBackupAdapters(device),
    ...createTestWatchAdapters(device),
  };
}

export type CoreTestDevice = ReturnType<typeof createCoreTestDevice>;

function createCoreTestDevice(platform: PhonePlatform) {
  const disk = new TestDisk();
  const clock = new FakeClock();
  const lifecycle = new FakeLifecycle(platform, clock);
  const flags = new Map<string, string>();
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
