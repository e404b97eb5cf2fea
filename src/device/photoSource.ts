import {
  addListener,
  Album,
  AssetField,
  MediaType,
  presentPermissionsPicker,
  Query,
} from 'expo-media-library';

import { findLength } from '../lib/photos/findLength';
import { ALL_PHOTOS_ALBUM, FAVOURITES_ALBUM, type Photo } from '../lib/photos/photo';
import type { PhotoSource } from '../services/photos';

/** The builder methods return the native base class of `Query`. */
type NativeQuery = ReturnType<Query['eq']>;

function createQuery(albumId: string): NativeQuery {
  const query = new Query().eq(AssetField.MEDIA_TYPE, MediaType.IMAGE);
  if (albumId === ALL_PHOTOS_ALBUM.id) return query;
  return albumId === FAVOURITES_ALBUM.id
    ? query.eq(AssetField.IS_FAVORITE, true)
    : query.album(new Album(albumId));
}

async function readPhoto(query: NativeQuery, index: number): Promise<Photo | null> {
  const [asset] = await query.offset(index).limit(1).exeForMetadata();
  if (!asset) return null;
  // expo-image loads an asset identifier at the view's size, whereas `getUri` downloads the iCloud original.
  return { uri: asset.id, width: asset.width ?? 0, height: asset.height ?? 0, takenAt: asset.creationTime };
}

export const devicePhotos: PhotoSource = {
  listAlbums: async () => {
    const albums = await Album.getAll();
    return Promise.all(
      albums.map(async (album) => ({ id: album.id, title: await album.getTitle().catch(() => 'Untitled') })),
    );
  },
  // The library has no count query.
  countPhotos: (albumId) =>
    findLength(async (index) => (await readPhoto(createQuery(albumId), index)) !== null),
  getPhoto: async (albumId, index) =>
    readPhoto(createQuery(albumId).orderBy({ key: AssetField.CREATION_TIME, ascending: true }), index),
  getNewestPhoto: async (albumId) =>
    readPhoto(createQuery(albumId).orderBy({ key: AssetField.CREATION_TIME, ascending: false }), 0),
  presentSelectionPicker: () => presentPermissionsPicker(['photo']),
  subscribe: (listener) => {
    const subscription = addListener(listener);
    return () => subscription.remove();
  },
};
