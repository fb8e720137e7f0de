export interface ScheduledNotification {
  notificationId: string;
  /** Must be in the future: the OS drops or rejects a past time. */
  fireAt: Date;
  /** Stored by the OS in plaintext and shown on the lock screen, so it never holds user content. */
  title: string;
  /** Names this kind of notification in Android's settings. */
  channelName: string;
}

/** Local notifications. The app never registers for push. */
export interface Notifications {
  /** Replaces a pending notification that has the same id. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Succeeds when the notification has already fired or does not exist. */
  cancelNotification(notificationId: string): Promise<void>;
}
