import { fakeCrypto } from '../../../dev/fakes/security';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import { installFakeTimers } from '../../../test/time';
import { createStoredReminderSource } from '../storedReminderSource';

test('keeps lists and reminders across a relaunch', async () => {
  const storage = createMemoryStorage();
  const source = createStoredReminderSource(storage, fakeCrypto);
  const list = await source.createList('Garden');
  const reminder = await source.addReminder({ listId: list.id, title: 'Sow peas', dueDate: '2027-03-10' });

  const relaunchedSource = createStoredReminderSource(storage, fakeCrypto);

  expect(await relaunchedSource.listReminderLists()).toContainEqual(list);
  expect(await relaunchedSource.listReminders()).toEqual([reminder]);
});

test('rejects and adds nothing when the write fails, so a retry adds no duplicate', async () => {
  installFakeTimers();
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  const source = createStoredReminderSource(storage, fakeCrypto);

  await expect(source.addReminder({ listId: 'reminders', title: 'Sow peas', dueDate: null })).rejects.toThrow(
    'could not be written',
  );

  expect(await source.listReminders()).toEqual([]);
});
