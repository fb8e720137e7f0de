import {
  cancelScheduledNotificationAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneNotifications } from '../notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
  notificationId: 'a1',
  fireAt: new Date(2027, 2, 25, 9),
  title: 'A card needs attention',
  channelName: 'Reminders',
};

beforeEach(() => jest.clearAllMocks());

it('schedules a date trigger whose content is only the title', async () => {
  await createPhoneNotifications().scheduleNotification(NOTIFICATION);

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a1',
    content: { title: 'A card needs attention' },
    trigger: { type: 'date', date: new Date(2027, 2, 25, 9), channelId: 'reminders' },
  });
});

it('creates the channel on Android only', async () => {
  await createPhoneNotifications().scheduleNotification(NOTIFICATION);

  expect(setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['reminders', { name: 'Reminders', importance: 5 }]], ios: [] }),
  );
});

it('cancels by id', async () => {
  await createPhoneNotifications().cancelNotification('a1');

  expect(cancelScheduledNotificationAsync).toHaveBeenCalledWith('a1');
});

it('shows a notification that fires while the app is open', async () => {
  createPhoneNotifications();

  const [handler] = setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});
