import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  pressControl,
  runAction,
  setFaultMode,
  setOnline,
  typeText,
} from '../../../../test/interactions';
import { queryNowPlayingText, renderMusicPage } from '../../../../test/musicInteractions';

test('a 20,000-track playlist opens on its first page, and reads the next at the end of the list', async () => {
  const { music } = await renderMusicPage({ householdSize: 'large' });
  const listTracks = jest.spyOn(music.catalog, 'listTracks');

  await pressButton('Dinner, Playlist');
  expect(listTracks.mock.calls).toEqual([['playlist/0', null]]);
  expect(screen.getAllByLabelText(/^More for/).length).toBeLessThan(20);

  await runAction(() => fireEvent(screen.getByTestId('music-list'), 'endReached'));
  expect(listTracks).toHaveBeenLastCalledWith('playlist/0', '100');
});

test.each(['Albums', 'See all, Albums'])(
  'an album under “%s” plays from a tapped song, and Back returns',
  async (label) => {
    await renderMusicPage();
    await pressButton(label);
    await pressButton(/^Afterglow/);

    await pressButton('Play Northbound');
    await pressButton('Back');

    expect(queryNowPlayingText('Northbound')).toBeOnTheScreen();
    expect(screen.getByLabelText('Up next, Low Cloud')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Afterglow/)).toBeOnTheScreen();
  },
);

test('search groups its results by kind', async () => {
  await renderMusicPage();
  await pressControl('tab', 'Search');

  await typeText('Songs, albums and artists', '  NIGHT ');
  await advanceTime(300);

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Music', 'Songs', 'Albums', 'Playlists']);
});

test('live radio has no seek bar and no end of track', async () => {
  await renderMusicPage();
  await pressControl('tab', 'Radio');

  await pressButton('Signal One, Live');
  expect(queryNowPlayingText('Live')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Position')).not.toBeOnTheScreen();

  await pressButton('Sleep timer');
  expect(screen.getByLabelText('End of track')).toBeDisabled();
});

test('an ended subscription leaves nothing to play', async () => {
  const { music } = await renderMusicPage();

  await runAction(() => music.isSubscribed.setState(false));

  expect(screen.getByText('Subscription needed')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/Play/)).toEqual([]);
});

test('a failed subscription check is shown as a failure that can be retried', async () => {
  const services = await renderMusicPage({
    prepareServices: ({ context }) => context.faultModes.setState({ music: 'failing' }),
  });
  expect(screen.getByText('Can’t reach Apple Music')).toBeOnTheScreen();

  await setFaultMode(services, 'music', 'normal');
  await pressButton('Try again');

  expect(screen.getByText('Recently played')).toBeOnTheScreen();
});

test('the offline state ends by itself on reconnection', async () => {
  const services = await renderMusicPage({ isOnline: false });
  await pressButton('Play');
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('Connect to the internet to play music.')).toBeOnTheScreen();

  await setOnline(services, true);

  expect(screen.getByText('Recently played')).toBeOnTheScreen();
});
