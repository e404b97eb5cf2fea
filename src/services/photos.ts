import type { Unsubscribe } from './subscription';
import type { Album, Photo } from '../lib/photos/photo';

/** Reads photos one at a time. `albumId` may also be that of All photos or Favourites. */
export interface PhotoSource {
  /** Lists the user's own albums. Requires full access. */
  listAlbums: () => Promise<Album[]>;
  countPhotos: (albumId: string) => Promise<number>;
  /** Photos are indexed oldest first, so a new one changes no existing index. Null past the end. */
  getPhoto: (albumId: string, index: number) => Promise<Photo | null>;
  getNewestPhoto: (albumId: string) => Promise<Photo | null>;
  /** Opens the system's picker of the photos that limited access includes. */
  presentSelectionPicker: () => Promise<void>;
  /** Reports each change to the library or to the limited selection. */
  subscribe: (listener: () => void) => Unsubscribe;
}
