import { Platform } from 'react-native';

import { shortcutsModule } from '../../native/modules/shortcuts';
import type { Widgets } from '../../src/ports/widgets';

export const phoneWidgets: Widgets = {
  controlKind: Platform.OS === 'ios' ? 'lockScreen' : 'quickSettings',
  publishConfiguration: (configuration) =>
    shortcutsModule.publishConfiguration(JSON.stringify(configuration)),
  subscribe(listener) {
    function reportPendingLink() {
      const link = shortcutsModule.takePendingLink();
      if (link) listener(link);
    }
    const subscription = shortcutsModule.addListener('linkOpened', reportPendingLink);
    reportPendingLink();
    return () => subscription.remove();
  },
};
