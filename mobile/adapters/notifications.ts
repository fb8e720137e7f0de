import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '../../src/ports/notifications';

const CHANNEL_ID = 'reminders';

export function createPhoneNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is open is discarded.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async scheduleNotification({ notificationId, fireAt, title, channelName }) {
      if (Platform.OS === 'android') {
        await setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: AndroidImportance.DEFAULT,
        });
      }
      await scheduleNotificationAsync({
        identifier: notificationId,
        content: { title },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
      });
    },
    cancelNotification: cancelScheduledNotificationAsync,
  };
}
