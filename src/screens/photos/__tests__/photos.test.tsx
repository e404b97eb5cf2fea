import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildLayout } from '../../../../test/builders/layout';
import { buildSharedProfile, HOUSEHOLD_PROFILES } from '../../../../test/builders/profiles';
import {
  advanceTime,
  flushUpdates,
  openPage,
  pressButton,
  pressControl,
  setFaultMode,
  TABLET,
} from '../../../../test/interactions';
import { openPhotoFrame, playSlides, querySlides } from '../../../../test/photoInteractions';
import { getActiveProfileName, openSettings, switchProfile } from '../../../../test/profileInteractions';
import { renderApp } from '../../../../test/renderApp';
import { recordRenders } from '../../../../test/renderRecorder';
import { MINUTE_MS } from '../../../lib/time/durations';

const INTERVAL_MS = 30_000;

function getPhotoLabel() {
  return screen.getByLabelText(/^Photo taken on \d+ \w+ \d{4}$/).props['aria-label'];
}

describe('the album picker', () => {
  test('offers All photos, Favourites and the system picker under limited access', async () => {
    const { photos } = await renderApp({
      accessStatus: 'limited',
      prepareServices: (services) =>
        jest.spyOn(services.photos, 'listAlbums').mockRejectedValue(new Error('Limited')),
    });
    await openPage('Photos');
    expect(screen.getByLabelText('Play All photos, 1,284 photos')).toBeOnTheScreen();

    jest.spyOn(photos, 'countPhotos').mockResolvedValue(9);
    await pressButton('Allow more photos');

    expect(screen.getByLabelText('Play Favourites, 9 photos')).toBeOnTheScreen();
  });

  test('recovers from a failed read', async () => {
    const services = await renderApp();
    await setFaultMode(services, 'photos', 'failing');
    await openPage('Photos');

    await setFaultMode(services, 'photos', 'normal');
    await pressButton('Try again');

    expect(screen.getByLabelText('Play Summer trip, 8 photos')).toBeOnTheScreen();
  });
});

describe('the frame', () => {
  beforeEach(async () => {
    await renderApp();
    await openPhotoFrame();
  });

  test('advances at the interval, holding three photos at screen size', async () => {
    const labels = new Set();

    for (let index = 0; index < 5; index += 1) {
      labels.add(getPhotoLabel());
      await playSlides(INTERVAL_MS);
    }

    expect(labels.size).toBe(5);
    expect(querySlides()).toHaveLength(3);
    for (const slide of querySlides()) {
      expect(slide).toHaveStyle(TABLET);
      expect(slide).toHaveProp('cachePolicy', 'none');
    }
  });

  test('Previous undoes Next', async () => {
    const initialLabel = getPhotoLabel();
    await pressButton('Next photo');
    expect(getPhotoLabel()).not.toBe(initialLabel);

    await pressButton('Previous photo');

    expect(getPhotoLabel()).toBe(initialLabel);
  });

  test.each(['Pause', 'Zoom in'])('%s stops the slideshow', async (buttonName) => {
    const initialLabel = getPhotoLabel();

    await pressButton(buttonName);
    await playSlides(INTERVAL_MS);

    expect(getPhotoLabel()).toBe(initialLabel);
  });

  test('skips an unreadable photo', async () => {
    const initialLabel = getPhotoLabel();

    fireEvent(screen.getByTestId('slide-photo'), 'error', { nativeEvent: {} });
    await flushUpdates();

    expect(getPhotoLabel()).not.toBe(initialLabel);
  });

  test('keeps the screensaver closed', async () => {
    await advanceTime(11 * MINUTE_MS);

    expect(screen.queryByLabelText('Wake the display')).not.toBeOnTheScreen();
  });
});

test('a portrait photo is shown whole between two blurred fills', async () => {
  await renderApp();

  await openPhotoFrame('Postcards');

  expect(screen.getByTestId('slide-photo')).toHaveProp('contentFit', 'contain');
  expect(screen.getAllByTestId('slide-fill').map(({ props }) => props.blurRadius > 0)).toEqual([true, true]);
});

test('the first of 50,000 photos appears after reading only it and the next', async () => {
  const { photos } = await renderApp({ householdSize: 'large' });
  jest.spyOn(photos, 'getPhoto');

  await openPhotoFrame('Summer trip, 50,000 photos');

  expect(screen.getByTestId('slide-photo')).toBeOnTheScreen();
  expect(photos.getPhoto).toHaveBeenCalledTimes(2);
});

test.each([
  [9, 'Alex'],
  [10, 'Household'],
])('leaving the frame of a profile with a PIN after %i min returns to %s', async (minutes, expectedName) => {
  await renderApp({ records: { profiles: HOUSEHOLD_PROFILES } });
  await switchProfile(/^Alex/, '1234');
  await openPhotoFrame();
  await pressButton('Pause');
  await advanceTime(minutes * MINUTE_MS);

  await pressButton('Close');

  expect(getActiveProfileName()).toBe(expectedName);
});

test('the widget shows no photo until an album is chosen', async () => {
  await renderApp({ records: { widgets: buildLayout(['photos', 0, 0, 4, 4]) } });
  expect(querySlides()).toHaveLength(0);

  await pressButton(/Choose an album/);
  await pressControl('radio', /^Summer trip/);

  expect(screen.getByTestId('widget-photos')).toHaveTextContent('Summer tripAugust 2026');
});

test('the photo theme decodes one background for every screen, and never renders it again while idle', async () => {
  const loadAsync = jest.spyOn(Image, 'loadAsync').mockResolvedValue({ uri: 'decoded' });
  await renderApp({ records: { profiles: [buildSharedProfile({ themeId: 'photo' })] } });
  await openSettings('Look');

  await pressButton(/^Album/);
  await pressControl('radio', /^Summer trip/);

  expect(screen.getAllByTestId('background-photo', { includeHiddenElements: true }).length).toBeGreaterThan(
    0,
  );
  await pressButton('Close');
  await openPage('Photos');
  expect(screen.getByTestId('background-photo')).toBeOnTheScreen();
  expect(await recordRenders(() => advanceTime(6 * MINUTE_MS))).not.toContain('ScrimmedCover');
  expect(loadAsync).toHaveBeenCalledTimes(1);
});
