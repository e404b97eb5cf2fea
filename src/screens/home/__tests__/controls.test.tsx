import { fireEvent, screen } from '@testing-library/react-native';

import { MOTOR_TRAVEL_MS } from '../../../../dev/fakes/home';
import { ENABLED_CHILD_LOCK, TEST_PINS } from '../../../../test/builders/profiles';
import { pressLabel, renderHomePage, reportState } from '../../../../test/homeInteractions';
import { advanceTime, dragGesture, runAction, setFaultMode } from '../../../../test/interactions';
import { enterPin } from '../../../../test/profileInteractions';

test('a tap shows at once, has a spinner after 3 s, and rolls back with a message after 10 s', async () => {
  const { home } = await renderHomePage();
  jest.spyOn(home, 'setState').mockReturnValue(new Promise(() => {}));

  await pressLabel('Pendants, 80%');
  await advanceTime(2999);
  expect(screen.getByLabelText('Pendants, Off')).not.toBeBusy();

  await advanceTime(1);
  expect(screen.getByLabelText('Pendants, Off')).toBeBusy();

  await advanceTime(7000);
  expect(screen.getByLabelText('Pendants, No response')).toBeChecked();
  expect(screen.getByText(/^Pendants didn’t respond/)).toBeOnTheScreen();
  expect(home.setState.mock.calls).toEqual([['pendants', { isOn: false }]]);
});

test('the dimmer holds its new level when an older report arrives', async () => {
  const services = await renderHomePage();
  await reportState(services, 'pendants', { level: 20 });
  await setFaultMode(services, 'home', 'slow');
  await runAction(() => fireEvent(screen.getByLabelText('Pendants, 20%'), 'longPress'));

  await dragGesture('slider-Brightness', { x: 147 });
  await reportState(services, 'pendants', { level: 20 });

  expect(screen.getByLabelText('Brightness')).toHaveAccessibilityValue({ text: '80%' });
});

test('a tap locks without a question, and "Locked" waits for the lock', async () => {
  await renderHomePage({ records: { childLock: ENABLED_CHILD_LOCK } });

  await pressLabel('Back door, Unlocked');
  await advanceTime(MOTOR_TRAVEL_MS - 1);
  expect(screen.getByLabelText('Back door, Locking…')).toBeOnTheScreen();

  await advanceTime(1);
  expect(screen.getByLabelText('Back door, Locked')).toBeOnTheScreen();
});

test('a lock that jams while locking shows "Jammed", as does its room', async () => {
  const services = await renderHomePage();

  await pressLabel('Back door, Unlocked');
  await reportState(services, 'back-door', { lock: 'jammed' });

  expect(screen.getByLabelText('Back door, Jammed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Kitchen · Jammed')).toBeOnTheScreen();
});

test.each([
  ['Front door, Locked', 'Unlock', 'Front door, Unlocked'],
  ['Garage door, Closed', 'Open', 'Garage door, Open'],
  ['Arriving scene', 'Run', 'Front door, Unlocked'],
])('"%s" needs confirmation and the child lock', async (label, confirmLabel, expectedLabel) => {
  await renderHomePage({ records: { childLock: ENABLED_CHILD_LOCK } });

  await pressLabel(label);
  await pressLabel(confirmLabel);
  await advanceTime(MOTOR_TRAVEL_MS);
  expect(screen.queryByLabelText(expectedLabel, { includeHiddenElements: true })).not.toBeOnTheScreen();

  await enterPin(TEST_PINS.childLock);
  await advanceTime(MOTOR_TRAVEL_MS);
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a cancelled unlock sends nothing', async () => {
  const { home } = await renderHomePage();

  await pressLabel('Front door, Locked');
  await pressLabel('Cancel');

  expect(home.commands).toEqual([]);
});

test('the thermostat buttons adjust the chosen end of a heat-cool range', async () => {
  const services = await renderHomePage();
  await reportState(services, 'thermostat', { mode: 'auto' });

  await pressLabel('Cool to 24.5°');
  await pressLabel('Raise cooling temperature');

  expect(services.home.commands).toEqual([{ accessoryId: 'thermostat', target: { coolSetpoint: 25 } }]);
});

test('a scene that fails says so', async () => {
  await setFaultMode(await renderHomePage(), 'home', 'failing');

  await pressLabel('Dinner scene');

  expect(screen.getByText(/^“Dinner” didn’t finish/)).toBeOnTheScreen();
});
