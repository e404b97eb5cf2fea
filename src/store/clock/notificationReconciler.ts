import { listRingingAlerts, redactAlarmLabels, type ClockRecords } from '../../lib/clock/alerts';
import { isPastTrigger, planNotifications } from '../../lib/clock/notificationPlan';
import { MINUTE_MS } from '../../lib/time/durations';
import { createSerialQueue } from '../../services/serialQueue';
import type { Services } from '../../services/Services';
import { applyTimeout } from '../../services/timeout';
import type { Stores } from '../stores';

/**
 * Keeps the pending notifications equal to the plan for `stores`, until the returned function is called.
 * A failed pass is repeated each minute, and `onFailure` reports the first of consecutive failures.
 */
export function startNotificationReconciler(
  { notifications, lifecycle }: Services,
  { alarms, profiles, timers }: Stores,
  onFailure: () => void,
): () => void {
  // After a force stop Android lists notifications that it will not deliver, so only these are trusted.
  const scheduledIds = new Set<string>();
  const runSerially = createSerialQueue();
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let hasFailed = false;
  let isStopped = false;

  function readRecords(): ClockRecords {
    return {
      alarms: redactAlarmLabels(alarms.getRecords(), profiles.getRecords(), null),
      timers: timers.getRecords(),
    };
  }

  /** Resolves to whether every call succeeded. One failure does not prevent the other calls. */
  async function applyPlan(): Promise<boolean> {
    const pendingIds = await notifications.listPendingIds();
    if (isStopped) return true;
    for (const id of scheduledIds) if (!pendingIds.includes(id)) scheduledIds.delete(id);

    const plan = planNotifications(readRecords(), new Date());
    const obsoleteIds = pendingIds.filter((pendingId) => !plan.some(({ id }) => id === pendingId));
    const cancellations = await Promise.allSettled(
      obsoleteIds.map((id) => notifications.cancelNotification(id)),
    );
    const additions = await Promise.allSettled(
      plan
        .filter(({ id, trigger }) => !scheduledIds.has(id) && !isPastTrigger(trigger, new Date()))
        .map(async (notification) => {
          await notifications.scheduleNotification(notification);
          scheduledIds.add(notification.id);
        }),
    );
    if (lifecycle.getState() === 'active' && listRingingAlerts(readRecords()).length === 0)
      await notifications.dismissDeliveredNotifications();
    return [...cancellations, ...additions].every(({ status }) => status === 'fulfilled');
  }

  async function runPass(): Promise<void> {
    const isApplied = await applyTimeout(applyPlan()).catch(() => false);
    clearTimeout(retryTimeoutId);
    if (!isApplied && !isStopped) {
      retryTimeoutId = setTimeout(enqueuePass, MINUTE_MS);
      if (!hasFailed) onFailure();
    }
    hasFailed = !isApplied;
  }

  function enqueuePass(): void {
    void runSerially(runPass);
  }

  const subscriptions = [alarms.state, profiles.state, timers.state, lifecycle].map((source) =>
    source.subscribe(enqueuePass),
  );
  enqueuePass();
  return () => {
    isStopped = true;
    clearTimeout(retryTimeoutId);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
