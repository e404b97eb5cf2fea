import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

import type { Unsubscribe } from './subscription';
import type { ItemPage, MusicItem, MusicSectionId } from '../lib/music/catalog';
import type { PlayerState, RepeatMode } from '../lib/music/playerState';

/** A null `cursor` requests the first page. */
export interface MusicCatalog {
  listSection: (sectionId: MusicSectionId, cursor: string | null) => Promise<ItemPage>;
  listTracks: (collectionId: string, cursor: string | null) => Promise<ItemPage>;
  /** Returns matches of every kind, those in the user's library first. */
  searchItems: (query: string) => Promise<MusicItem[]>;
}

export type QueuePosition = 'next' | 'last';

export interface MusicPlayer {
  /** Unchanged parts of the state keep their identity. */
  getState: () => PlayerState;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Replaces the queue with a song, a station or a whole album or playlist. */
  playItem: (item: MusicItem, isShuffled: boolean) => Promise<void>;
  /** Replaces the queue, and keeps the shuffle mode. */
  playTracks: (tracks: MusicItem[], startIndex: number) => Promise<void>;
  /** Plays `track` at once if the queue is empty or is a station. */
  enqueueTrack: (track: MusicItem, position: QueuePosition) => Promise<void>;
  resumePlayback: () => Promise<void>;
  pausePlayback: () => Promise<void>;
  skipToNext: () => Promise<void>;
  skipToPrevious: () => Promise<void>;
  skipToEntry: (entryId: string) => Promise<void>;
  seekToPosition: (positionSec: number) => Promise<void>;
  setShuffle: (isShuffled: boolean) => Promise<void>;
  setRepeatMode: (repeatMode: RepeatMode) => Promise<void>;
  /** Moves an entry to the index of `targetEntryId`. */
  moveEntry: (entryId: string, targetEntryId: string) => Promise<void>;
  removeEntry: (entryId: string) => Promise<void>;
  /** Makes the player pause at the timestamp `deadline` even if JavaScript is suspended. Null cancels. */
  setPauseDeadline: (deadline: number | null) => Promise<void>;
}

export interface AudioOutput {
  id: string;
  name: string;
  isSelected: boolean;
}

export interface OutputList {
  listOutputs: () => Promise<AudioOutput[]>;
  setOutputs: (outputIds: string[]) => Promise<void>;
}

export interface MusicSource {
  /** Rejects if the service gives no answer, so false always means that there is no subscription. */
  checkSubscription: () => Promise<boolean>;
  observeSubscription: (listener: (isSubscribed: boolean) => void) => Unsubscribe;
  catalog: MusicCatalog;
  player: MusicPlayer;
  /** Null where only the system can list outputs. */
  outputList: OutputList | null;
  /** A transparent view that opens the system's output picker when tapped. */
  OutputPicker: ComponentType<ViewProps & { label: string }> | null;
}
