import { useEffect, useSyncExternalStore } from 'react';

import { useAlbums, usePhotoCount } from './useAlbums';
import { hasAccess } from '../../lib/permissions/access';
import type { Album } from '../../lib/photos/photo';
import type { SlideQueue } from '../../lib/photos/slideQueue';
import { SECOND_MS } from '../../lib/time/durations';
import { useSession } from '../../store/appState';
import type { Slideshow } from '../../store/photos/slideshow';
import { useAccessStatus } from '../permissions/usePermissions';
import { useScreenSettings } from '../settings/useScreenSettings';
import { useIsVisible } from '../ui/visibility';

/** `unavailable` means no album, a deleted album or no access to it. */
type SlideshowStatus = 'unavailable' | 'loading' | 'empty' | 'failed' | 'ready';

export interface SlideshowView {
  status: SlideshowStatus;
  album: Album | undefined;
  /** Null while no photo may be shown. */
  queue: SlideQueue | null;
  slideshow: Slideshow;
  retryLoading: () => void;
}

/** Plays the album at the active profile's interval. While not visible, the caller neither advances nor renders. */
export function useSlideshow(albumId: string | null, isPaused = false): SlideshowView {
  const slideshow = useSession().photos.getSlideshow(albumId);
  const { slideSec } = useScreenSettings();
  const isVisible = useIsVisible();
  const accessStatus = useAccessStatus('photos');
  const albums = useAlbums();
  const album = albums.data?.find(({ id }) => id === albumId);
  const count = usePhotoCount(album?.id ?? null);
  const photoCount = album ? count.data : undefined;
  const state = useSyncExternalStore(
    (listener) => (isVisible ? slideshow.state.subscribe(listener) : () => undefined),
    slideshow.state.getState,
  );
  const currentKey = state.upcoming[0]?.key;
  const isPlaying = isVisible && !isPaused && Boolean(photoCount);

  useEffect(() => {
    if (isVisible && photoCount !== undefined) slideshow.setPhotoCount(photoCount);
  }, [isVisible, photoCount, slideshow]);

  // `currentKey` restarts the timer, so a photo that the user steps to gets a whole interval.
  useEffect(
    () => (isPlaying ? slideshow.startPlayback(slideSec * SECOND_MS) : undefined),
    [currentKey, isPlaying, slideSec, slideshow],
  );

  const getStatus = (): SlideshowStatus => {
    if ((accessStatus && !hasAccess(accessStatus)) || albumId === null || (albums.data && !album))
      return 'unavailable';
    if (photoCount === 0) return 'empty';
    if (albums.isError || count.isError || state.hasFailed) return 'failed';
    return photoCount === undefined || currentKey === undefined ? 'loading' : 'ready';
  };

  return {
    status: getStatus(),
    album,
    queue: photoCount ? state : null,
    slideshow,
    retryLoading: () => {
      albums.retryRequest();
      count.retryRequest();
      slideshow.showNext();
    },
  };
}
