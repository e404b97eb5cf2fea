import type { GridRect } from './grid';
import type { WidgetType } from './widgetTypes';

export const SUGGESTED_LAYOUT: (GridRect & { type: WidgetType })[] = [
  { type: 'clock', x: 0, y: 0, w: 7, h: 4 },
  { type: 'weather', x: 0, y: 4, w: 7, h: 4 },
  { type: 'notes', x: 7, y: 0, w: 5, h: 8 },
];
