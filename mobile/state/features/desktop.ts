import type { FieldCopies } from '../../../src/ports/fieldCopies';
import type { KeyboardShortcuts } from '../../../src/ports/keyboardShortcuts';
import type { StoragePersistence } from '../../../src/ports/storagePersistence';
import type { WindowOwnership } from '../../../src/ports/windowOwnership';

export interface DesktopAdapters {
  fieldCopies?: FieldCopies;
  keyboardShortcuts?: KeyboardShortcuts;
  storagePersistence?: StoragePersistence;
  windowOwnership?: WindowOwnership;
}
