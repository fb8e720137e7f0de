import NetInfo from '@react-native-community/netinfo';

import { watchLinkModule } from '../../native/modules/watch-link';
import { WATCH_LINK_EVENTS, type WatchLink } from '../../src/ports/watch';

/** Returns undefined on a device that cannot have a watch. */
export function createPhoneWatchLink(): WatchLink | undefined {
  if (!watchLinkModule.isSupported()) return undefined;
  // By default NetInfo polls a Google address to test for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: () => watchLinkModule.isConnected(),
    publishConfiguration: (json) => watchLinkModule.publishConfiguration(json),
    listCaptures: () => watchLinkModule.listCaptures(),
    deleteCapture: (id) => watchLinkModule.deleteCapture(id),
    subscribe(listener) {
      const subscriptions = WATCH_LINK_EVENTS.map((event) =>
        watchLinkModule.addListener(event, () => listener(event)),
      );
      // A radio change, such as flight mode, can end the direct connection without a watch event.
      const unsubscribeFromNetInfo = NetInfo.addEventListener(() => listener('connectionChanged'));
      return () => {
        subscriptions.forEach((subscription) => subscription.remove());
        unsubscribeFromNetInfo();
      };
    },
  };
}
