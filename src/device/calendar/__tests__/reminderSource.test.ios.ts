import { TIME_ZONES } from '../../../../test/builders/calendar';
import { nativeStore } from '../../../../test/expoCalendarMock';
import { setDeviceTimeZone } from '../../../../test/time';
import { eventKitReminders } from '../reminderSource';

jest.mock('expo-calendar', () => jest.requireActual('../../../../test/expoCalendarMock'));

const FIELDS = { listId: 'chores', title: 'Post the form', dueDate: '2027-03-10' };

beforeEach(() => {
  nativeStore.calendars = [
    { id: 'chores', entityType: 'reminder', title: 'Chores', allowsModifications: true },
  ];
  nativeStore.reminders = [];
});

test.each(TIME_ZONES)('saving three times in %s keeps a due date without a time', async (timeZone) => {
  setDeviceTimeZone(timeZone);
  await eventKitReminders.addReminder(FIELDS);

  for (let saveCount = 0; saveCount < 3; saveCount += 1) {
    const [reminder] = await eventKitReminders.listReminders();
    await eventKitReminders.updateReminder(reminder, reminder);
  }

  expect(await eventKitReminders.listReminders()).toMatchObject([{ dueDate: '2027-03-10', dueTime: null }]);
  expect(nativeStore.reminders[0].allDay).toBe(true);
});

test('changing the due date keeps the due time', async () => {
  nativeStore.reminders = [{ id: 'timed', calendarId: 'chores', dueDate: '2027-03-10T17:30:00.000Z' }];
  const [reminder] = await eventKitReminders.listReminders();

  await eventKitReminders.updateReminder(reminder, { ...FIELDS, dueDate: '2027-06-01' });

  expect(await eventKitReminders.listReminders()).toMatchObject([
    { dueDate: '2027-06-01', dueTime: '17:30' },
  ]);
});

test('a completed reminder is no longer listed', async () => {
  await eventKitReminders.setCompleted(await eventKitReminders.addReminder(FIELDS), true);

  expect(await eventKitReminders.listReminders()).toEqual([]);
});

test('undoing the completion of a repeating reminder restores its due date', async () => {
  const reminder = await eventKitReminders.addReminder(FIELDS);
  nativeStore.reminders[0].dueDate = '2027-03-17T00:00:00.000Z';

  await eventKitReminders.setCompleted(reminder, false);

  expect(await eventKitReminders.listReminders()).toEqual([reminder]);
});
