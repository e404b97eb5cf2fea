import { clockWidget } from './clock/ClockWidget';
import type { WidgetDefinition } from './defineWidget';
import { homeSummaryWidget } from './homeSummary/HomeSummaryWidget';
import { notesWidget } from './notes/NotesWidget';
import { weatherWidget } from './weather/WeatherWidget';
import type { SizeLimits } from '../lib/layout/grid';
import type { WidgetType } from '../lib/layout/widgetTypes';

export const WIDGET_REGISTRY: Record<WidgetType, WidgetDefinition> = {
  clock: clockWidget,
  weather: weatherWidget,
  notes: notesWidget,
  homeSummary: homeSummaryWidget,
};

export function getSizeLimits(type: WidgetType): SizeLimits {
  return WIDGET_REGISTRY[type].sizeLimits;
}
