import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '../../src/ports/layoutDirection';

export const phoneLayoutDirection: LayoutDirection = {
  applyDirection(direction) {
    // Without `allowRTL(false)`, a device set to Arabic would mirror every language.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
    return I18nManager.isRTL ? 'rtl' : 'ltr';
  },
  restartApp: () => reloadAppAsync('The layout direction changed'),
};
