import { buildAccessory } from '../../../../dev/sample/home';
import { MINUTE_MS } from '../../time/durations';
import { needsAttention, sortByAttention } from '../attention';
import { describeStatus } from '../statusText';
import { getToggleTarget } from '../targetState';
import { applyReport } from '../tracking';

function trackAccessory(type, state, overrides) {
  return applyReport(
    { openedAt: null, pendingState: null },
    buildAccessory(type, 'Hall', type, state, overrides),
    0,
  );
}

test.each([
  ['No response', 'lock', { lock: 'locked' }, { reachable: false }],
  ['Low battery', 'motionSensor', { isDetected: false }, { lowBattery: true }],
  ['Unlocked · Low battery', 'lock', { lock: 'unlocked' }, { lowBattery: true }],
  ['Jammed', 'garageDoor', { door: 'stopped', isObstructed: true }, {}],
  ['Smoke detected', 'smokeSensor', { isDetected: true }, {}],
  ['Carbon monoxide', 'carbonMonoxideSensor', { isDetected: true }, {}],
  ['Leak detected', 'leakSensor', { isDetected: true }, {}],
])('"%s" needs attention', (expectedText, type, state, overrides) => {
  const accessory = trackAccessory(type, state, overrides);

  expect(needsAttention(accessory, 0)).toBe(true);
  expect(describeStatus(accessory, 0, 'metric')).toBe(expectedText);
});

test('a door needs attention after more than 10 min, counted across a dropout', () => {
  const door = trackAccessory('contactSensor', { door: 'open' });
  const unknownDoor = applyReport(door, { ...door, state: { door: null } }, 4 * MINUTE_MS);
  const reconnectedDoor = applyReport(unknownDoor, door, 5 * MINUTE_MS);

  expect(needsAttention(reconnectedDoor, 10 * MINUTE_MS)).toBe(false);
  expect(needsAttention(reconnectedDoor, 10 * MINUTE_MS + 1)).toBe(true);
});

test('hazards sort before other attention, and motion is not a reason', () => {
  const accessories = [
    trackAccessory('light', { isOn: true }),
    trackAccessory('motionSensor', { isDetected: true }),
    trackAccessory('lock', { lock: 'unlocked' }),
    trackAccessory('smokeSensor', { isDetected: true }),
  ];

  expect(sortByAttention(accessories, 0).map(({ type }) => type)).toEqual([
    'smokeSensor',
    'lock',
    'light',
    'motionSensor',
  ]);
});

test.each([null, 'jammed', 'unlocked'])('a tap locks a lock whose state is %s', (lock) => {
  expect(getToggleTarget(trackAccessory('lock', { lock }))).toEqual({ lockTarget: 'locked' });
});
