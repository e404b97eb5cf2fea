import { screen } from '@testing-library/react-native';

import { buildEvent, buildTiming } from '../../../test/builders/calendar';
import { buildLayout } from '../../../test/builders/layout';
import { HOUSEHOLD_PROFILES, TEST_PINS } from '../../../test/builders/profiles';
import { advanceTime, pressButton, typeText } from '../../../test/interactions';
import { switchProfile } from '../../../test/profileInteractions';
import { renderApp } from '../../../test/renderApp';
import { MINUTE_MS } from '../../lib/time/durations';

function renderWidget(type, { config, size = [2, 2], ...options } = {}) {
  return renderApp({ records: { widgets: buildLayout([type, 0, 0, ...size, config]) }, ...options });
}

test('the calendar widget drops an event once it has ended', async () => {
  await renderWidget('calendar', { size: [4, 5], now: '2027-04-09T08:29+01:00' });
  expect(screen.getByText('School drop-off')).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);

  expect(screen.queryByText('School drop-off')).not.toBeOnTheScreen();
});

test('a small calendar widget shows timed events in place of all-day ones', async () => {
  await renderWidget('calendar');

  expect(screen.getByTestId('widget-calendar')).toHaveTextContent(/School drop-off.*Dentist/);
  expect(screen.queryByText('Recycling day')).not.toBeOnTheScreen();
});

test('the reminders widget adds to the list in its options', async () => {
  await renderWidget('reminders', { size: [4, 4], config: { listId: 'shopping' } });

  await pressButton('Add reminder');
  await typeText('Reminder', 'Lemons');
  await pressButton('Save');

  expect(screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Oat milk',
    'Apples',
    'Washing-up liquid',
    'Lemons',
  ]);
});

test('the birthdays widget rolls over at midnight untouched', async () => {
  await renderWidget('birthdays', { now: '2027-12-31T23:59Z' });
  expect(screen.getByText('80 on Sunday')).toBeOnTheScreen();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('80 tomorrow')).toBeOnTheScreen();
});

describe('time to leave', () => {
  test.each([
    ['drive', /Leave in16minSchool drop-off/],
    ['walk', /Leave in2minSchool drop-off/],
  ])('subtracts the %s time and 5 minutes from the start', async (travelMode, expectedText) => {
    await renderWidget('leaveTime', { config: { travelMode } });

    expect(screen.getByTestId('widget-leaveTime')).toHaveTextContent(expectedText);
  });

  test('counts down to "Leave now"', async () => {
    await renderWidget('leaveTime', { config: { travelMode: 'walk' } });

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('Leave now')).toBeOnTheScreen();
  });

  test('skips all-day events and video links', async () => {
    const events = [
      buildEvent({
        id: 'fair',
        title: 'Fair',
        location: 'The Green',
        timing: { isAllDay: true, firstDay: '2027-04-09', lastDay: '2027-04-09' },
      }),
      buildEvent({
        id: 'call',
        title: 'Call',
        location: 'https://zoom.us/j/1',
        timing: buildTiming('2027-04-09T08:00', '2027-04-09T08:30'),
      }),
      buildEvent({ location: 'Harbour Dental' }),
    ];

    await renderWidget('leaveTime', { prepareServices: ({ calendar }) => calendar.replaceEvents(events) });

    expect(screen.getByTestId('widget-leaveTime')).toHaveTextContent(/61minDentist/);
  });

  test.each([
    ['No address for Dentist', ({ calendar }) => calendar.replaceEvents([buildEvent()])],
    [
      'No route to Elm Street School',
      ({ travelTime }) => void jest.spyOn(travelTime, 'estimateDuration').mockResolvedValue(null),
    ],
    ['Can’t get a travel time', ({ context }) => context.isOnline.setState(false)],
    ['Allow location access', ({ permissions }) => permissions.statuses.setState({ location: 'denied' })],
  ])('shows "No place set" with the cause "%s"', async (cause, prepareServices) => {
    await renderWidget('leaveTime', { prepareServices });

    expect(screen.getByTestId('widget-leaveTime')).toHaveTextContent(new RegExp(`No place set${cause}`));
  });

  test.each([
    ['07:17', false, null],
    ['07:18', false, 'Leave in 30 min for School drop-off'],
    ['07:18', true, 'Leave in about 30 min for School drop-off'],
  ])(
    '10 minutes after %s, with isApproximate %s, the screensaver shows %s',
    async (time, isApproximate, expectedText) => {
      await renderApp({
        now: `2027-04-09T${time}+01:00`,
        prepareServices: ({ travelTime }) => void Object.assign(travelTime, { isApproximate }),
      });

      await advanceTime(10 * MINUTE_MS);

      expect(screen.queryByText(/^Leave/)?.props.children ?? null).toBe(expectedText);
    },
  );

  test('the screensaver of a protected profile does not name the event', async () => {
    await renderApp({ records: { profiles: HOUSEHOLD_PROFILES } });
    await switchProfile('Alex', TEST_PINS.alex);

    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByText('Leave in 6 min')).toBeOnTheScreen();
  });
});
