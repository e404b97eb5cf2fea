import type { Command } from './command';
import { MAX_QUERY_LENGTH } from '../limits';
import { getReminderTitleError } from '../reminders/reminder';
import { getLengthError } from '../text';

/** Returns the message for text in `command` that exceeds its limit, or null. The clock checks its own labels. */
export function getCommandLimitError(command: Command): string | null {
  switch (command.type) {
    case 'addReminder':
      return getReminderTitleError(command.title) ?? getLengthError(command.listName ?? '', MAX_QUERY_LENGTH);
    case 'runScene':
      return getLengthError(command.name, MAX_QUERY_LENGTH);
    case 'playMusic':
    case 'showRecipe':
      return getLengthError(command.query ?? '', MAX_QUERY_LENGTH);
    default:
      return null;
  }
}
