import { screen, within } from '@testing-library/react-native';

import { buildEvent, buildTiming } from '../../../../test/builders/calendar';
import { ENABLED_CHILD_LOCK, HOUSEHOLD_PROFILES } from '../../../../test/builders/profiles';
import {
  advanceTime,
  openPage,
  PHONE,
  pickDateTime,
  pressButton,
  pressControl,
  setFaultMode,
  TABLET,
  typeText,
} from '../../../../test/interactions';
import { switchProfile } from '../../../../test/profileInteractions';
import { renderApp } from '../../../../test/renderApp';
import { MINUTE_MS } from '../../../lib/time/durations';

async function renderCalendar(events = [], { capabilities, ...options } = {}) {
  const services = await renderApp({
    householdSize: 'empty',
    windowSize: PHONE,
    prepareServices: ({ calendar }) => Object.assign(calendar, capabilities).replaceEvents(events),
    ...options,
  });
  await openPage('Calendar');
  return services;
}

async function editDentist() {
  await pressButton(/^Dentist,/);
  await pressButton('Edit in Family');
}

describe('views', () => {
  test('the same event in two calendars is one row with two colours', async () => {
    await renderCalendar([buildEvent(), buildEvent({ id: 'copy', calendarId: 'mum' })]);

    expect(
      within(screen.getByRole('button', { name: /^Dentist,/ })).getAllByTestId('calendar-color'),
    ).toHaveLength(2);
  });

  test('a change on another device appears within 5 minutes', async () => {
    const services = await renderCalendar();
    services.calendar.replaceEvents([buildEvent()]);

    await advanceTime(5 * MINUTE_MS);

    expect(screen.getByText('Dentist')).toBeOnTheScreen();
  });

  test('the agenda rolls over at midnight untouched', async () => {
    await renderCalendar([buildEvent({ timing: buildTiming('2027-12-31T20:00', '2028-01-01T00:00') })], {
      now: '2027-12-31T23:59Z',
    });

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText(/Saturday,? 1 January/)).toBeOnTheScreen();
    expect(screen.queryByText('Dentist')).not.toBeOnTheScreen();
  });

  test('the week view steps to the next week', async () => {
    await renderCalendar([buildEvent({ timing: buildTiming('2027-04-13T09:00', '2027-04-13T10:00') })]);
    await pressControl('tab', 'Week');

    await pressButton('Next week');

    expect(screen.getByText('12 Apr – 18 Apr')).toBeOnTheScreen();
    expect(screen.getByText('Dentist')).toBeOnTheScreen();
  });

  test('a day of the month view opens its agenda', async () => {
    await renderCalendar([buildEvent({ timing: buildTiming('2027-04-02T09:00', '2027-04-02T10:00') })]);
    await pressControl('tab', 'Month');

    await pressButton(/ 2 April, 1 event/);

    expect(screen.getByRole('button', { name: 'Dentist, 9:00 – 10:00' })).toBeOnTheScreen();
  });

  test('the week view counts events that have no room, and opens their day', async () => {
    const events = ['Dentist', 'Optician', 'Vet'].map((title) => buildEvent({ id: title, title }));
    await renderCalendar(events, { windowSize: TABLET });
    await pressControl('tab', 'Week');
    expect(screen.queryByText('Vet')).not.toBeOnTheScreen();

    await pressButton('Show 1 more');

    expect(screen.getByText('Vet')).toBeOnTheScreen();
  });

  test('hiding a calendar affects only the active profile', async () => {
    await renderCalendar([buildEvent()], { records: { profiles: HOUSEHOLD_PROFILES } });
    await pressButton('Calendars and lists');
    await pressControl('switch', 'Family');
    await pressButton('Close');
    expect(screen.queryByText('Dentist')).not.toBeOnTheScreen();

    await switchProfile('Sam');
    await openPage('Calendar');

    expect(screen.getByText('Dentist')).toBeOnTheScreen();
  });

  test('a failed read does not look like an empty calendar', async () => {
    const services = await renderCalendar();
    await setFaultMode(services, 'calendar', 'failing');

    await advanceTime(5 * MINUTE_MS);

    expect(screen.getByText('Can’t read your calendar')).toBeOnTheScreen();
  });
});

describe('the event form', () => {
  test('adds an event, and moving its start keeps its duration', async () => {
    await renderCalendar();
    await pressButton('Add event');

    await typeText('Title', ' Haircut ');
    await pickDateTime('Start time', '14:30');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Haircut, 14:30 – 15:30' })).toBeOnTheScreen();
  });

  test('refuses an end before the start', async () => {
    await renderCalendar([buildEvent()]);
    await editDentist();

    await pickDateTime('End time', '08:00');
    await pressButton('Save');

    expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
  });

  test('keeps the draft when a save fails, and saves it on a retry', async () => {
    const services = await renderCalendar([buildEvent()]);
    await editDentist();
    await typeText('Title', 'Hygienist');
    await setFaultMode(services, 'calendar', 'failing');
    await pressButton('Save');
    expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();

    await setFaultMode(services, 'calendar', 'normal');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Hygienist,/ })).toBeOnTheScreen();
  });

  test('deletes an event after a confirmation', async () => {
    await renderCalendar([buildEvent()]);
    await editDentist();

    await pressButton('Delete event');
    await pressButton('Delete');

    expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
  });

  test('is not offered for a read-only calendar', async () => {
    await renderCalendar([buildEvent({ calendarId: 'council' })]);

    await pressButton(/^Dentist,/);

    expect(screen.getByText('This calendar is read-only')).toBeOnTheScreen();
    expect(screen.queryByText('Edit')).not.toBeOnTheScreen();
  });

  test('is guarded by the child lock', async () => {
    await renderCalendar([buildEvent()], { records: { childLock: ENABLED_CHILD_LOCK } });

    await editDentist();

    expect(screen.getByText('Enter your code')).toBeOnTheScreen();
  });

  test('offers no other calendar where the platform cannot move an event', async () => {
    await renderCalendar([buildEvent()], { capabilities: { canMoveEvents: false } });

    await editDentist();

    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });

  test('gives way to the system editor where one occurrence cannot be changed alone', async () => {
    const openSystemEditor = jest.fn().mockResolvedValue();
    await renderCalendar([buildEvent({ isRecurring: true })], {
      capabilities: { canEditOccurrences: false, openSystemEditor },
    });

    await editDentist();

    expect(openSystemEditor).toHaveBeenCalledTimes(1);
  });
});

describe('reminders', () => {
  async function renderLists() {
    const services = await renderCalendar([], { householdSize: 'sample' });
    await pressControl('tab', 'Lists');
    return services;
  }

  async function readTitles(services) {
    return (await services.reminders.listReminders()).map(({ title }) => title);
  }

  test('a phone’s agenda includes the overdue ones', async () => {
    await renderCalendar([], { householdSize: 'sample' });

    expect(screen.getByRole('button', { name: 'Edit Sign the trip form' })).toHaveTextContent(/Overdue/);
  });

  test('Undo restores one that was ticked off', async () => {
    const services = await renderLists();
    await pressControl('checkbox', 'Water the plants');
    expect(await readTitles(services)).not.toContain('Water the plants');

    await pressButton('Undo');

    expect(await readTitles(services)).toContain('Water the plants');
  });

  test('a failed tick is taken back with a message', async () => {
    const services = await renderLists();
    await setFaultMode(services, 'reminders', 'failing');

    await pressControl('checkbox', 'Water the plants');

    expect(screen.getByRole('checkbox', { name: 'Water the plants' })).not.toBeChecked();
    expect(screen.getByText(/Couldn’t update that reminder/)).toBeOnTheScreen();
  });

  test('one can be added to a new list, with a due date', async () => {
    const services = await renderLists();
    await pressButton('Add reminder');
    await typeText('Reminder', 'Sow peas');
    await pressControl('switch', 'Due date');
    await pickDateTime('Due', '2027-05-01');
    await pressButton('New list');
    await typeText('List name', 'Garden');
    await pressButton('Save');

    await pressButton('Save');

    const list = (await services.reminders.listReminderLists()).find(({ title }) => title === 'Garden');
    expect((await services.reminders.listReminders()).at(-1)).toMatchObject({
      title: 'Sow peas',
      dueDate: '2027-05-01',
      listId: list.id,
    });
  });

  test('one can be deleted', async () => {
    const services = await renderLists();
    await pressButton('Edit Apples');

    await pressButton('Delete reminder');
    await pressButton('Delete');

    expect(await readTitles(services)).not.toContain('Apples');
  });
});
