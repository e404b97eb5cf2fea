import { createStore, type StoreApi } from 'zustand';

import { createEmitter, type Unsubscribe } from '../../services/subscription';

/** How long the screensaver keeps absorbing touches after the one that woke it. */
export const WAKE_GUARD_MS = 500;

export type ScreensaverPhase = 'closed' | 'open' | 'waking';

/** Opens the screensaver after a period without activity. */
export interface IdleMonitor {
  phase: StoreApi<ScreensaverPhase>;
  /** True from the end of the idle period until the next activity, also while the screensaver is inhibited. */
  isIdle: StoreApi<boolean>;
  /** Returns how many idle periods have run out. */
  getTimeoutCount: () => number;
  /** Null stops monitoring. */
  setIdleTimeout: (timeoutMs: number | null) => void;
  /** Reports a touch or a keystroke. */
  recordActivity: () => void;
  subscribeToActivity: (listener: () => void) => Unsubscribe;
  /** Closes the screensaver, and restarts the idle period. */
  wakeScreen: () => void;
  /** Keeps the screensaver closed until the returned function is called. */
  inhibitScreensaver: () => () => void;
}

export function createIdleMonitor(): IdleMonitor {
  const phase = createStore<ScreensaverPhase>(() => 'closed');
  const isIdle = createStore<boolean>(() => false);
  const inhibitors = new Set<symbol>();
  const activity = createEmitter();
  let timeoutCount = 0;
  let idleTimeoutMs: number | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function handleTimeout(): void {
    timeoutCount += 1;
    isIdle.setState(true);
    if (inhibitors.size === 0) phase.setState('open');
  }

  function restartIdlePeriod(): void {
    clearTimeout(timeoutId);
    isIdle.setState(false);
    if (idleTimeoutMs === null || phase.getState() !== 'closed') return;
    timeoutId = setTimeout(handleTimeout, idleTimeoutMs);
  }

  function closeScreensaver(): void {
    phase.setState('closed');
    restartIdlePeriod();
  }

  function wakeScreen(): void {
    restartIdlePeriod();
    if (phase.getState() !== 'open') return;
    phase.setState('waking');
    setTimeout(closeScreensaver, WAKE_GUARD_MS);
  }

  return {
    phase,
    isIdle,
    getTimeoutCount: () => timeoutCount,
    wakeScreen,
    recordActivity: () => {
      restartIdlePeriod();
      activity.emitEvent();
    },
    subscribeToActivity: activity.subscribe,
    setIdleTimeout: (timeoutMs) => {
      idleTimeoutMs = timeoutMs;
      restartIdlePeriod();
    },
    inhibitScreensaver: () => {
      const inhibitor = Symbol('inhibitor');
      inhibitors.add(inhibitor);
      wakeScreen();
      return () => {
        inhibitors.delete(inhibitor);
        restartIdlePeriod();
      };
    },
  };
}
