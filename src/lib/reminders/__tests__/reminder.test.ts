import { buildReminder, TIME_ZONES } from '../../../../test/builders/calendar';
import { setDeviceTimeZone } from '../../../../test/time';
import { isOverdue, sortReminders } from '../reminder';

test.each(TIME_ZONES)('a reminder without a time is overdue only from the next day in %s', (timeZone) => {
  setDeviceTimeZone(timeZone);
  const reminder = buildReminder({ dueDate: '2027-03-10' });

  expect(['2027-03-10T23:59', '2027-03-11T00:00'].map((now) => isOverdue(reminder, new Date(now)))).toEqual([
    false,
    true,
  ]);
});

test('sorts the earliest due date first and undated reminders last', () => {
  const reminders = [null, '2027-05-01', '2027-03-01'].map((dueDate) => buildReminder({ dueDate }));

  expect(sortReminders(reminders).map(({ dueDate }) => dueDate)).toEqual(['2027-03-01', '2027-05-01', null]);
});
