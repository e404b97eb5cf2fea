import type { AccessoryStore } from './accessoryStore';
import type { TargetState } from '../../lib/home/accessory';
import { grantsEntry, isAwaitingReport } from '../../lib/home/targetState';
import { ServiceError } from '../../lib/serviceError';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/durations';
import type { HomeSource } from '../../services/home';
import type { Unsubscribe } from '../../services/subscription';
import { applyTimeout, REQUEST_TIMEOUT_MS } from '../../services/timeout';

const SPINNER_DELAY_MS = 3 * SECOND_MS;
/** After each write, further targets are merged and older reports are masked for this long. */
const WRITE_INTERVAL_MS = 400;
const FAILURE_DISPLAY_MS = MINUTE_MS;
/** Some garage doors report nothing until they have finished moving. */
const DOOR_TRAVEL_TIMEOUT_MS = 45 * SECOND_MS;

export type CommandFailure = 'busy' | 'refused' | 'noResponse';

/** Resolves to null, or to the failure. Targets that are merged into one command report a failure once. */
export type CommandSender = (accessoryId: string, target: TargetState) => Promise<CommandFailure | null>;

/** Keeps one write in flight per accessory, and never retries. */
export function createCommandSender(source: HomeSource, store: AccessoryStore): CommandSender {
  /** Has an entry for each accessory with a running command: the targets not yet written, or null. */
  const queuedTargets = new Map<string, TargetState | null>();
  const failureTimeoutIds = new Map<string, ReturnType<typeof setTimeout>>();

  async function waitForReport(accessoryId: string, target: TargetState): Promise<void> {
    let unsubscribe: Unsubscribe | undefined;
    const report = new Promise<void>((resolve) => {
      const checkState = (): void => {
        const state = store.getState().get(accessoryId)?.state ?? {};
        if (queuedTargets.get(accessoryId) || !isAwaitingReport(state, target)) resolve();
      };
      unsubscribe = store.subscribe(checkState);
      checkState();
    });
    await applyTimeout(report, target.doorTarget ? DOOR_TRAVEL_TIMEOUT_MS : REQUEST_TIMEOUT_MS).finally(
      unsubscribe,
    );
  }

  async function writeTarget(accessoryId: string, target: TargetState): Promise<void> {
    const spinnerTimeoutId = setTimeout(
      () => store.updateAccessory(accessoryId, () => ({ isSlow: true })),
      SPINNER_DELAY_MS,
    );
    try {
      await applyTimeout(source.setState(accessoryId, target));
      await waitForReport(accessoryId, target);
    } finally {
      clearTimeout(spinnerTimeoutId);
    }
  }

  async function drainQueue(accessoryId: string): Promise<void> {
    for (let target = queuedTargets.get(accessoryId); target; target = queuedTargets.get(accessoryId)) {
      queuedTargets.set(accessoryId, null);
      await writeTarget(accessoryId, target);
      await new Promise<void>((resolve) => setTimeout(resolve, WRITE_INTERVAL_MS));
    }
  }

  function finishCommand(accessoryId: string, hasFailedCommand: boolean): void {
    queuedTargets.delete(accessoryId);
    store.updateAccessory(accessoryId, () => ({ pendingState: null, isSlow: false, hasFailedCommand }));
    clearTimeout(failureTimeoutIds.get(accessoryId));
    if (!hasFailedCommand) return;
    const clearFailure = (): void => store.updateAccessory(accessoryId, () => ({ hasFailedCommand: false }));
    failureTimeoutIds.set(accessoryId, setTimeout(clearFailure, FAILURE_DISPLAY_MS));
  }

  return async (accessoryId, target) => {
    const isRunning = queuedTargets.has(accessoryId);
    if (isRunning && grantsEntry(target)) return 'busy';
    queuedTargets.set(accessoryId, { ...queuedTargets.get(accessoryId), ...target });
    store.updateAccessory(accessoryId, ({ pendingState }) => ({
      pendingState: { ...pendingState, ...target },
      hasFailedCommand: false,
    }));
    if (isRunning) return null;

    try {
      await drainQueue(accessoryId);
      finishCommand(accessoryId, false);
      return null;
    } catch (error) {
      finishCommand(accessoryId, true);
      return error instanceof ServiceError && error.kind === 'refused' ? 'refused' : 'noResponse';
    }
  };
}
