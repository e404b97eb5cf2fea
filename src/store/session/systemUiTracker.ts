/** Opening system settings resolves before the app leaves the foreground. */
const GRACE_PERIOD_MS = 2000;

/** Distinguishes system UI that the app opened from the user leaving the app. */
export interface SystemUiTracker {
  /** Marks `request`, such as a permission prompt, as showing system UI. */
  trackRequest: <Result>(request: Promise<Result>) => Promise<Result>;
  isSystemUiOpen: () => boolean;
}

export function createSystemUiTracker(): SystemUiTracker {
  let pendingCount = 0;
  let lastSettledAt = -Infinity;
  return {
    trackRequest: (request) => {
      pendingCount += 1;
      return request.finally(() => {
        pendingCount -= 1;
        lastSettledAt = Date.now();
      });
    },
    isSystemUiOpen: () => pendingCount > 0 || Math.abs(Date.now() - lastSettledAt) < GRACE_PERIOD_MS,
  };
}
