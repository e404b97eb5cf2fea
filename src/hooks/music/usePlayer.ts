import { useSyncExternalStore } from 'react';

import { getPositionSec, type PlayerState } from '../../lib/music/playerState';
import type { MusicPlayer } from '../../services/music';
import { applyTimeout } from '../../services/timeout';
import { useServices } from '../../services/useServices';
import { useIsOnline } from '../system/useIsOnline';
import { useTimeSelector } from '../time/useNow';
import { useShowToast } from '../ui/useShowToast';
import { useIsVisible } from '../ui/visibility';

/** Selects part of the player's state. The caller renders only when it changes, and only while visible. */
export function usePlayerState<Value>(selectValue: (state: PlayerState) => Value): Value {
  const { player } = useServices().music;
  const isVisible = useIsVisible();
  return useSyncExternalStore(
    (listener) => (isVisible ? player.subscribe(listener) : () => undefined),
    () => selectValue(player.getState()),
  );
}

/** Returns whole seconds, so the caller renders once a second during playback. */
export function usePositionSec(): number {
  const playerState = usePlayerState((state) => state);
  return useTimeSelector(
    (now) => Math.floor(getPositionSec(playerState, now.getTime())),
    playerState.isPlaying ? 'second' : 'minute',
  );
}

/** Returns a function that runs a player command, and tells the user if it fails. */
export function useRunPlayerCommand(): (command: (player: MusicPlayer) => Promise<void>) => void {
  const { player } = useServices().music;
  const showToast = useShowToast();
  const message = useIsOnline()
    ? 'Apple Music couldn’t do that. Try again.'
    : 'Connect to the internet to play music.';
  return (command) => void applyTimeout(command(player)).catch(() => showToast({ message }));
}
