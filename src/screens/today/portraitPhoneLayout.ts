import { sortInReadingOrder } from '../../lib/layout/grid';
import type { Layout, WidgetPlacement } from '../../lib/layout/placement';
import type { WidgetType } from '../../lib/layout/widgetTypes';

const LEADING_WIDGET_COUNT = 2;
/** The clock has no card, so it needs less height than its cells give it. */
const CLOCK_HEIGHT_SCALE = 0.57;
const SORT_KEYS: Partial<Record<WidgetType, number>> = { leaveTime: -1, timers: -1, photos: 1 };

function getSortKey({ type }: WidgetPlacement): number {
  return SORT_KEYS[type] ?? 0;
}

/**
 * Orders `layout` for a screen that shows about four widgets at once. The first two in reading order stay first.
 * Among the others, countdowns move to the start and photos to the end.
 */
export function arrangeForPortraitPhone(layout: Layout): Layout {
  const placements = sortInReadingOrder(layout);
  return [
    ...placements.slice(0, LEADING_WIDGET_COUNT),
    ...placements.slice(LEADING_WIDGET_COUNT).sort((first, second) => getSortKey(first) - getSortKey(second)),
  ].map((placement, index) => ({
    ...placement,
    y: index,
    h: placement.type === 'clock' ? Math.max(1, placement.h * CLOCK_HEIGHT_SCALE) : placement.h,
  }));
}
