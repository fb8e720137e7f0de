import AsyncStorage from '@react-native-async-storage/async-storage';

import { KDF_PARAMETERS } from '../../src/crypto/keyDerivation';
import type { Adapters } from '../state/adapters';
import { phoneBiometrics } from './biometrics';
import { phoneClipboard } from './clipboard';
import { systemClock } from './clock';
import { phoneCrypto } from './crypto';
import { openPhoneDatabase } from './database';
import { getDeviceLocale } from './deviceLocale';
import { createPhoneNotesAdapters } from './features/notes';
import { createPhoneVaultAdapters } from './features/vault';
import { createPhoneSettingsAdapters } from './features/settings';
import { createPhoneBackupAdapters } from './features/backup';
import { createPhoneWatchAdapters } from './features/watch';
import { phoneFiles } from './files';
import { phoneHaptics } from './haptics';
import { phoneKeepAwake } from './keepAwake';
import { phoneLifecycle } from './lifecycle';
import { phonePermissions } from './permissions';

export function createPhoneAdapters(): Adapters {
  return {
    biometrics: phoneBiometrics,
    clipboard: phoneClipboard,
    clock: systemClock,
    crypto: phoneCrypto,
    deviceLocale: getDeviceLocale(),
    files: phoneFiles,
    flagStorage: AsyncStorage,
    haptics: phoneHaptics,
    kdfParameters: KDF_PARAMETERS,
    keepAwake: phoneKeepAwake,
    lifecycle: phoneLifecycle,
    openDatabase: openPhoneDatabase,
    permissions: phonePermissions,
    ...createPhoneNotesAdapters(),
    ...createPhoneVaultAdapters(),
    ...createPhoneSettingsAdapters(),
    ...createPhoneBackupAdapters(),
    ...createPhoneWatchAdapters(),
  };
}
