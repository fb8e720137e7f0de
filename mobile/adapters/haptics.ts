import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../../src/ports/haptics';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const phoneHaptics: Haptics = {
  playFeedback(kind) {
    void (kind === 'selection' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[kind]));
  },
};
