import { screen } from '@testing-library/react-native';

import { musicKitBridge as bridge } from '../../../../modules/music-kit-bridge';
import { buildMusicResource } from '../../../../test/builders/music';
import { runAction } from '../../../../test/interactions';
import { renderMusicPage } from '../../../../test/musicInteractions';
import { parseItemPage } from '../../../api/music/parseResources';
import { IDLE_PLAYER_STATE } from '../../../lib/music/playerState';
import { createMusicSource } from '../musicSource';

jest.mock('../../../../modules/music-kit-bridge', () => ({
  musicKitBridge: {},
  AirPlayPickerView: 'AirPlayPickerView',
}));

const [SONG, ALBUM, STATION] = parseItemPage({
  data: [
    buildMusicResource('songs', 'Tide'),
    buildMusicResource('library-albums', 'Coast', { artwork: { url: 'https://example.com/coast.jpg' } }),
    buildMusicResource('stations', 'One', { isLive: true }),
  ],
}).items;

const ENTRY = {
  id: '1',
  title: 'Tide',
  subtitle: '',
  artworkUrl: 'musicKit://artwork/1',
  artworkColor: null,
  durationSec: 200,
};

const listeners = {};
let source, player;

function emitState(overrides = {}) {
  listeners.onPlayerChange({ ...IDLE_PLAYER_STATE, currentEntry: { ...ENTRY }, ...overrides });
}

beforeEach(() => {
  Object.assign(bridge, {
    addListener: (name, listener) => {
      listeners[name] = listener;
      return { remove: () => {} };
    },
    checkSubscription: async () => true,
    fetchResource: async () => ({ status: 200, body: '{"data":[]}' }),
  });
  for (const name of ['startObservation', 'setShuffle', 'playResources', 'enqueueTracks', 'removeEntry'])
    bridge[name] = jest.fn(async () => {});
  source = createMusicSource();
  player = source.player;
});

test('Play Next inserts the song’s own resource into a queue', async () => {
  emitState();
  await player.enqueueTrack(SONG, 'next');

  expect(bridge.enqueueTracks).toHaveBeenCalledWith(JSON.stringify({ data: [SONG.resource] }), true);
});

test('the first song added to an empty queue starts it, and the second joins it before any event', async () => {
  await Promise.all([player.enqueueTrack(SONG, 'last'), player.enqueueTrack(SONG, 'last')]);

  expect(bridge.playResources).toHaveBeenCalledTimes(1);
  expect(bridge.enqueueTracks).toHaveBeenCalledTimes(1);
});

test('a queue edit waits for the previous one, also if that fails', async () => {
  let rejectEdit;
  bridge.removeEntry.mockReturnValueOnce(new Promise((_resolve, reject) => (rejectEdit = reject)));
  const edits = Promise.allSettled([player.removeEntry('1'), player.removeEntry('2')]);
  await new Promise(setImmediate);
  expect(bridge.removeEntry.mock.calls).toEqual([['1']]);

  rejectEdit(new Error('EntryNotFound'));

  expect(await edits).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

test('artwork that only MusicKit can load is replaced by the album’s', async () => {
  await player.playItem(ALBUM, false);
  emitState();

  expect(player.getState().currentEntry.artwork.source).toBe('https://example.com/coast.jpg');
});

test('a song on a live station has no duration', async () => {
  await player.playItem(STATION, false);
  emitState();

  expect(player.getState()).toMatchObject({
    isStation: true,
    currentEntry: { isLive: true, durationSec: null },
  });
});

test('the AirPlay picker takes the place of the speakers button, and names the outputs', async () => {
  await renderMusicPage({ prepareServices: (services) => (services.music = source) });
  await runAction(() => emitState({ outputNames: ['HomePod'] }));

  expect(screen.UNSAFE_getByType('AirPlayPickerView').props.label).toBe('Speakers, HomePod');
  expect(screen.queryByRole('button', { name: /^Speakers/ })).not.toBeOnTheScreen();
});
