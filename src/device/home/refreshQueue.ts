import { MINUTE_MS } from '../../lib/time/durations';

/** Bridges fail under a burst of requests. */
const MAX_CONCURRENT_COUNT = 3;
const RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Returns a function that queues `refreshAccessory` for each identifier, and retries those that reject. */
export function createRefreshQueue(
  refreshAccessory: (accessoryId: string) => Promise<void>,
): (accessoryIds: readonly string[]) => void {
  const queuedIds = new Set<string>();
  const failedIds = new Set<string>();
  let runningCount = 0;

  function scheduleRetry(accessoryId: string): void {
    if (failedIds.size === 0) {
      setTimeout(() => {
        enqueueRefreshes([...failedIds]);
        failedIds.clear();
      }, RETRY_DELAY_MS);
    }
    failedIds.add(accessoryId);
  }

  function startRefreshes(): void {
    for (const accessoryId of queuedIds) {
      if (runningCount === MAX_CONCURRENT_COUNT) return;
      queuedIds.delete(accessoryId);
      runningCount += 1;
      void refreshAccessory(accessoryId)
        .catch(() => scheduleRetry(accessoryId))
        .finally(() => {
          runningCount -= 1;
          startRefreshes();
        });
    }
  }

  function enqueueRefreshes(accessoryIds: readonly string[]): void {
    accessoryIds.forEach((accessoryId) => queuedIds.add(accessoryId));
    startRefreshes();
  }

  return enqueueRefreshes;
}
