import { screen } from '@testing-library/react-native';

import { buildLayout } from '../../../../test/builders/layout';
import { buildScreenSettings } from '../../../../test/builders/settings';
import { advanceTime, pressButton, runAction } from '../../../../test/interactions';
import { queryNowPlayingText } from '../../../../test/musicInteractions';
import { renderApp } from '../../../../test/renderApp';
import { recordRenders } from '../../../../test/renderRecorder';
import { MINUTE_MS, SECOND_MS } from '../../../lib/time/durations';

let music;

beforeEach(async () => {
  ({ music } = await renderApp({
    records: {
      widgets: buildLayout(['music', 0, 0, 4, 2]),
      screenSettings: [buildScreenSettings({ idleMin: 1 })],
    },
  }));
});

test('controls the player in place, and opens Music', async () => {
  await pressButton('Next track');
  await pressButton('Open Music');

  expect(queryNowPlayingText('Harbour Lights')).toBeOnTheScreen();
});

test('renders nothing while paused, and only its progress bar while playing', async () => {
  expect(await recordRenders(() => advanceTime(5 * SECOND_MS))).toEqual([]);

  await pressButton('Play');
  const renderedNames = await recordRenders(() => advanceTime(SECOND_MS));

  expect(renderedNames.filter((name) => !['View', 'Component'].includes(name))).toEqual(['ProgressBar']);
});

test('offers no playback without a subscription', async () => {
  await runAction(() => music.isSubscribed.setState(false));

  expect(screen.getByText('Subscription needed')).toBeOnTheScreen();
});

test('the screensaver names a track only while it plays', async () => {
  await advanceTime(MINUTE_MS);
  expect(screen.getByLabelText('Wake the display')).not.toHaveTextContent(/Slow Sunrise/);

  await runAction(music.player.resumePlayback);

  expect(screen.getByLabelText('Wake the display')).toHaveTextContent(/Slow Sunrise · Marlowe Finch/);
});
