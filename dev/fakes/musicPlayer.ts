import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';

import type { FakeContext } from './fakeContext';
import { createFakeQueue } from './musicQueue';
import { isCollection, type MusicItem } from '../../src/lib/music/catalog';
import {
  getPositionSec,
  getTrackEndTime,
  IDLE_PLAYER_STATE,
  type PlayerState,
} from '../../src/lib/music/playerState';
import type { MusicPlayer } from '../../src/services/music';
import { listSampleItems, listSampleTracks, sliceList } from '../sample/music';

type StatePatch = Partial<PlayerState>;

export interface FakeMusicPlayer extends MusicPlayer {
  clearQueue: () => void;
  setOutputNames: (outputNames: string[]) => void;
}

/** Plays nothing, but advances through its queue in time. */
export function createFakeMusicPlayer({ householdSize, simulateNetworkCall }: FakeContext): FakeMusicPlayer {
  const { getState, setState, subscribe } = createStore(() => IDLE_PLAYER_STATE);
  const queue = createFakeQueue();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function updateState(patch?: StatePatch): void {
    const measuredAt = Date.now();
    const positionSec = getPositionSec(getState(), measuredAt);
    setState((state) =>
      replaceEqualDeep(state, { ...state, ...queue.getSnapshot(), positionSec, measuredAt, ...patch }),
    );
    clearTimeout(timeoutId);
    const endTime = getTrackEndTime(getState());
    if (endTime !== null) timeoutId = setTimeout(finishTrack, endTime - measuredAt);
  }

  function advanceQueue(): StatePatch {
    const { upNext, isPlaying, repeatMode } = getState();
    queue.selectNext();
    return { positionSec: 0, isPlaying: isPlaying && (upNext.length > 0 || repeatMode !== 'off') };
  }

  function finishTrack(): void {
    updateState(getState().repeatMode === 'one' ? { positionSec: 0 } : advanceQueue());
  }

  function replaceQueue(
    items: MusicItem[],
    startIndex: number | null,
    isShuffled = getState().isShuffled,
  ): StatePatch {
    queue.replaceItems(items, startIndex, isShuffled);
    return {
      isShuffled,
      isPlaying: items.length > 0,
      isStation: items[0]?.kind === 'station',
      positionSec: 0,
    };
  }

  function applyCommand(patch?: StatePatch): Promise<void> {
    updateState(patch);
    return Promise.resolve();
  }

  function editQueue(applyEdit: () => void, patch?: StatePatch): Promise<void> {
    applyEdit();
    return applyCommand(patch);
  }

  if (householdSize === 'empty') updateState({ outputNames: ['This device'] });
  else {
    queue.replaceItems(sliceList(listSampleItems('song')), 0, false);
    updateState({ positionSec: 88, outputNames: ['Kitchen', 'Living room'] });
  }

  return {
    getState,
    subscribe,
    clearQueue: () => updateState(replaceQueue([], null)),
    setOutputNames: (outputNames) => updateState({ outputNames }),
    playItem: async (item, isShuffled) => {
      await simulateNetworkCall('music');
      const items = isCollection(item) ? sliceList(listSampleTracks(item.id, householdSize)) : [item];
      updateState(replaceQueue(items, null, isShuffled));
    },
    playTracks: async (tracks, startIndex) => {
      await simulateNetworkCall('music');
      updateState(replaceQueue(tracks, startIndex));
    },
    enqueueTrack: async (track, position) => {
      await simulateNetworkCall('music');
      const { currentEntry, isStation } = getState();
      if (!currentEntry || isStation) updateState(replaceQueue([track], 0));
      else await editQueue(() => queue.insertItem(track, position));
    },
    resumePlayback: () => simulateNetworkCall('music').then(() => updateState({ isPlaying: true })),
    pausePlayback: () => applyCommand({ isPlaying: false }),
    skipToNext: () => applyCommand(advanceQueue()),
    skipToPrevious: () => editQueue(queue.selectPrevious, { positionSec: 0 }),
    skipToEntry: (entryId) =>
      editQueue(() => queue.selectEntry(entryId), { positionSec: 0, isPlaying: true }),
    seekToPosition: (positionSec) => applyCommand({ positionSec }),
    setShuffle: (isShuffled) => editQueue(() => queue.setShuffle(isShuffled), { isShuffled }),
    setRepeatMode: (repeatMode) => applyCommand({ repeatMode }),
    moveEntry: (entryId, targetEntryId) => editQueue(() => queue.moveEntry(entryId, targetEntryId)),
    removeEntry: (entryId) => editQueue(() => queue.removeEntry(entryId)),
    // This player runs in JavaScript, so it cannot outlast the sleep timer's own timeout.
    setPauseDeadline: () => Promise.resolve(),
  };
}
