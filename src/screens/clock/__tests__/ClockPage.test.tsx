import { fireEvent, screen } from '@testing-library/react-native';

import { LOCALES } from '../../../../dev/fakes/system';
import { TOKYO } from '../../../../dev/sample/cities';
import {
  buildAlarm,
  buildTimer,
  buildTimers,
  buildWeekdayAlarms,
  WEEKDAYS,
} from '../../../../test/builders/clock';
import { buildLayout } from '../../../../test/builders/layout';
import { listPendingTriggers, openClockTab, queryRingingOverlay } from '../../../../test/clockInteractions';
import {
  advanceTime,
  dragGesture,
  openPage,
  pickDateTime,
  pressButton,
  pressControl,
  setLifecycleState,
  typeText,
} from '../../../../test/interactions';
import { readStoredRecords, relaunchApp, renderApp } from '../../../../test/renderApp';
import { recordRenders } from '../../../../test/renderRecorder';
import { MINUTE_MS } from '../../../lib/time/durations';

describe('timers', () => {
  test('the first timer uses the wheels and label, and asks for notifications', async () => {
    const services = await renderApp({ accessStatus: 'undetermined' });
    await openClockTab('Timers');
    fireEvent(screen.getByLabelText('Seconds'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await typeText('Label', '  Pasta ');
    expect(await services.permissions.getStatus('notifications')).toBe('undetermined');

    await pressButton('Start');

    expect(await readStoredRecords(services, 'timers')).toMatchObject([{ label: 'Pasta', durationSec: 601 }]);
    expect(await services.permissions.getStatus('notifications')).toBe('granted');
  });

  test('without notifications a timer says so, and still rings on time', async () => {
    await renderApp({ accessStatus: 'denied' });
    await openClockTab('Timers');
    await pressButton('1 min');
    expect(screen.getByText('Rings only while Sconce is open')).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(queryRingingOverlay()).toBeOnTheScreen();
  });

  test('the notification follows each control in the header chip’s sheet', async () => {
    const services = await renderApp({
      records: { timers: [buildTimer('Eggs', 100, { durationSec: 300 })] },
    });
    await pressButton(/^Show timers/);

    for (const [name, expectedDelaysSec] of [
      ['Pause Eggs', []],
      ['Add 1 min to Eggs', []],
      ['Resume Eggs', [160]],
      ['Add 1 min to Eggs', [219]],
      ['Restart Eggs', [300]],
      ['Cancel Eggs', []],
      ['Undo', [298]],
    ]) {
      await pressButton(name);
      expect(listPendingTriggers(services).map(({ timestamp }) => (timestamp - Date.now()) / 1000)).toEqual(
        expectedDelaysSec,
      );
      await advanceTime(1000);
    }
  });

  test('an eleventh timer is refused and keeps its label', async () => {
    await renderApp({ records: { timers: buildTimers(10) } });
    await openClockTab('Timers');
    await typeText('Label', 'Rice');

    await pressButton('Start');

    expect(screen.getByText(/up to 10 timers/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Rice')).toBeOnTheScreen();
  });

  test('with 10 timers running, only their digits and rings render', async () => {
    await renderApp({ records: { timers: buildTimers(10) } });
    await openClockTab('Timers');
    await advanceTime(1000);

    const names = await recordRenders(() => advanceTime(1000));

    // Component is Jest's mock of the native view inside Circle.
    expect(new Set(names)).toEqual(
      new Set(['TimerDigits', 'Text', 'TimerArc', 'Arc', 'Circle', 'Component']),
    );
    expect(names.filter((name) => name === 'TimerArc')).toHaveLength(10);
  });

  test('the widget starts a preset, counts down and opens the Timers tab', async () => {
    await renderApp({ records: { widgets: buildLayout(['timers', 0, 0, 3, 3]) } });
    await pressButton('Start a 5 min timer');
    await advanceTime(48_000);
    expect(screen.getByTestId('widget-timers')).toHaveTextContent(/4:12/);

    await pressButton('Open Timers');

    expect(screen.getByRole('tab', { name: 'Timers' })).toBeSelected();
  });
});

describe('alarms', () => {
  test('a new alarm has its time, days and previewed sound', async () => {
    const services = await renderApp();
    await openClockTab('Alarms');
    await pressButton('Add alarm');
    await pickDateTime('Time', '15:02');
    await pressControl('checkbox', 'Friday');
    await pressControl('radio', 'Bells');
    expect(services.audio.playedSounds).toHaveLength(1);

    await pressButton('Save');

    expect(screen.getByText('Rings in 7 h 20 min')).toBeOnTheScreen();
    expect(screen.getByText(/sounds once and obeys silent mode/)).toBeOnTheScreen();
    expect(services.notifications.listPending()).toMatchObject([
      { soundId: 'bells', trigger: { type: 'weekly', day: 5, time: '15:02' } },
    ]);
  });

  test.each([
    ['weekday', { repeatDays: WEEKDAYS }, 5],
    ['single', {}, 1],
    ['disabled', { repeatDays: WEEKDAYS, enabled: false }, 0],
  ])('the next 7 days list each ring of a %s alarm', async (_, overrides, expectedRingCount) => {
    await renderApp({ records: { alarms: [buildAlarm(overrides)] } });

    await openClockTab('Alarms');

    expect(screen.getAllByText('No alarm')).toHaveLength(7 - expectedRingCount);
  });

  test('an alarm that cannot be scheduled is refused with a message', async () => {
    const services = await renderApp({ records: { alarms: buildWeekdayAlarms(10) } });
    await openClockTab('Alarms');
    await pressButton('Add alarm');

    await pressButton('Save');

    expect(screen.getByText(/up to 50 alarm times/)).toBeOnTheScreen();
    expect(await readStoredRecords(services, 'alarms')).toHaveLength(10);
  });

  test('12-hour time tells midnight from noon', async () => {
    const alarms = ['00:05', '12:05'].map((time) => buildAlarm({ id: time, time }));
    await renderApp({ locale: LOCALES['en-US'], records: { alarms } });
    await openClockTab('Alarms');

    const [midnightCard, noonCard] = screen.getAllByLabelText(/^Edit Wake up/);

    expect(midnightCard).toHaveTextContent(/^12:05AM/);
    expect(noonCard).toHaveTextContent(/^12:05PM/);
  });
});

describe('stopwatch', () => {
  test('it keeps time while suspended and across a relaunch', async () => {
    const services = await renderApp({ now: '2027-04-09T10:00Z' });
    await openClockTab('Stopwatch');
    await pressButton('Start');
    jest.setSystemTime(new Date('2027-04-09T10:07Z'));
    await setLifecycleState(services, 'background');
    jest.setSystemTime(new Date('2027-04-09T10:10Z'));

    await setLifecycleState(services, 'active');
    await advanceTime(20);
    expect(screen.getByRole('timer')).toHaveTextContent(/^10:00\./);

    await relaunchApp(services, { now: '2027-04-09T11:30Z' });
    await openClockTab('Stopwatch');
    expect(screen.getByRole('timer')).toHaveTextContent('1:30:00.00');
  });

  test('it marks the best and worst lap until it is reset', async () => {
    await renderApp();
    await openClockTab('Stopwatch');
    await pressButton('Start');
    for (const lapMs of [2000, 3000, 1000]) {
      jest.setSystemTime(Date.now() + lapMs);
      await pressButton('Lap');
    }
    await pressButton('Stop');
    expect(screen.getByTestId('page-clock')).toHaveTextContent(
      /Lap 3Best0:01.00Lap 2Worst0:03.00Lap 10:02.00/,
    );

    await pressButton('Reset');

    expect(screen.getByText('No laps yet')).toBeOnTheScreen();
  });
});

test('the chosen face serves the clock widget and the screensaver', async () => {
  await renderApp({ records: { widgets: buildLayout(['clock', 0, 0, 4, 3]) } });
  await openClockTab('Faces');
  await pressControl('radio', 'Words');

  await openPage('Today');
  expect(screen.getByTestId('widget-clock')).toHaveTextContent(/eighteen minutes to eight/);
  await advanceTime(10 * MINUTE_MS);

  expect(screen.getByLabelText('Wake the display')).toHaveTextContent(/eight minutes to eight/);
});

test('a world clock is added from the search, reordered and removed', async () => {
  const listCityLabels = () =>
    screen.getAllByLabelText(/, (day|night), /).map(({ props }) => props['aria-label']);
  await renderApp({ records: { savedCities: [{ ...TOKYO, id: 'tokyo', profileId: 'shared' }] } });
  await openClockTab('World');
  await pressButton('Add a city');
  await typeText('Town or city', 'Los Angeles');
  await advanceTime(1000);
  await pressButton(/^Los Angeles, California/);

  await dragGesture('reorder-Los Angeles', { y: -112 });
  expect(listCityLabels()).toEqual([
    'Los Angeles, 23:42, night, Yesterday, −8 h',
    'Tokyo, 15:42, day, Today, +8 h',
  ]);
  await pressButton('Remove Tokyo');

  expect(listCityLabels()).toHaveLength(1);
});
