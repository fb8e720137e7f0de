import type { WatchAdapters } from '../../state/features/watch';

export function createPhoneWatchAdapters(): WatchAdapters {
  return {};
}
