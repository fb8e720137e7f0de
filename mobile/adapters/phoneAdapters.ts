import AsyncStorage from '@react-native-async-storage/async-storage';

import { KDF_PARAMETERS } from '../../src/crypto/keyDerivation';
import type { Adapters } from '../state/adapters';
import { createPhoneBackupFiles } from './backupFiles';
import { phoneBilling } from './billing';
import { phoneBiometrics } from './biometrics';
import { CameraQrScanner } from './CameraQrScanner';
import { phoneClipboard } from './clipboard';
import { systemClock } from './clock';
import { phoneCrypto } from './crypto';
import { openPhoneDatabase } from './database';
import { getDeviceLocale } from './deviceLocale';
import { phoneFiles } from './files';
import { focusPhoneView } from './focus';
import { phoneHaptics } from './haptics';
import { phoneKeepAwake } from './keepAwake';
import { phoneLayoutDirection } from './layoutDirection';
import { phoneLifecycle } from './lifecycle';
import { createPhoneNotifications } from './notifications';
import { phonePermissions } from './permissions';
import { PhoneDocumentCamera } from './PhoneDocumentCamera';
import { createPhonePhotoLibrary } from './photos';
import { createPhoneTextModel } from './textModel';
import { createPhoneTransport } from './transport';
import { createPhoneWatchLink } from './watchLink';
import { phoneWidgets } from './widgets';

export function createPhoneAdapters(): Adapters {
  return {
    backupFiles: createPhoneBackupFiles(),
    billing: phoneBilling,
    biometrics: phoneBiometrics,
    clipboard: phoneClipboard,
    clock: systemClock,
    crypto: phoneCrypto,
    deviceLocale: getDeviceLocale(),
    DocumentCamera: PhoneDocumentCamera,
    files: phoneFiles,
    flagStorage: AsyncStorage,
    focusView: focusPhoneView,
    haptics: phoneHaptics,
    kdfParameters: KDF_PARAMETERS,
    keepAwake: phoneKeepAwake,
    layoutDirection: phoneLayoutDirection,
    lifecycle: phoneLifecycle,
    notifications: createPhoneNotifications(),
    openDatabase: openPhoneDatabase,
    permissions: phonePermissions,
    photoLibrary: createPhonePhotoLibrary(),
    QrScanner: CameraQrScanner,
    textModel: createPhoneTextModel(),
    transport: createPhoneTransport(),
    watchLink: createPhoneWatchLink(),
    widgets: phoneWidgets,
  };
}
