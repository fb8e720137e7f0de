import AsyncStorage from '@react-native-async-storage/async-storage';

import { systemClock } from '../../mobile/adapters/clock';
import type { Adapters } from '../../mobile/state/adapters';
import { KDF_PARAMETERS } from '../../src/crypto/keyDerivation';
import { browserBackupFiles } from './backupFiles';
import { browserClipboard } from './clipboard';
import { browserCrypto } from './crypto';
import { getBrowserLocale } from './deviceLocale';
import { interceptFieldCopies } from './fieldCopies';
import { focusBrowserView } from './focus';
import { createKeyboardShortcuts } from './keyboardShortcuts';
import { browserLayoutDirection } from './layoutDirection';
import { desktopLifecycle } from './lifecycle';
import { browserPhotoLibrary } from './photos';
import { createBrowserStorage } from './storage';
import { createWindowOwnership } from './windowOwnership';

/** Each `rootName` is a separate book in this origin's storage. */
export function createBrowserAdapters(rootName: string): Adapters {
  return {
    ...createBrowserStorage(rootName),
    backupFiles: browserBackupFiles,
    clipboard: browserClipboard,
    clock: systemClock,
    crypto: browserCrypto,
    deviceLocale: getBrowserLocale(),
    fieldCopies: interceptFieldCopies(),
    flagStorage: AsyncStorage,
    focusView: focusBrowserView,
    kdfParameters: KDF_PARAMETERS,
    keyboardShortcuts: createKeyboardShortcuts(),
    layoutDirection: browserLayoutDirection,
    lifecycle: desktopLifecycle,
    photoLibrary: browserPhotoLibrary,
    windowOwnership: createWindowOwnership(rootName),
  };
}
