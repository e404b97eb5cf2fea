import type { PageTarget } from './pageNames';
import type { MusicKind } from '../music/catalog';
import type { CalendarDate } from '../time/calendarDate';

export type Command =
  | { type: 'setTimer'; durationSec: number; label?: string }
  /** `time` is "HH:mm". `date` is the day that the user named for an alarm that rings once. */
  | { type: 'setAlarm'; time: string; repeatDays: number[]; label?: string; date?: CalendarDate }
  /** Without `query`, playback resumes. */
  | { type: 'playMusic'; query?: string; kind?: MusicKind }
  | { type: 'runScene'; name: string }
  | ({ type: 'openPage' } & PageTarget)
  | { type: 'addReminder'; title: string; listName?: string; dueDate?: CalendarDate }
  | { type: 'showRecipe'; query: string };

export type CommandOfType<Type extends Command['type']> = Extract<Command, { type: Type }>;

/** Any app can open a `link`. Only the microphone button, Siri and Shortcuts have the origin `user`. */
export type CommandOrigin = 'link' | 'user';

/** A command that cannot run. `message` is shown to the user. */
export class CommandError extends Error {}
