import { clockWidget } from './clock/ClockWidget';
import type { WidgetDefinition } from './defineWidget';
import { notesWidget } from './notes/NotesWidget';
import { timersWidget } from './timers/TimersWidget';
import { weatherWidget } from './weather/WeatherWidget';
import type { SizeLimits } from '../lib/layout/grid';
import type { WidgetType } from '../lib/layout/widgetTypes';

export const WIDGET_REGISTRY: Record<WidgetType, WidgetDefinition> = {
  clock: clockWidget,
  weather: weatherWidget,
  timers: timersWidget,
  notes: notesWidget,
};

export function getSizeLimits(type: WidgetType): SizeLimits {
  return WIDGET_REGISTRY[type].sizeLimits;
}
