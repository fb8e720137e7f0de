import type { ComponentType } from 'react';

import type { CoreAdapters } from '../../src/ports/adapters';
import type { BackupFiles } from '../../src/ports/backupFiles';
import type { Billing } from '../../src/ports/billing';
import type { DeviceLocale } from '../../src/ports/deviceLocale';
import type { FieldCopies } from '../../src/ports/fieldCopies';
import type { FlagStorage } from '../../src/ports/flagStorage';
import type { Haptics } from '../../src/ports/haptics';
import type { KeepAwake } from '../../src/ports/keepAwake';
import type { KeyboardShortcuts } from '../../src/ports/keyboardShortcuts';
import type { LayoutDirection } from '../../src/ports/layoutDirection';
import type { Permissions } from '../../src/ports/permissions';
import type { PhotoLibrary } from '../../src/ports/photos';
import type { QrScannerProps } from '../../src/ports/qrScanner';
import type { StoragePersistence } from '../../src/ports/storagePersistence';
import type { TextModel } from '../../src/ports/textModel';
import type { Transport } from '../../src/ports/transport';
import type { WatchLink } from '../../src/ports/watch';
import type { Widgets } from '../../src/ports/widgets';
import type { WindowOwnership } from '../../src/ports/windowOwnership';
import type { DocumentCameraProps } from './documentCamera';
import type { FocusView } from './focus';

/** Everything that an entry point hands to `App`. A capability that a device lacks is absent. */
export interface Adapters extends CoreAdapters {
  backupFiles: BackupFiles;
  deviceLocale: DeviceLocale;
  flagStorage: FlagStorage;
  focusView: FocusView;
  layoutDirection: LayoutDirection;
  billing?: Billing;
  DocumentCamera?: ComponentType<DocumentCameraProps>;
  fieldCopies?: FieldCopies;
  haptics?: Haptics;
  keepAwake?: KeepAwake;
  keyboardShortcuts?: KeyboardShortcuts;
  permissions?: Permissions;
  photoLibrary?: PhotoLibrary;
  QrScanner?: ComponentType<QrScannerProps>;
  storagePersistence?: StoragePersistence;
  textModel?: TextModel;
  transport?: Transport;
  watchLink?: WatchLink;
  widgets?: Widgets;
  windowOwnership?: WindowOwnership;
}
