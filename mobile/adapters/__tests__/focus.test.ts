import { AccessibilityInfo } from 'react-native';

import { focusPhoneView } from '../focus';

const sendEvent = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent');

beforeEach(() => sendEvent.mockClear());

it('moves the screen reader to a view', () => {
  const view = { isConnected: true };

  focusPhoneView(view);

  expect(sendEvent).toHaveBeenCalledWith(view, 'focus');
});

it('ignores a view that has unmounted', () => {
  focusPhoneView({ isConnected: false });

  expect(sendEvent).not.toHaveBeenCalled();
});
