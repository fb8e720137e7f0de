import type { VaultAdapters } from '../../mobile/state/features/vault';
import type { CoreAdapters } from '../../src/ports/adapters';
import type { DevMenu } from '../devMenu';

export const createDevVaultAdapters: (
  menu: DevMenu,
  adapters: CoreAdapters,
) => VaultAdapters = () => ({});
