import { birthdaysWidget } from './birthdays/BirthdaysWidget';
import { calendarWidget } from './calendar/CalendarWidget';
import { clockWidget } from './clock/ClockWidget';
import type { WidgetDefinition } from './defineWidget';
import { homeSummaryWidget } from './homeSummary/HomeSummaryWidget';
import { leaveTimeWidget } from './leaveTime/LeaveTimeWidget';
import { musicWidget } from './music/MusicWidget';
import { notesWidget } from './notes/NotesWidget';
import { photosWidget } from './photos/PhotosWidget';
import { remindersWidget } from './reminders/RemindersWidget';
import { timersWidget } from './timers/TimersWidget';
import { airQualityWidget } from './weather/AirQualityWidget';
import { forecastWidget } from './weather/ForecastWidget';
import { weatherWidget } from './weather/WeatherWidget';
import type { SizeLimits } from '../lib/layout/grid';
import type { WidgetType } from '../lib/layout/widgetTypes';

export const WIDGET_REGISTRY: Record<WidgetType, WidgetDefinition> = {
  clock: clockWidget,
  weather: weatherWidget,
  calendar: calendarWidget,
  reminders: remindersWidget,
  photos: photosWidget,
  forecast: forecastWidget,
  airQuality: airQualityWidget,
  timers: timersWidget,
  music: musicWidget,
  notes: notesWidget,
  birthdays: birthdaysWidget,
  leaveTime: leaveTimeWidget,
  homeSummary: homeSummaryWidget,
};

export function getSizeLimits(type: WidgetType): SizeLimits {
  return WIDGET_REGISTRY[type].sizeLimits;
}
