import { MINUTE_MS, SECOND_MS } from '../../lib/time/durations';
import { createEmitter, type Unsubscribe } from '../../services/subscription';

export const TICK_INTERVALS_MS = { minute: MINUTE_MS, second: SECOND_MS };

export type TickResolution = keyof typeof TICK_INTERVALS_MS;

/** Drives every clock from one timeout, aligned to the finest resolution that has a listener. */
export interface Ticker {
  subscribe: (resolution: TickResolution, listener: () => void) => Unsubscribe;
  /** Ticks now and realigns. Timeouts do not run while the app is suspended. */
  emitTick: () => void;
}

export function createTicker(): Ticker {
  const emitters = { minute: createEmitter(), second: createEmitter() };
  // The offset makes a change of time zone count as a new minute.
  const getMinuteKey = (): string =>
    `${Math.floor(Date.now() / MINUTE_MS)} ${new Date().getTimezoneOffset()}`;
  let lastMinuteKey = getMinuteKey();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function getIntervalMs(): number | null {
    if (emitters.second.countListeners() > 0) return SECOND_MS;
    return emitters.minute.countListeners() > 0 ? MINUTE_MS : null;
  }

  function scheduleTick(): void {
    clearTimeout(timeoutId);
    const intervalMs = getIntervalMs();
    if (intervalMs === null) return;
    const isOverdue = getMinuteKey() !== lastMinuteKey;
    timeoutId = setTimeout(emitTick, isOverdue ? 0 : intervalMs - (Date.now() % intervalMs));
  }

  function emitTick(): void {
    const hasMinuteChanged = getMinuteKey() !== lastMinuteKey;
    lastMinuteKey = getMinuteKey();
    scheduleTick();
    emitters.second.emitEvent();
    if (hasMinuteChanged) emitters.minute.emitEvent();
  }

  return {
    emitTick,
    subscribe: (resolution, listener) => {
      const unsubscribe = emitters[resolution].subscribe(listener);
      scheduleTick();
      return () => {
        unsubscribe();
        scheduleTick();
      };
    },
  };
}
