import { WIDGET_SIZES } from '../../../e2e/screenshots/widgetSizes';
import { WIDGET_TYPES } from '../../lib/layout/widgetTypes';
import { getSizeLimits } from '../registry';

test.each(WIDGET_TYPES)('the screenshot gallery uses the size limits of the %s widget', (type) => {
  const sizes = Object.entries(getSizeLimits(type)).map(([sizeName, { w, h }]) => [sizeName, [w, h]]);

  expect(WIDGET_SIZES[type]).toEqual(Object.fromEntries(sizes));
});
