import { useSyncExternalStore } from 'react';

import { useSession } from '../../store/appState';
import { TICK_INTERVALS_MS, type TickResolution } from '../../store/session/ticker';
import { useIsVisible } from '../ui/visibility';

/** Derives a primitive from the current time. The caller renders only when it changes, and only while visible. */
export function useTimeSelector<Value extends string | number | boolean | null>(
  selectValue: (now: Date) => Value,
  resolution: TickResolution = 'minute',
): Value {
  const { ticker } = useSession();
  const isVisible = useIsVisible();
  const intervalMs = TICK_INTERVALS_MS[resolution];
  return useSyncExternalStore(
    (listener) => (isVisible ? ticker.subscribe(resolution, listener) : () => undefined),
    () => selectValue(new Date(Math.floor(Date.now() / intervalMs) * intervalMs)),
  );
}

/** Returns the start of the current minute or second. */
export function useNow(resolution: TickResolution = 'minute'): Date {
  const timestamp = useTimeSelector((now) => now.getTime(), resolution);
  return new Date(timestamp);
}
