import { buildLayout } from '../../../../test/builders/layout';
import { sortInReadingOrder } from '../../../lib/layout/grid';
import { arrangeForPortraitPhone } from '../portraitPhoneLayout';

function arrangeTypes(...types) {
  const layout = buildLayout(...types.map((type, index) => [type, 2 * index, 0, 2, 2]));
  return sortInReadingOrder(arrangeForPortraitPhone(layout)).map(({ type }) => type);
}

test('countdowns follow the first two widgets, and photos come last', () => {
  expect(arrangeTypes('clock', 'weather', 'photos', 'calendar', 'leaveTime', 'timers')).toEqual([
    'clock',
    'weather',
    'leaveTime',
    'timers',
    'calendar',
    'photos',
  ]);
});

test('photos that lead the layout stay first', () => {
  expect(arrangeTypes('photos', 'clock', 'timers')).toEqual(['photos', 'clock', 'timers']);
});
