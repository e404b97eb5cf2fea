import { createStore, type StoreApi } from 'zustand';

import { createSlideshow, type Slideshow } from './slideshow';
import type { PhotoSource } from '../../services/photos';
import { applyTimeout } from '../../services/timeout';

export interface PhotoSession {
  isFrameOpen: StoreApi<boolean>;
  /** Returns the same slideshow for `albumId` throughout the run. That of null never has a photo. */
  getSlideshow: (albumId: string | null) => Slideshow;
}

export function createPhotoSession(photos: PhotoSource): PhotoSession {
  const slideshows = new Map<string | null, Slideshow>();
  return {
    isFrameOpen: createStore<boolean>(() => false),
    getSlideshow: (albumId) => {
      const slideshow =
        slideshows.get(albumId) ??
        createSlideshow(async (index) =>
          albumId === null ? null : applyTimeout(photos.getPhoto(albumId, index)),
        );
      slideshows.set(albumId, slideshow);
      return slideshow;
    },
  };
}
