import { AppState, Platform } from 'react-native';

import type { Lifecycle } from '../../src/ports/lifecycle';

const isAndroid = Platform.OS === 'android';

export const phoneLifecycle: Lifecycle = {
  reportsSystemUiAsBackground: isAndroid,
  subscribe(listener) {
    const subscriptions = [
      AppState.addEventListener('change', (status) => {
        if (status === 'active' || status === 'inactive' || status === 'background')
          listener(status);
      }),
    ];
    if (isAndroid) subscriptions.push(AppState.addEventListener('focus', () => listener('focus')));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
