import type { PlannedNotification } from '../lib/clock/notificationPlan';

/** Local notifications, which the system delivers also while the app is not running. */
export interface NotificationService {
  listPendingIds: () => Promise<string[]>;
  /** Replaces a pending notification that has the same `id`. */
  scheduleNotification: (notification: PlannedNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Removes the delivered notifications, which also ends their sound on Android. */
  dismissDeliveredNotifications: () => Promise<void>;
}
