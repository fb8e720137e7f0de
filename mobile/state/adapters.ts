import type { CoreAdapters } from '../../src/ports/adapters';
import type { DeviceLocale } from '../../src/ports/deviceLocale';
import type { FlagStorage } from '../../src/ports/flagStorage';
import type { Haptics } from '../../src/ports/haptics';
import type { KeepAwake } from '../../src/ports/keepAwake';
import type { Permissions } from '../../src/ports/permissions';
import type { NotesAdapters } from './features/notes';
import type { VaultAdapters } from './features/vault';
import type { SettingsAdapters } from './features/settings';
import type { BackupAdapters } from './features/backup';
import type { WatchAdapters } from './features/watch';
import type { DesktopAdapters } from './features/desktop';

/** Everything that an entry point hands to `App`. A capability that a device lacks is absent. */
export interface Adapters
  extends
    CoreAdapters,
    NotesAdapters,
    VaultAdapters,
    SettingsAdapters,
    BackupAdapters,
    WatchAdapters,
    DesktopAdapters {
  deviceLocale: DeviceLocale;
  flagStorage: FlagStorage;
  haptics?: Haptics;
  keepAwake?: KeepAwake;
  permissions?: Permissions;
}
