import type { WatchLink } from '../../../src/ports/watch';
import type { Widgets } from '../../../src/ports/widgets';

export interface WatchAdapters {
  watchLink?: WatchLink;
  widgets?: Widgets;
}
