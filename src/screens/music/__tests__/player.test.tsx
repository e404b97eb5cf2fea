import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  dragGesture,
  openPage,
  PHONE,
  pressButton,
  pressControl,
  pressElement,
} from '../../../../test/interactions';
import {
  chooseSongAction,
  queryNowPlayingText,
  renderMusicPage,
  startSleepTimer,
} from '../../../../test/musicInteractions';
import { recordRenders } from '../../../../test/renderRecorder';
import { MINUTE_MS, SECOND_MS } from '../../../lib/time/durations';
import { TRACK_ROW_HEIGHT } from '../TrackRow';

function listQueueTitles() {
  return screen
    .getAllByLabelText(/^Remove /)
    .map(({ props }) => props.accessibilityLabel.replace('Remove ', ''));
}

test('Play Next plays next under shuffle, and shuffle stays on', async () => {
  await renderMusicPage();
  await pressButton('Dinner, Playlist');
  await pressButton('Shuffle Dinner');
  expect(screen.queryByLabelText('Up next, Paper Boats')).not.toBeOnTheScreen();

  await chooseSongAction('Paper Boats', 'Play Next');
  await pressButton('Next track');

  expect(queryNowPlayingText('Paper Boats')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Shuffle' })).toBeChecked();
});

test('removing a song that is queued twice keeps its other entry', async () => {
  await renderMusicPage();
  await pressButton('Dinner, Playlist');
  await chooseSongAction('Harbour Lights', 'Play Last');
  await pressButton('Queue');

  await pressElement(screen.getAllByLabelText('Remove Harbour Lights')[0]);

  expect(listQueueTitles().indexOf('Harbour Lights')).toBe(11);
});

test('a drag reorders the queue, and playback follows the new order', async () => {
  await renderMusicPage();
  await pressButton('Play');
  await pressButton('Queue');

  await dragGesture('reorder-Harbour Lights', { y: 2 * TRACK_ROW_HEIGHT });
  expect(listQueueTitles().slice(0, 3)).toEqual(['Paper Boats', 'Café Lisboa', 'Harbour Lights']);

  await pressButton('Close');
  await advanceTime(132 * SECOND_MS);
  expect(queryNowPlayingText('Paper Boats')).toBeOnTheScreen();
});

test('repeat one plays the track again after a seek to its end', async () => {
  await renderMusicPage();
  await pressButton('Repeat, off');
  await pressButton('Repeat, all');
  await dragGesture('slider-Position', { x: 200 });

  await pressButton('Play');
  await advanceTime(5 * SECOND_MS);

  expect(queryNowPlayingText('Slow Sunrise')).toBeOnTheScreen();
  expect(queryNowPlayingText('0:05')).toBeOnTheScreen();
});

test('Previous restarts a track that has begun, and then goes back', async () => {
  await renderMusicPage();
  await pressButton('Next track');
  await dragGesture('slider-Position', { x: 100 });

  await pressButton('Previous track');
  expect(queryNowPlayingText('Harbour Lights')).toBeOnTheScreen();

  await pressButton('Previous track');
  expect(queryNowPlayingText('Slow Sunrise')).toBeOnTheScreen();
});

test('progress renders only the seek bar, and nothing while another page shows', async () => {
  await renderMusicPage();
  await pressButton('Play');

  const renderedNames = await recordRenders(() => advanceTime(SECOND_MS));
  expect(renderedNames[0]).toBe('SeekBar');
  expect(renderedNames.filter((name) => /Button|Controls|Artwork|Pane|Browser|Card/.test(name))).toEqual([]);

  await openPage('Today');
  expect(await recordRenders(() => advanceTime(5 * SECOND_MS, SECOND_MS))).toEqual([]);
});

test('the sleep timer shows the time left, and can be cancelled', async () => {
  const { music } = await renderMusicPage();
  await pressButton('Play');
  await startSleepTimer('15 minutes');
  await advanceTime(MINUTE_MS);

  await pressButton('Sleep timer, 14 min');
  expect(screen.getByText('14:00 left')).toBeOnTheScreen();
  await pressButton('Cancel timer');
  await advanceTime(15 * MINUTE_MS, 15 * MINUTE_MS);

  expect(music.player.getState().isPlaying).toBe(true);
});

test('several speakers can be chosen, but the last one stays on', async () => {
  await renderMusicPage();
  await pressButton('Speakers, Kitchen + 1');

  for (const name of ['Kitchen', 'Living room', 'Bedroom']) await pressControl('switch', name);
  await pressButton('Close');

  expect(screen.getByLabelText('Speakers, Living room + 1')).toBeOnTheScreen();
});

test('on a phone the mini player opens Now Playing', async () => {
  await renderMusicPage({ windowSize: PHONE });

  await pressButton('Now playing, Slow Sunrise');

  expect(queryNowPlayingText('−2:12')).toBeOnTheScreen();
});
