import type { SettingsAdapters } from '../../mobile/state/features/settings';
import type { CoreAdapters } from '../../src/ports/adapters';
import type { DevMenu } from '../devMenu';

export const createDevSettingsAdapters: (
  menu: DevMenu,
  adapters: CoreAdapters,
) => SettingsAdapters = () => ({});
