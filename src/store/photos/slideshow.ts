import { createStore, type StoreApi } from 'zustand';

import type { Photo } from '../../lib/photos/photo';
import { createShuffle } from '../../lib/photos/shuffle';
import {
  advanceQueue,
  EMPTY_QUEUE,
  markSlideLoaded,
  removeSlide,
  rewindQueue,
  type SlideQueue,
} from '../../lib/photos/slideQueue';
import { SECOND_MS } from '../../lib/time/durations';

export const LOAD_TIMEOUT_MS = 30 * SECOND_MS;
/** After this many failures in a row, loading stops until the next interval. */
export const MAX_FAILURE_COUNT = 10;

export interface SlideshowState extends SlideQueue {
  /** True from when no photo can be read until one loads. */
  hasFailed: boolean;
}

/** The position in one album, shared by every view of that album. */
export interface Slideshow {
  state: StoreApi<SlideshowState>;
  setPhotoCount: (count: number) => void;
  showNext: () => void;
  showPrevious: () => void;
  reportLoad: (key: number) => void;
  reportFailure: (key: number) => void;
  /** Advances every `intervalMs` until the returned function is called. Concurrent callers share one timer. */
  startPlayback: (intervalMs: number) => () => void;
}

export function createSlideshow(getPhoto: (index: number) => Promise<Photo | null>): Slideshow {
  const state = createStore<SlideshowState>(() => ({ ...EMPTY_QUEUE, hasFailed: false }));
  const drawIndex = createShuffle();
  let photoCount = 0;
  let lastKey = 0;
  let failureCount = 0;
  let isFilling = false;
  let loadWaitMs = 0;
  let playerCount = 0;
  let intervalId: ReturnType<typeof setInterval> | undefined;

  async function appendSlide(): Promise<void> {
    const photoIndex = drawIndex(photoCount, state.getState().upcoming.at(-1)?.photoIndex);
    const photo = await getPhoto(photoIndex).catch(() => null);
    if (!photo) {
      failureCount += 1;
      return;
    }
    lastKey += 1;
    loadWaitMs = 0;
    const slide = { key: lastKey, photoIndex, photo, isLoaded: false };
    state.setState(({ upcoming }) => ({ upcoming: [...upcoming, slide] }));
  }

  async function fillQueue(): Promise<void> {
    if (isFilling) return;
    isFilling = true;
    while (state.getState().upcoming.length < Math.min(2, photoCount) && failureCount < MAX_FAILURE_COUNT)
      await appendSlide();
    isFilling = false;
    if (photoCount > 0 && state.getState().upcoming.length === 0) state.setState({ hasFailed: true });
  }

  function updateQueue(getQueue: (queue: SlideQueue) => SlideQueue): void {
    state.setState(getQueue);
    void fillQueue();
  }

  function showNext(): void {
    failureCount = 0;
    updateQueue(advanceQueue);
  }

  function reportFailure(key: number): void {
    failureCount += 1;
    updateQueue((queue) => removeSlide(queue, key));
  }

  function handleInterval(intervalMs: number): void {
    const [, next] = state.getState().upcoming;
    loadWaitMs += intervalMs;
    if (!next || next.isLoaded) showNext();
    else if (loadWaitMs >= LOAD_TIMEOUT_MS) reportFailure(next.key);
  }

  return {
    state,
    showNext,
    reportFailure,
    showPrevious: () => updateQueue(rewindQueue),
    reportLoad: (key) => {
      failureCount = 0;
      state.setState((queue) => ({ ...markSlideLoaded(queue, key), hasFailed: false }));
    },
    setPhotoCount: (count) => {
      // A lower count means that a queued photo may have been deleted or deselected.
      const isStale = count < photoCount;
      photoCount = count;
      updateQueue((queue) => (isStale ? EMPTY_QUEUE : queue));
    },
    startPlayback: (intervalMs) => {
      playerCount += 1;
      clearInterval(intervalId);
      intervalId = setInterval(() => handleInterval(intervalMs), intervalMs);
      return () => {
        playerCount -= 1;
        if (playerCount === 0) clearInterval(intervalId);
      };
    },
  };
}
