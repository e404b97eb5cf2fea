import { z } from 'zod';

import type { Collection } from '../lib/calendar/event';
import { createLazyValue } from '../lib/lazyValue';
import { reminderSchema, type Reminder } from '../lib/reminders/reminder';
import { ServiceError } from '../lib/serviceError';
import type { ReminderSource } from '../services/calendar';
import type { CryptoService, KeyValueStorage } from '../services/system';
import { loadRecordStore, type RecordStore } from './persistence/recordStore';
import { createWriteQueue } from './persistence/writeQueue';
import { defineStore } from './stores';

const LIST_COLORS = ['#6BD9A2', '#FFC15E', '#FF7D9C', '#62AEFF'] as const;

export const DEFAULT_REMINDER_LIST: Collection = {
  id: 'reminders',
  title: 'Reminders',
  color: '#A99BFF',
  isReadOnly: false,
};

const listSchema = z.object({
  id: z.string(),
  title: z.string(),
  color: z.string(),
  isReadOnly: z.boolean(),
});

export const REMINDER_STORE = defineStore('reminders', reminderSchema, ({ id }) => id);
export const REMINDER_LIST_STORE = defineStore('reminderLists', listSchema, ({ id }) => id);

/** Applies a change and waits for it to be stored. If that fails, it reverts the change and rejects. */
async function commitChange<Item>(
  pendingStore: Promise<RecordStore<Item>>,
  applyChange: (store: RecordStore<Item>) => void,
): Promise<void> {
  const store = await pendingStore;
  const previousRecords = store.getRecords();
  applyChange(store);
  if (await store.flushChanges()) return;
  store.updateRecords(() => previousRecords);
  throw new ServiceError('refused', 'The reminder store could not be written');
}

/** Reminder lists kept by the app, for a device with no reminder service. A completed reminder is removed. */
export function createStoredReminderSource(storage: KeyValueStorage, crypto: CryptoService): ReminderSource {
  const writeQueue = createWriteQueue();
  const loadReminders = createLazyValue(() => loadRecordStore(REMINDER_STORE, storage, writeQueue));
  const loadLists = createLazyValue(() => loadRecordStore(REMINDER_LIST_STORE, storage, writeQueue));

  const saveReminder = (reminder: Reminder): Promise<void> =>
    commitChange(loadReminders(), (store) => store.putRecord({ ...reminder, isCompleted: false }));
  const deleteReminder = ({ id }: Reminder): Promise<void> =>
    commitChange(loadReminders(), (store) => store.removeRecord(id));

  return {
    canMoveReminders: true,
    listReminderLists: async () => [DEFAULT_REMINDER_LIST, ...(await loadLists()).getRecords()],
    createList: async (title) => {
      const color =
        LIST_COLORS[(await loadLists()).getRecords().length % LIST_COLORS.length] ?? LIST_COLORS[0];
      const list = { id: crypto.createId(), title, color, isReadOnly: false };
      await commitChange(loadLists(), (store) => store.putRecord(list));
      return list;
    },
    listReminders: async () => [...(await loadReminders()).getRecords()],
    addReminder: async (fields) => {
      const reminder = reminderSchema.parse({ ...fields, id: crypto.createId() });
      await saveReminder(reminder);
      return reminder;
    },
    updateReminder: (reminder, fields) => saveReminder({ ...reminder, ...fields }),
    setCompleted: (reminder, isCompleted) =>
      isCompleted ? deleteReminder(reminder) : saveReminder(reminder),
    deleteReminder,
  };
}
