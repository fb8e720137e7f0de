import type { CoreAdapters } from '../../src/ports/adapters';
import type { DeviceLocale } from '../../src/ports/deviceLocale';
import type { FlagStorage } from '../../src/ports/flagStorage';
import type { Haptics } from '../../src/ports/haptics';
import type { KeepAwake } from '../../src/ports/keepAwake';
import type { Permissions } from '../../src/ports/permissions';

/** Everything that an entry point hands to `App`. A capability that a device lacks is absent. */
export interface Adapters extends CoreAdapters {
  deviceLocale: DeviceLocale;
  flagStorage: FlagStorage;
  haptics?: Haptics;
  keepAwake?: KeepAwake;
  permissions?: Permissions;
}
