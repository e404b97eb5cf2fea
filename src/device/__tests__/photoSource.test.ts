import { devicePhotos } from '../photoSource';

jest.mock('expo-media-library', () => {
  const assets = [
    { id: 'ph://new', mediaType: 'image', creationTime: 3, width: 40, height: 30, isFavorite: true },
    { id: 'ph://clip', mediaType: 'video', creationTime: 4, albumId: 'trip', isFavorite: true },
    { id: 'ph://old', mediaType: 'image', creationTime: 1, width: null, height: null, albumId: 'trip' },
    { id: 'ph://middle', mediaType: 'image', creationTime: 2, width: 30, height: 40, albumId: 'trip' },
  ];
  class Album {
    constructor(id) {
      this.id = id;
    }
    static async getAll() {
      return [new Album('trip'), new Album('untitled')];
    }
    async getTitle() {
      if (this.id === 'untitled') throw new Error('Album title not found');
      return 'Trip';
    }
  }
  class Query {
    matches = [...assets];
    eq(field, value) {
      return Object.assign(this, { matches: this.matches.filter((asset) => asset[field] === value) });
    }
    album({ id }) {
      return this.eq('albumId', id);
    }
    orderBy({ key, ascending }) {
      this.matches.sort((first, second) => (first[key] - second[key]) * (ascending ? 1 : -1));
      return this;
    }
    offset(startIndex) {
      return Object.assign(this, { startIndex });
    }
    limit(maxCount) {
      return Object.assign(this, { maxCount });
    }
    async exeForMetadata() {
      return this.matches.slice(this.startIndex, this.startIndex + this.maxCount);
    }
  }
  return {
    ...jest.requireActual('../../../node_modules/expo-media-library/src/types/AssetField'),
    ...jest.requireActual('../../../node_modules/expo-media-library/src/types/MediaType'),
    Album,
    Query,
  };
});

test('lists albums, including one without a title', async () => {
  expect(await devicePhotos.listAlbums()).toEqual([
    { id: 'trip', title: 'Trip' },
    { id: 'untitled', title: 'Untitled' },
  ]);
});

test.each([
  ['all', 3],
  ['favourites', 1],
  ['trip', 2],
])('counts the images of the album "%s", without videos', async (albumId, expected) => {
  expect(await devicePhotos.countPhotos(albumId)).toBe(expected);
});

test('indexes photos oldest first, with 0 for an unknown dimension', async () => {
  expect(await devicePhotos.getPhoto('all', 0)).toEqual({ uri: 'ph://old', width: 0, height: 0, takenAt: 1 });
});

test('finds the newest photo of an album', async () => {
  expect(await devicePhotos.getNewestPhoto('trip')).toMatchObject({ uri: 'ph://middle' });
});
