/** Local notifications. The app never registers for push. */
export interface Notifications {
  /** Succeeds when the notification has already fired or does not exist. */
  cancelNotification(notificationId: string): Promise<void>;
}
