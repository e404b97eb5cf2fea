import type { FakeContext, HouseholdSize } from './fakeContext';
import { addFaults } from './faults';
import { fakeCrypto } from './security';
import { createMemoryStorage } from './storage';
import { createLazyValue } from '../../src/lib/lazyValue';
import type { ReminderSource } from '../../src/services/calendar';
import { serializeStoredValue } from '../../src/store/persistence/storedValue';
import {
  createStoredReminderSource,
  REMINDER_LIST_STORE,
  REMINDER_STORE,
} from '../../src/store/storedReminderSource';
import { buildSampleReminders, SHOPPING_LIST } from '../sample/reminders';

/** The app's own reminder lists, over memory that holds the sample reminders. */
function createSampleSource(launchTime: Date, householdSize: HouseholdSize): ReminderSource {
  const storedValues = new Map([
    [
      REMINDER_STORE.key,
      serializeStoredValue(REMINDER_STORE, buildSampleReminders(launchTime, householdSize)),
    ],
    [REMINDER_LIST_STORE.key, serializeStoredValue(REMINDER_LIST_STORE, [SHOPPING_LIST])],
  ]);
  return createStoredReminderSource(createMemoryStorage(storedValues), fakeCrypto);
}

export function createFakeReminderSource(context: FakeContext): ReminderSource {
  const launchTime = new Date();
  const getSource = createLazyValue(() => createSampleSource(launchTime, context.householdSize));
  return {
    canMoveReminders: true,
    listReminderLists: addFaults(context, 'reminders', () => getSource().listReminderLists()),
    createList: addFaults(context, 'reminders', (...args) => getSource().createList(...args)),
    listReminders: addFaults(context, 'reminders', () => getSource().listReminders()),
    addReminder: addFaults(context, 'reminders', (...args) => getSource().addReminder(...args)),
    updateReminder: addFaults(context, 'reminders', (...args) => getSource().updateReminder(...args)),
    setCompleted: addFaults(context, 'reminders', (...args) => getSource().setCompleted(...args)),
    deleteReminder: addFaults(context, 'reminders', (...args) => getSource().deleteReminder(...args)),
  };
}
