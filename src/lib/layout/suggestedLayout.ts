import type { GridRect } from './grid';
import type { WidgetType } from './widgetTypes';

type Slot = GridRect & { type: WidgetType };

/** Lays out one half of the grid. Without `optionalType`, the middle widget takes its space. */
function buildRow(
  y: number,
  firstType: WidgetType,
  middleType: WidgetType,
  optionalType: WidgetType | undefined,
): Slot[] {
  return [
    { type: firstType, x: 0, y, w: 4, h: 4 },
    { type: middleType, x: 4, y, w: optionalType ? 4 : 8, h: 4 },
    ...(optionalType ? [{ type: optionalType, x: 8, y, w: 4, h: 4 }] : []),
  ];
}

/** Fills the grid with widgets that have their permission. Weather always appears, because a city can replace location. */
export function buildSuggestedLayout(isPermitted: (type: WidgetType) => boolean): Slot[] {
  const findPermitted = (...types: WidgetType[]): WidgetType | undefined => types.find(isPermitted);
  return [
    ...buildRow(0, 'clock', 'weather', findPermitted('photos', 'forecast')),
    ...buildRow(
      4,
      findPermitted('calendar') ?? 'timers',
      'notes',
      findPermitted('homeSummary', 'reminders', 'music'),
    ),
  ];
}
