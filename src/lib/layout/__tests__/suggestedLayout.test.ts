import fc from 'fast-check';

import { getSizeLimits } from '../../../widgets/registry';
import { isAreaFree, resizeRect } from '../grid';
import { buildSuggestedLayout } from '../suggestedLayout';
import { WIDGET_TYPES } from '../widgetTypes';

test('fills the grid within every size limit, whichever widgets are permitted', () => {
  fc.assert(
    fc.property(fc.subarray([...WIDGET_TYPES]), (permittedTypes) => {
      const slots = buildSuggestedLayout((type) => permittedTypes.includes(type));

      expect(slots.reduce((cellCount, { w, h }) => cellCount + w * h, 0)).toBe(96);
      expect(slots.every((slot, index) => isAreaFree(slot, slots.slice(0, index)))).toBe(true);
      expect(slots).toMatchObject(slots.map((slot) => resizeRect(slot, slot, getSizeLimits(slot.type))));
    }),
  );
});

test('offers the clock, weather, timers and notes when every permission was skipped', () => {
  expect(buildSuggestedLayout(() => false).map(({ type }) => type)).toEqual([
    'clock',
    'weather',
    'timers',
    'notes',
  ]);
});
