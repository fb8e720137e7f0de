import AsyncStorage from '@react-native-async-storage/async-storage';

import { systemClock } from '../../mobile/adapters/clock';
import { getDeviceLocale } from '../../mobile/adapters/deviceLocale';
import { phoneLifecycle } from '../../mobile/adapters/lifecycle';
import { KDF_PARAMETERS } from '../../src/crypto/keyDerivation';
import { browserClipboard } from './clipboard';
import { browserCrypto } from './crypto';
import { openBrowserDatabase } from './database';
import { browserFiles } from './files';

export function createBrowserAdapters() {
  return {
    clipboard: browserClipboard,
    clock: systemClock,
    crypto: browserCrypto,
    deviceLocale: getDeviceLocale(),
    files: browserFiles,
    flagStorage: AsyncStorage,
    kdfParameters: KDF_PARAMETERS,
    lifecycle: phoneLifecycle,
    openDatabase: openBrowserDatabase,
  };
}
