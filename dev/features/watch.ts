import type { WatchAdapters } from '../../mobile/state/features/watch';
import type { CoreAdapters } from '../../src/ports/adapters';
import type { DevMenu } from '../devMenu';

export const createDevWatchAdapters: (
  menu: DevMenu,
  adapters: CoreAdapters,
) => WatchAdapters = () => ({});
