import type { WatchAdapters } from '../../mobile/state/features/watch';
import type { CoreAdapters } from '../../src/ports/adapters';
import type { DevMenu } from '../devMenu';
import { createDevWidgets } from '../watch/devWidgets';
import { createDevWatchLink } from '../watch/WatchSimulator';

export const createDevWatchAdapters: (menu: DevMenu, adapters: CoreAdapters) => WatchAdapters = (
  menu,
) => ({ watchLink: createDevWatchLink(menu), widgets: createDevWidgets(menu) });
