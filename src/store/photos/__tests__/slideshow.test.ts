import { installFakeTimers } from '../../../../test/time';
import { createSlideshow, LOAD_TIMEOUT_MS, MAX_FAILURE_COUNT } from '../slideshow';

const INTERVAL_MS = 5000;

async function getPhoto(index) {
  return { uri: `ph://${index}`, width: 4000, height: 3000, takenAt: null };
}

async function startSlideshow(photoCount, readPhoto = getPhoto) {
  const slideshow = createSlideshow(readPhoto);
  slideshow.setPhotoCount(photoCount);
  await jest.advanceTimersByTimeAsync(0);
  return slideshow;
}

function getUpcoming(slideshow) {
  return slideshow.state.getState().upcoming;
}

async function playInterval(slideshow) {
  const stopPlayback = slideshow.startPlayback(INTERVAL_MS);
  getUpcoming(slideshow).forEach(({ key }) => slideshow.reportLoad(key));
  await jest.advanceTimersByTimeAsync(INTERVAL_MS);
  stopPlayback();
}

beforeEach(() => installFakeTimers());

test('shows each of 500 photos once, although playback stops between them', async () => {
  const slideshow = await startSlideshow(500);
  const shownUris = new Set();

  for (let index = 0; index < 500; index += 1) {
    shownUris.add(getUpcoming(slideshow)[0].photo.uri);
    await playInterval(slideshow);
  }

  expect(shownUris.size).toBe(500);
});

test('keeps a bounded queue over a day of 5-second changes', async () => {
  const slideshow = await startSlideshow(500);

  for (let index = 0; index < 17_280; index += 1) await playInterval(slideshow);

  expect(getUpcoming(slideshow).map(({ key }) => key)).toEqual([17_281, 17_282]);
  expect(slideshow.state.getState().history).toHaveLength(50);
});

test('two players advance once per interval', async () => {
  const slideshow = await startSlideshow(5);
  slideshow.state.subscribe(({ upcoming }) =>
    upcoming.filter(({ isLoaded }) => !isLoaded).forEach(({ key }) => slideshow.reportLoad(key)),
  );
  slideshow.startPlayback(INTERVAL_MS);

  await playInterval(slideshow);

  expect(slideshow.state.getState().history).toHaveLength(1);
});

test('keeps the current photo, and replaces a next one that never loads', async () => {
  const slideshow = await startSlideshow(5);
  slideshow.startPlayback(INTERVAL_MS);

  await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS);

  expect(getUpcoming(slideshow).map(({ key }) => key)).toEqual([1, 3]);
});

test('stops reading after repeated failures, and retries at the next interval', async () => {
  const readPhoto = jest.fn().mockRejectedValue(new Error('Unreadable'));
  const slideshow = await startSlideshow(500, readPhoto);
  expect(readPhoto).toHaveBeenCalledTimes(MAX_FAILURE_COUNT);
  expect(slideshow.state.getState().hasFailed).toBe(true);

  readPhoto.mockImplementation(getPhoto);
  await playInterval(slideshow);
  await playInterval(slideshow);

  expect(slideshow.state.getState().hasFailed).toBe(false);
});

test('drops queued photos when the album shrinks', async () => {
  const slideshow = await startSlideshow(500);
  await playInterval(slideshow);

  slideshow.setPhotoCount(1);
  await jest.advanceTimersByTimeAsync(0);

  expect(slideshow.state.getState()).toMatchObject({ history: [], upcoming: [{ photoIndex: 0 }] });
});
