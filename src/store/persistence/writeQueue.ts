import { createStore, type StoreApi } from 'zustand';

import { MINUTE_MS, SECOND_MS } from '../../lib/time/durations';
import { createSerialQueue } from '../../services/serialQueue';

const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

type Write = () => Promise<void>;

/** Runs storage writes one at a time, and retries failed ones with exponential backoff. */
export interface WriteQueue {
  status: StoreApi<{ hasFailedWrite: boolean }>;
  /** Replaces any pending write for `key`. */
  enqueueWrite: (key: string, write: Write) => void;
  /** Runs the pending writes now. Resolves to the keys whose write failed. */
  flushWrites: () => Promise<string[]>;
  cancelRetry: () => void;
}

export function createWriteQueue(): WriteQueue {
  const status = createStore(() => ({ hasFailedWrite: false }));
  const pendingWrites = new Map<string, Write>();
  const runSerially = createSerialQueue();
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  async function runPendingWrites(): Promise<string[]> {
    const writes = [...pendingWrites];
    pendingWrites.clear();
    const failedKeys: string[] = [];
    for (const [key, write] of writes) {
      try {
        await write();
      } catch {
        failedKeys.push(key);
        if (!pendingWrites.has(key)) pendingWrites.set(key, write);
      }
    }
    reportOutcome(failedKeys.length > 0);
    return failedKeys;
  }

  function reportOutcome(hasFailedWrite: boolean): void {
    cancelRetry();
    if (hasFailedWrite) retryTimeoutId = setTimeout(() => void flushWrites(), retryDelayMs);
    retryDelayMs = hasFailedWrite ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS) : INITIAL_RETRY_DELAY_MS;
    status.setState({ hasFailedWrite });
  }

  function flushWrites(): Promise<string[]> {
    return runSerially(runPendingWrites);
  }

  function cancelRetry(): void {
    clearTimeout(retryTimeoutId);
  }

  function enqueueWrite(key: string, write: Write): void {
    pendingWrites.set(key, write);
    void flushWrites();
  }

  return { status, enqueueWrite, flushWrites, cancelRetry };
}
