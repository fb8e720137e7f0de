import { AccessibilityInfo } from 'react-native';

import type { FocusView } from '../state/focus';

export const focusPhoneView: FocusView = (view) => {
  if (view.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
};
