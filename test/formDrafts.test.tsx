import { screen } from '@testing-library/react-native';

import { buildEvent } from './builders/calendar';
import { advanceTime, openPage, PHONE, pressButton, runAction, typeText } from './interactions';
import { readStoredRecords, relaunchApp, renderApp } from './renderApp';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../src/lib/time/durations';

let services;

async function editDentist() {
  await pressButton(/^Dentist,/);
  await pressButton('Edit in Family');
}

async function idleAndWake() {
  await advanceTime(10 * MINUTE_MS);
  await pressButton('Wake the display');
  await advanceTime(SECOND_MS);
}

beforeEach(async () => {
  services = await renderApp({
    householdSize: 'empty',
    windowSize: PHONE,
    prepareServices: ({ calendar }) => calendar.replaceEvents([buildEvent()]),
  });
  await openPage('Calendar');
  await editDentist();
  await typeText('Title', 'Hygienist');
});

test('a draft that outlasts the idle timeout does not revert a change from another device', async () => {
  services.calendar.replaceEvents([buildEvent({ location: 'Park Street' })]);
  await idleAndWake();

  await editDentist();
  await pressButton('Save');

  expect(await services.calendar.listEvents({ firstDay: '2027-04-09', lastDay: '2027-04-09' })).toMatchObject(
    [{ title: 'Hygienist', location: 'Park Street' }],
  );
});

test('a handler from an earlier render keeps later changes', async () => {
  const changeLocation = screen.getByLabelText('Location').props.onChangeText;
  await typeText('Title', 'Orthodontist');

  await runAction(() => changeLocation('Park Street'));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Orthodontist');
});

test.each([
  [2, 1],
  [4, 0],
])('after %i days, %i abandoned drafts remain', async (dayCount, expectedCount) => {
  await relaunchApp(services, { now: Date.now() + dayCount * DAY_MS });

  expect(await readStoredRecords(services, 'formDrafts')).toHaveLength(expectedCount);
});
