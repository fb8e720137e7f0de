import { FakeWatchConnection } from '../../../dev/fakes/fakeWatchConnection';
import { FakeWidgets } from '../../../dev/fakes/fakeWidgets';
import type { CoreTestDevice } from '../testDevice';

export function createTestWatchAdapters({ lifecycle }: CoreTestDevice) {
  const watchConnection = new FakeWatchConnection();
  return {
    watchConnection,
    watchLink: watchConnection.watchLink,
    widgets: new FakeWidgets(lifecycle.platform === 'ios' ? 'lockScreen' : 'quickSettings'),
  };
}
