import fc from 'fast-check';

import { findLength } from '../findLength';
import { getContentFit } from '../photo';
import { formatSlideInterval } from '../photoText';
import { createShuffle } from '../shuffle';
import { IDENTITY_ZOOM, panZoom, scaleZoom } from '../zoom';

const VIEWPORT = { width: 1280, height: 800 };

test.each([0, 1, 2, 3, 7, 8, 50_000])('finds a length of %i in at most 32 probes', async (length) => {
  const hasIndex = jest.fn(async (index) => index < length);

  expect(await findLength(hasIndex)).toBe(length);
  expect(hasIndex.mock.calls.length).toBeLessThanOrEqual(32);
});

test('a shuffle draws each index once per round, and none twice in a row', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 12 }), (count) => {
      const drawIndex = createShuffle();
      const indexes = [];
      while (indexes.length < 2 * count) indexes.push(drawIndex(count, indexes.at(-1)));

      expect(new Set(indexes.slice(0, count)).size).toBe(count);
      expect(new Set(indexes.slice(count)).size).toBe(count);
      expect(indexes[count]).not.toBe(indexes[count - 1]);
    }),
  );
});

test('an added index joins the current round', () => {
  const drawIndex = createShuffle();
  for (let index = 0; index < 100; index += 1) drawIndex(100);

  expect(drawIndex(101)).toBe(100);
});

test.each([
  [3000, 4000, 'contain'],
  [4000, 3000, 'cover'],
  [12_000, 3000, 'contain'],
  [0, 0, 'contain'],
])('a photo of %i by %i fits a landscape screen with %s', (width, height, expected) => {
  expect(getContentFit({ width, height }, VIEWPORT)).toBe(expected);
});

test('zooming about a corner keeps that corner fixed', () => {
  expect(scaleZoom(IDENTITY_ZOOM, 2, { x: 0, y: 800 }, VIEWPORT)).toEqual({ scale: 2, x: 640, y: -400 });
});

test('panning stops at the edge of the content', () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -30 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 640,
    y: -30,
  });
});

test('intervals are written in minutes and seconds', () => {
  expect([5, 90, 300].map(formatSlideInterval)).toEqual(['5 s', '1 min 30 s', '5 min']);
});
