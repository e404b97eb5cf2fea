import { useEffect, useState } from 'react';

import { INITIAL_STOPWATCH, type Stopwatch } from '../../lib/clock/stopwatch';
import { useRecords, useStores } from '../../store/appState';
import { useIsVisible } from '../ui/visibility';

export function useStopwatch(): Stopwatch {
  return useRecords(useStores().stopwatch, (records) => records[0] ?? INITIAL_STOPWATCH);
}

export function useUpdateStopwatch(): (getNextValue: (stopwatch: Stopwatch, now: Date) => Stopwatch) => void {
  const { stopwatch } = useStores();
  return (getNextValue) =>
    stopwatch.updateRecords((records) => [getNextValue(records[0] ?? INITIAL_STOPWATCH, new Date())]);
}

/** Returns the time of the latest animation frame. It advances only while `isRunning` and the caller is visible. */
export function useFrameTime(isRunning: boolean): Date {
  const isActive = useIsVisible() && isRunning;
  const [frameTime, setFrameTime] = useState(() => new Date());

  useEffect(() => {
    if (!isActive) return undefined;
    const frameId = requestAnimationFrame(() => setFrameTime(new Date()));
    return () => cancelAnimationFrame(frameId);
  }, [isActive, frameTime]);

  return frameTime;
}
