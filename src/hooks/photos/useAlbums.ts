import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ALL_PHOTOS_ALBUM, FAVOURITES_ALBUM, type Album, type Photo } from '../../lib/photos/photo';
import { useServices } from '../../services/useServices';
import { useSession } from '../../store/appState';
import { useAccessStatus } from '../permissions/usePermissions';
import { usePolledQuery, type PolledResult } from '../system/usePolledQuery';
import { useShowToast } from '../ui/useShowToast';

/** Returns All photos, Favourites and, with full access, the user's own albums. */
export function useAlbums(): PolledResult<Album[]> {
  const { photos } = useServices();
  const isLimited = useAccessStatus('photos') === 'limited';
  return usePolledQuery('photos', ['photos', 'albums', isLimited], async () => [
    ALL_PHOTOS_ALBUM,
    FAVOURITES_ALBUM,
    ...(isLimited ? [] : await photos.listAlbums()),
  ]);
}

export function usePhotoCount(albumId: string | null): PolledResult<number> {
  const { photos } = useServices();
  return usePolledQuery('photos', ['photos', 'count', albumId], async () =>
    albumId === null ? 0 : photos.countPhotos(albumId),
  );
}

export function useCoverPhoto(albumId: string): Photo | null {
  const { photos } = useServices();
  return (
    usePolledQuery('photos', ['photos', 'cover', albumId], () => photos.getNewestPhoto(albumId)).data ?? null
  );
}

/** Returns a function that opens the limited-access picker. The library is read again when its contents change. */
export function useEditSelection(): () => void {
  const { photos } = useServices();
  const { systemUi } = useSession();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  // On iOS the picker's promise resolves when it opens, so only the change event marks a new selection.
  useEffect(
    () => photos.subscribe(() => void queryClient.invalidateQueries({ queryKey: ['photos'] })),
    [photos, queryClient],
  );

  return () =>
    void systemUi
      .trackRequest(photos.presentSelectionPicker())
      .catch(() =>
        showToast({ message: 'Couldn’t open your photos. Choose them in your device’s Settings.' }),
      );
}
