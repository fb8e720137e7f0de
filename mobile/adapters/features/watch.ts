import type { WatchAdapters } from '../../state/features/watch';
import { createPhoneWatchLink } from '../watchLink';
import { phoneWidgets } from '../widgets';

export function createPhoneWatchAdapters(): WatchAdapters {
  return { watchLink: createPhoneWatchLink(), widgets: phoneWidgets };
}
