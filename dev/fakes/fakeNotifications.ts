import type { Notifications, ScheduledNotification } from '../../src/ports/notifications';

/** Records pending notifications, and never fires them. */
export class FakeNotifications implements Notifications {
  readonly scheduled = new Map<string, ScheduledNotification>();

  async scheduleNotification(notification: ScheduledNotification) {
    this.scheduled.set(notification.notificationId, notification);
  }

  async cancelNotification(notificationId: string) {
    this.scheduled.delete(notificationId);
  }
}
