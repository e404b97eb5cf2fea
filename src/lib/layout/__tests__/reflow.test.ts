import { buildLayout } from '../../../../test/builders/layout';
import { reflowLayout } from '../reflow';

const OPTIONS = { columnCount: 2, width: 410, maxRowHeight: 700, gap: 10, cellHeight: 70 };
const LAYOUT = buildLayout(['notes', 0, 3, 2, 2], ['weather', 4, 0, 2, 2], ['clock', 0, 0, 4, 3]);

test('fills two columns in reading order', () => {
  expect(reflowLayout(LAYOUT, OPTIONS).map(({ rect, frame }) => [rect.type, frame])).toEqual([
    ['clock', { x: 0, y: 0, width: 410, height: 210 }],
    ['weather', { x: 0, y: 220, width: 200, height: 140 }],
    ['notes', { x: 210, y: 220, width: 200, height: 140 }],
  ]);
});

test('fits one wide and two narrow widgets in a row of four columns', () => {
  expect(reflowLayout(LAYOUT, { ...OPTIONS, columnCount: 4 }).map(({ frame }) => frame.y)).toEqual([0, 0, 0]);
});

test('stretches a narrow widget that is alone in its row', () => {
  expect(reflowLayout(buildLayout(['notes', 0, 0, 2, 2]), OPTIONS)[0].frame.width).toBe(410);
});
