/** Every widget type, in the order of the add sheet. */
export const WIDGET_TYPES = [
  'clock',
  'weather',
  'calendar',
  'reminders',
  'photos',
  'timers',
  'music',
  'notes',
  'birthdays',
  'forecast',
  'airQuality',
  'homeSummary',
  'leaveTime',
] as const;

export type WidgetType = (typeof WIDGET_TYPES)[number];
