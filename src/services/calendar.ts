import type { ContactBirthday } from '../lib/birthdays/birthday';
import type { CalendarEvent, Collection, EventFields } from '../lib/calendar/event';
import type { TravelMode } from '../lib/calendar/leaveTime';
import type { Coordinates } from '../lib/cities/city';
import type { Reminder, ReminderFields } from '../lib/reminders/reminder';
import type { DayRange } from '../lib/time/calendarDate';

export interface CalendarSource {
  /** Whether an existing event can move to another calendar. */
  canMoveEvents: boolean;
  /** Whether one occurrence of a series can be changed or deleted alone. */
  canEditOccurrences: boolean;
  /** The device's default calendar comes first. */
  listCalendars: () => Promise<Collection[]>;
  /** Can include events just outside `range`. */
  listEvents: (range: DayRange) => Promise<CalendarEvent[]>;
  addEvent: (fields: EventFields) => Promise<void>;
  updateEvent: (event: CalendarEvent, changes: Partial<EventFields>) => Promise<void>;
  deleteEvent: (event: CalendarEvent) => Promise<void>;
  openSystemEditor: (event: CalendarEvent) => Promise<void>;
}

export interface ReminderSource {
  /** Whether an existing reminder can move to another list. */
  canMoveReminders: boolean;
  listReminderLists: () => Promise<Collection[]>;
  createList: (title: string) => Promise<Collection>;
  /** Returns the incomplete reminders of every list. */
  listReminders: () => Promise<Reminder[]>;
  addReminder: (fields: ReminderFields) => Promise<Reminder>;
  updateReminder: (reminder: Reminder, fields: ReminderFields) => Promise<void>;
  setCompleted: (reminder: Reminder, isCompleted: boolean) => Promise<void>;
  deleteReminder: (reminder: Reminder) => Promise<void>;
}

export interface BirthdaySource {
  listBirthdays: () => Promise<ContactBirthday[]>;
}

export interface TravelRequest {
  origin: Coordinates;
  destination: string;
  mode: TravelMode;
  /** Epoch milliseconds. */
  arrivalTime: number;
}

export interface TravelTimeSource {
  /** Whether durations come from distance rather than from a route. */
  isApproximate: boolean;
  /** Resolves to seconds, or to null if the destination or a route to it is not found. */
  estimateDuration: (request: TravelRequest) => Promise<number | null>;
}
