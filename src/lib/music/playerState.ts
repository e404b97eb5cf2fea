import type { MusicMetadata } from './catalog';
import { SECOND_MS } from '../time/durations';

export const MAX_UP_NEXT_COUNT = 30;

export type RepeatMode = 'off' | 'all' | 'one';

export interface QueueEntry extends MusicMetadata {
  /** Unique in the queue, also for a song that is queued twice. */
  id: string;
}

export interface PlayerState {
  currentEntry: QueueEntry | null;
  /** The first `MAX_UP_NEXT_COUNT` of the `upNextCount` entries after the current one. */
  upNext: QueueEntry[];
  upNextCount: number;
  isPlaying: boolean;
  isShuffled: boolean;
  /** A station chooses its own order, and accepts no queued songs. */
  isStation: boolean;
  repeatMode: RepeatMode;
  /** The position at the timestamp `measuredAt`. */
  positionSec: number;
  measuredAt: number;
  outputNames: string[];
}

export const IDLE_PLAYER_STATE: PlayerState = {
  currentEntry: null,
  upNext: [],
  upNextCount: 0,
  isPlaying: false,
  isShuffled: false,
  isStation: false,
  repeatMode: 'off',
  positionSec: 0,
  measuredAt: 0,
  outputNames: [],
};

/** Extrapolates the position to `timestamp`, so that progress needs no events. */
export function getPositionSec(state: PlayerState, timestamp: number): number {
  const elapsedSec = state.isPlaying ? Math.max(0, timestamp - state.measuredAt) / SECOND_MS : 0;
  return Math.min(state.positionSec + elapsedSec, state.currentEntry?.durationSec ?? Infinity);
}

/** Returns the timestamp at which the current track ends, or null if it is paused or has no duration. */
export function getTrackEndTime({
  currentEntry,
  isPlaying,
  positionSec,
  measuredAt,
}: PlayerState): number | null {
  if (!isPlaying || !currentEntry?.durationSec) return null;
  return measuredAt + (currentEntry.durationSec - positionSec) * SECOND_MS;
}
