import type { FakeContext } from './fakeContext';
import { isPastTrigger, type PlannedNotification } from '../../src/lib/clock/notificationPlan';
import type { NotificationService } from '../../src/services/notifications';

export interface FakeNotifications extends NotificationService {
  listPending: () => PlannedNotification[];
  /** Notifications with a date trigger that has passed, until they are dismissed. */
  listDelivered: () => PlannedNotification[];
}

export function createFakeNotifications(context: FakeContext): FakeNotifications {
  let notifications: PlannedNotification[] = [];
  const isDelivered = ({ trigger }: PlannedNotification): boolean => isPastTrigger(trigger, new Date());
  const listPending = (): PlannedNotification[] => notifications.filter((item) => !isDelivered(item));
  const removePending = (id: string): void => {
    notifications = notifications.filter((item) => item.id !== id || isDelivered(item));
  };

  return {
    listPending,
    listDelivered: () => notifications.filter(isDelivered),
    listPendingIds: () => Promise.resolve(listPending().map(({ id }) => id)),
    scheduleNotification: async (notification) => {
      await context.simulateCall('notifications');
      removePending(notification.id);
      notifications.push(notification);
    },
    cancelNotification: async (id) => {
      await context.simulateCall('notifications');
      removePending(id);
    },
    dismissDeliveredNotifications: () => {
      notifications = listPending();
      return Promise.resolve();
    },
  };
}
