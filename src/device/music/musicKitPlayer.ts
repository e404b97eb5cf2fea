import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { mapPlayerState } from './mapPlayerState';
import { requireBridge } from './requireBridge';
import { musicKitBridge } from '../../../modules/music-kit-bridge';
import type { MusicItem } from '../../lib/music/catalog';
import { IDLE_PLAYER_STATE } from '../../lib/music/playerState';
import type { MusicPlayer } from '../../services/music';
import { createSerialQueue } from '../../services/serialQueue';
import { applyTimeout } from '../../services/timeout';

function serializeItems(items: MusicItem[]): string {
  return JSON.stringify({ data: items.map(({ resource }) => resource) });
}

export function createMusicKitPlayer(): MusicPlayer {
  const { getState, setState, subscribe } = createStore(() => IDLE_PLAYER_STATE);
  let queuedItems: MusicItem[] = [];
  let hasQueue = false;
  const runSerially = createSerialQueue();

  musicKitBridge?.addListener('onPlayerChange', (nativeState) => {
    hasQueue = nativeState.currentEntry !== null;
    setState(replaceEqualDeep(getState(), mapPlayerState(nativeState, queuedItems)));
  });

  /** MusicKit can misplace an entry if edits overlap, so each edit waits for the previous one. */
  function editQueue(applyEdit: () => Promise<void>): Promise<void> {
    return runSerially(() => applyTimeout(applyEdit()));
  }

  async function replaceQueue(items: MusicItem[], startIndex: number | null): Promise<void> {
    queuedItems = items;
    await requireBridge().playResources(items[0]?.kind ?? 'song', serializeItems(items), startIndex);
    hasQueue = true;
  }

  return {
    getState,
    subscribe,
    playItem: (item, isShuffled) =>
      editQueue(async () => {
        await requireBridge().setShuffle(isShuffled);
        await replaceQueue([item], null);
      }),
    playTracks: (tracks, startIndex) => editQueue(() => replaceQueue(tracks, startIndex)),
    enqueueTrack: (track, position) =>
      editQueue(() => {
        if (!hasQueue || queuedItems[0]?.kind === 'station') return replaceQueue([track], null);
        queuedItems = [...queuedItems, track];
        return requireBridge().enqueueTracks(serializeItems([track]), position === 'next');
      }),
    moveEntry: (entryId, targetEntryId) => editQueue(() => requireBridge().moveEntry(entryId, targetEntryId)),
    removeEntry: (entryId) => editQueue(() => requireBridge().removeEntry(entryId)),
    resumePlayback: () => requireBridge().resumePlayback(),
    pausePlayback: () => requireBridge().pausePlayback(),
    skipToNext: () => requireBridge().skipToNext(),
    skipToPrevious: () => requireBridge().skipToPrevious(),
    skipToEntry: (entryId) => requireBridge().skipToEntry(entryId),
    seekToPosition: (positionSec) => {
      // Keeps the seek bar from returning to the old position until the next event.
      setState({ positionSec, measuredAt: Date.now() });
      return requireBridge().seekToPosition(positionSec);
    },
    setShuffle: (isShuffled) => requireBridge().setShuffle(isShuffled),
    setRepeatMode: (repeatMode) => requireBridge().setRepeatMode(repeatMode),
    setPauseDeadline: (deadline) => requireBridge().setPauseDeadline(deadline),
  };
}
