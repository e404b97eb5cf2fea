import { skipToken, useQuery } from '@tanstack/react-query';
import { Image, type ImageRef } from 'expo-image';

import { useCoverPhoto } from './useAlbums';

const MAX_SIDE_PX = 1600;

/** Decodes the album's cover once. Every caller gets a reference to the same bitmap. */
export function useBackgroundImage(albumId: string): ImageRef | undefined {
  const uri = useCoverPhoto(albumId)?.uri;
  return useQuery({
    queryKey: ['backgroundImage', uri],
    queryFn:
      uri === undefined
        ? skipToken
        : () => Image.loadAsync({ uri }, { maxWidth: MAX_SIDE_PX, maxHeight: MAX_SIDE_PX }),
    staleTime: Infinity,
  }).data;
}
