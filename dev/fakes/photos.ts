import type { FakeContext } from './fakeContext';
import { addFaults } from './faults';
import type { PhotoSource } from '../../src/services/photos';
import { createEmitter } from '../../src/services/subscription';
import { buildSampleAlbums, buildSamplePhoto, type SampleAlbum } from '../sample/photos';

export function createFakePhotoSource(context: FakeContext): PhotoSource {
  const albums = buildSampleAlbums(context.householdSize);
  const [, , ...userAlbums] = albums;
  const changes = createEmitter();
  const findAlbum = (albumId: string): SampleAlbum | undefined => albums.find(({ id }) => id === albumId);

  return {
    listAlbums: addFaults(context, 'photos', () => userAlbums.map(({ id, title }) => ({ id, title }))),
    countPhotos: addFaults(context, 'photos', (albumId) => findAlbum(albumId)?.photoCount ?? 0),
    getPhoto: addFaults(context, 'photos', (albumId, index) => {
      const album = findAlbum(albumId);
      return album ? buildSamplePhoto(album, index) : null;
    }),
    getNewestPhoto: addFaults(context, 'photos', (albumId) => {
      const album = findAlbum(albumId);
      return album ? buildSamplePhoto(album, album.photoCount - 1) : null;
    }),
    presentSelectionPicker: addFaults(context, 'photos', () => changes.emitEvent()),
    subscribe: changes.subscribe,
  };
}
