import { screen } from '@testing-library/react-native';

import { buildAlarm } from '../../../../test/builders/clock';
import { buildScreenSettings } from '../../../../test/builders/settings';
import { ringDoorbell } from '../../../../test/homeInteractions';
import { advanceTime, pressButton, setLifecycleState } from '../../../../test/interactions';
import { openPhotoFrame, querySlides } from '../../../../test/photoInteractions';
import { relaunchApp, renderApp } from '../../../../test/renderApp';
import { MINUTE_MS } from '../../../lib/time/durations';

/** Starts 5 min before the dim window ends. */
function renderAtNight(settings = {}, userLevel = 0.8) {
  return renderApp({
    now: '2027-04-09T05:55:00+01:00',
    records: {
      alarms: [buildAlarm()],
      screenSettings: [buildScreenSettings({ idleMin: 1, dimLevel: 0.05, ...settings })],
    },
    prepareServices: ({ brightness }) => brightness.setLevel(userLevel),
  });
}

async function renderDimmed(...args) {
  const services = await renderAtNight(...args);
  await advanceTime(MINUTE_MS);
  return services;
}

test.each([
  { userLevel: 0.8, dimLevel: 0.05, expected: 0.3 },
  { userLevel: 0.2, dimLevel: 0.05, expected: 0.2 },
  { userLevel: 0.8, dimLevel: 0.5, expected: 0.5 },
])(
  'a touch gives $expected at a user level of $userLevel and a dim level of $dimLevel',
  async ({ userLevel, dimLevel, expected }) => {
    const { brightness } = await renderDimmed({ dimLevel }, userLevel);

    await pressButton('Wake the display');

    expect(await brightness.getLevel()).toBe(expected);
  },
);

test('the morning restores the user level after repeated dimming', async () => {
  const { brightness } = await renderDimmed();
  await pressButton('Wake the display');
  await advanceTime(3 * MINUTE_MS);
  expect(await brightness.getLevel()).toBe(0.05);

  await advanceTime(MINUTE_MS);

  expect(await brightness.getLevel()).toBe(0.8);
  expect(screen.queryByTestId('dim-overlay')).not.toBeOnTheScreen();
});

test.each([
  ['system UI', (services) => setLifecycleState(services, 'inactive')],
  ['leaving the app', (services) => setLifecycleState(services, 'background')],
  ['a camera alert', ringDoorbell],
  ['a launch after a crash', (services) => relaunchApp(services)],
])('%s restores the user level', async (_name, interruptDimming) => {
  const services = await renderDimmed();
  expect(await services.brightness.getLevel()).toBe(0.05);

  await interruptDimming(services);

  expect(await services.brightness.getLevel()).toBe(0.8);
});

test('the night clock replaces photos, in red and with the next alarm', async () => {
  await renderDimmed({ hasNightClock: true, saverType: 'photos', albumId: 'summer' });

  expect(screen.getByText('Fri 07:45')).toHaveStyle({ color: '#FF4538' });
  expect(querySlides()).toHaveLength(0);
});

test('an untouched photo frame dims, and a touch brightens it without closing it', async () => {
  const { brightness } = await renderAtNight();
  await openPhotoFrame();
  await advanceTime(MINUTE_MS);
  expect(await brightness.getLevel()).toBe(0.05);

  await pressButton('Wake the display');

  expect(await brightness.getLevel()).toBe(0.3);
  expect(screen.getByTestId('slide-photo')).toBeOnTheScreen();
});
