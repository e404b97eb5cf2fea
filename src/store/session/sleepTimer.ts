import { createStore, type StoreApi } from 'zustand';

import { getTrackEndTime } from '../../lib/music/playerState';
import { MINUTE_MS } from '../../lib/time/durations';
import type { MusicPlayer } from '../../services/music';
import type { Unsubscribe } from '../../services/subscription';
import type { LifecycleSource } from '../../services/system';

/** The player can report the next track slightly before the extrapolated end of the current one. */
const TRACK_END_TOLERANCE_MS = 1500;

export const SLEEP_DURATIONS = [15, 30, 60, 'endOfTrack'] as const;

/** Minutes, or the rest of the current track. */
export type SleepDuration = (typeof SLEEP_DURATIONS)[number];

interface SleepTimerState {
  /** Null while the timer is off. */
  duration: SleepDuration | null;
  /** A timestamp. Also null while an end-of-track timer's track is paused. */
  deadline: number | null;
}

/** Pauses the music at a deadline, whichever screen or profile is showing. */
export interface SleepTimer {
  state: StoreApi<SleepTimerState>;
  startTimer: (duration: SleepDuration) => void;
  cancelTimer: () => void;
}

export function createSleepTimer(player: MusicPlayer, lifecycle: LifecycleSource): SleepTimer {
  const state = createStore<SleepTimerState>(() => ({ duration: null, deadline: null }));
  let subscriptions: Unsubscribe[] = [];
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function setDeadline(deadline: number | null): void {
    clearTimeout(timeoutId);
    if (deadline !== null) timeoutId = setTimeout(expireTimer, deadline - Date.now());
    state.setState({ deadline });
    void player.setPauseDeadline(deadline);
  }

  function cancelTimer(): void {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    state.setState({ duration: null });
    setDeadline(null);
  }

  function expireTimer(): void {
    cancelTimer();
    void player.pausePlayback();
  }

  function checkDeadline(): void {
    const { duration, deadline } = state.getState();
    const followsTrack = duration === 'endOfTrack';
    if (deadline !== null && deadline - Date.now() <= (followsTrack ? TRACK_END_TOLERANCE_MS : 0))
      expireTimer();
    else if (followsTrack && player.getState().currentEntry?.isLive) cancelTimer();
    else setDeadline(followsTrack ? getTrackEndTime(player.getState()) : deadline);
  }

  return {
    state,
    cancelTimer,
    startTimer: (duration) => {
      cancelTimer();
      subscriptions = [player.subscribe(checkDeadline), lifecycle.subscribe(checkDeadline)];
      state.setState({ duration });
      setDeadline(
        duration === 'endOfTrack' ? getTrackEndTime(player.getState()) : Date.now() + duration * MINUTE_MS,
      );
    },
  };
}
