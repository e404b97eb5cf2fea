export function buildTiming(start, end) {
  return { isAllDay: false, start: new Date(start).getTime(), end: new Date(end).getTime() };
}

export function buildEvent(overrides = {}) {
  return {
    id: 'event-1',
    calendarId: 'family',
    title: 'Dentist',
    location: '',
    isRecurring: false,
    timing: buildTiming('2027-04-09T09:00', '2027-04-09T10:00'),
    ...overrides,
  };
}

export function buildReminder(overrides = {}) {
  return {
    id: 'reminder-1',
    listId: 'reminders',
    title: 'Post the form',
    dueDate: null,
    dueTime: null,
    isCompleted: false,
    ...overrides,
  };
}

/** Zones far west of, near and far east of UTC. */
export const TIME_ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Asia/Kolkata',
  'Pacific/Auckland',
];
