import { useStore } from 'zustand';

import { SECOND_MS } from '../../lib/time/durations';
import { useSession } from '../../store/appState';
import type { SleepDuration } from '../../store/session/sleepTimer';
import { useTimeSelector } from '../time/useNow';

interface SleepTimerStatus {
  duration: SleepDuration | null;
  /** Null while the timer is not counting down. */
  timeLeft: string | null;
}

/** The caller renders only when the result of `formatTimeLeft` changes. */
export function useSleepTimer(formatTimeLeft: (remainingSec: number) => string): SleepTimerStatus {
  const { duration, deadline } = useStore(useSession().sleepTimer.state);
  const timeLeft = useTimeSelector(
    (now) =>
      deadline === null
        ? null
        : formatTimeLeft(Math.max(0, Math.floor((deadline - now.getTime()) / SECOND_MS))),
    deadline === null ? 'minute' : 'second',
  );
  return { duration, timeLeft };
}
