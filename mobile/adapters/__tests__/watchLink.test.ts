import NetInfo from '@react-native-community/netinfo';

import { watchLinkModule } from '../../../native/modules/watch-link';
import { createPhoneWatchLink } from '../watchLink';

const mockListeners = new Map();
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    mockListeners.set('netInfo', listener);
    return () => mockListeners.delete('netInfo');
  },
}));
jest.mock('../../../native/modules/watch-link', () => ({
  watchLinkModule: {
    isSupported: jest.fn(() => true),
    addListener(event, listener) {
      mockListeners.set(event, listener);
      return { remove: () => mockListeners.delete(event) };
    },
  },
}));

it('is absent on a device that cannot have a watch', () => {
  watchLinkModule.isSupported.mockReturnValueOnce(false);

  expect(createPhoneWatchLink()).toBeUndefined();
});

it("turns NetInfo's polling off before anything can subscribe", () => {
  createPhoneWatchLink();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  ['captureStored', 'captureStored'],
  ['lockRequested', 'lockRequested'],
  ['connectionChanged', 'connectionChanged'],
  ['netInfo', 'connectionChanged'],
])('reports a %s event as %s', (source, expectedEvent) => {
  const listener = jest.fn();
  createPhoneWatchLink().subscribe(listener);

  mockListeners.get(source)();

  expect(listener.mock.calls).toEqual([[expectedEvent]]);
});

it('removes every listener on unsubscribe', () => {
  const unsubscribe = createPhoneWatchLink().subscribe(jest.fn());

  unsubscribe();

  expect(mockListeners.size).toBe(0);
});
