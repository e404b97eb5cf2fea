import type { FakeContext } from './fakeContext';
import { addFaults } from './faults';
import { fakeCrypto } from './security';
import { createMemoryStorage } from './storage';
import type { ReminderSource } from '../../src/services/calendar';
import { serializeStoredValue } from '../../src/store/persistence/storedValue';
import {
  createStoredReminderSource,
  REMINDER_LIST_STORE,
  REMINDER_STORE,
} from '../../src/store/storedReminderSource';
import { buildSampleReminders, SHOPPING_LIST } from '../sample/reminders';

/** The app's own reminder lists, over memory that holds the sample reminders. */
export function createFakeReminderSource(context: FakeContext): ReminderSource {
  const storedValues = new Map([
    [
      REMINDER_STORE.key,
      serializeStoredValue(REMINDER_STORE, buildSampleReminders(new Date(), context.householdSize)),
    ],
    [REMINDER_LIST_STORE.key, serializeStoredValue(REMINDER_LIST_STORE, [SHOPPING_LIST])],
  ]);
  const source = createStoredReminderSource(createMemoryStorage(storedValues), fakeCrypto);
  return {
    canMoveReminders: source.canMoveReminders,
    listReminderLists: addFaults(context, 'reminders', source.listReminderLists),
    createList: addFaults(context, 'reminders', source.createList),
    listReminders: addFaults(context, 'reminders', source.listReminders),
    addReminder: addFaults(context, 'reminders', source.addReminder),
    updateReminder: addFaults(context, 'reminders', source.updateReminder),
    setCompleted: addFaults(context, 'reminders', source.setCompleted),
    deleteReminder: addFaults(context, 'reminders', source.deleteReminder),
  };
}
