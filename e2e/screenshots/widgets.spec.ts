import { WIDGET_SIZES } from './widgetSizes';
import { BRISTOL } from '../../dev/sample/cities';
import { isAreaFree, listPositions } from '../../src/lib/layout/grid';
import { buildTimer } from '../../test/builders/clock';
import { defineScreenshot } from '../support/screenshots';

const timers = [
  buildTimer('Eggs', 252, { durationSec: 420 }),
  buildTimer('Roast potatoes and parsnips', 1920),
];

/** Packs every widget at its size named `sizeName` into as many grids as that takes. */
function packLayouts(sizeName) {
  const layouts = [];
  for (const [type, sizes] of Object.entries(WIDGET_SIZES)) {
    const [w, h] = sizes[sizeName];
    const findPosition = (layout) => listPositions({ w, h }).find((rect) => isAreaFree(rect, layout));
    if (!layouts.some(findPosition)) layouts.push([]);
    const layout = layouts.find(findPosition);
    layout.push({ ...findPosition(layout), id: type, type, profileId: 'shared', config: { city: BRISTOL } });
  }
  return layouts;
}

for (const sizeName of ['minimum', 'default', 'maximum']) {
  packLayouts(sizeName).forEach((widgets, index) =>
    defineScreenshot(`widgets-${sizeName}-${index + 1}`, { records: { widgets, timers } }),
  );
}

for (const scenario of ['empty', 'denied', 'offline', 'large-household']) {
  for (const sizeName of ['minimum', 'default']) {
    const [widgets] = packLayouts(sizeName);
    defineScreenshot(`widgets-${scenario}-${sizeName}`, { scenario, records: { widgets } });
  }
}
