import { AppState, Platform } from 'react-native';

import { phoneLifecycle } from '../lifecycle';

const EXPECTED_EVENTS = {
  android: ['background', 'active', 'focus'],
  ios: ['background', 'active'],
};

it('forwards state changes, and window focus on Android', () => {
  const handlers = {};
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((type, handler) => (handlers[type] = handler));
  const events = [];
  phoneLifecycle.subscribe((event) => events.push(event));

  for (const status of ['background', 'unknown', 'active']) handlers.change(status);
  handlers.focus?.();

  expect(events).toEqual(EXPECTED_EVENTS[Platform.OS]);
});
