import type { Photo } from './photo';

const MAX_HISTORY_LENGTH = 50;

export interface Slide {
  /** Unique per appearance of a photo. */
  key: number;
  photoIndex: number;
  photo: Photo;
  isLoaded: boolean;
}

export interface SlideQueue {
  /** Earlier slides, oldest first. */
  history: readonly Slide[];
  /** The current slide, then those that follow it. */
  upcoming: readonly Slide[];
}

export const EMPTY_QUEUE: SlideQueue = { history: [], upcoming: [] };

export function advanceQueue(queue: SlideQueue): SlideQueue {
  const [current, ...upcoming] = queue.upcoming;
  if (!current || upcoming.length === 0) return queue;
  return { history: [...queue.history, current].slice(-MAX_HISTORY_LENGTH), upcoming };
}

export function rewindQueue({ history, upcoming }: SlideQueue): SlideQueue {
  return { history: history.slice(0, -1), upcoming: [...history.slice(-1), ...upcoming] };
}

export function removeSlide({ history, upcoming }: SlideQueue, key: number): SlideQueue {
  const isKept = (slide: Slide): boolean => slide.key !== key;
  return { history: history.filter(isKept), upcoming: upcoming.filter(isKept) };
}

export function markSlideLoaded({ history, upcoming }: SlideQueue, key: number): SlideQueue {
  const markSlide = (slide: Slide): Slide => (slide.key === key ? { ...slide, isLoaded: true } : slide);
  return { history: history.map(markSlide), upcoming: upcoming.map(markSlide) };
}
