import type { Size } from '../geometry';

export interface Album {
  id: string;
  title: string;
}

/** `width` and `height` are in pixels, and 0 where the library does not know them. */
export interface Photo extends Size {
  uri: string;
  takenAt: number | null;
}

export const ALL_PHOTOS_ALBUM: Album = { id: 'all', title: 'All photos' };
export const FAVOURITES_ALBUM: Album = { id: 'favourites', title: 'Favourites' };

const MIN_VISIBLE_FRACTION = 2 / 3;

/** Returns `cover` for a landscape photo that keeps most of its area in `bounds`. Any other is shown whole. */
export function getContentFit(photo: Size, bounds: Size): 'cover' | 'contain' {
  const ratio = (photo.width * bounds.height) / (photo.height * bounds.width);
  return photo.width > photo.height && Math.min(ratio, 1 / ratio) >= MIN_VISIBLE_FRACTION
    ? 'cover'
    : 'contain';
}
