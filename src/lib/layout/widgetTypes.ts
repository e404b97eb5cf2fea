/** Every widget type, in the order of the add sheet. */
export const WIDGET_TYPES = [
  'clock',
  'weather',
  'calendar',
  'reminders',
  'music',
  'notes',
  'birthdays',
  'leaveTime',
] as const;

export type WidgetType = (typeof WIDGET_TYPES)[number];
