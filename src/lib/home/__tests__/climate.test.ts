import {
  findThermostat,
  formatClimateTemperature,
  limitSetpointRange,
  listSetpointFields,
  stepSetpoint,
} from '../climate';

const buildRange = (step) => ({ minimum: 10, maximum: 32, step });

function listSteps(direction, range, units) {
  const setpoints = [];
  let setpoint = direction > 0 ? range.minimum : range.maximum;
  for (; setpoint !== null; setpoint = stepSetpoint(setpoint, direction, range, units))
    setpoints.push(setpoint);
  return setpoints;
}

test('73 °F is sent as 23 °C to a device with half-degree steps, and still shows as 73', () => {
  const setpoint = stepSetpoint(22, 1, buildRange(0.5), 'imperial');

  expect(setpoint).toBe(23);
  expect(formatClimateTemperature(setpoint, 'imperial')).toBe('73°');
});

test.each([
  [1, 'imperial', 23],
  [0.5, 'imperial', 41],
  [0.1, 'imperial', 41],
  [0.5, 'metric', 45],
  [0.1, 'metric', 221],
])('a %d °C step in %s units visits %i distinct values in both directions', (step, units, expectedCount) => {
  const risingSteps = listSteps(1, buildRange(step), units);

  expect(risingSteps).toHaveLength(expectedCount);
  expect(new Set(risingSteps.map((setpoint) => formatClimateTemperature(setpoint, units))).size).toBe(
    expectedCount,
  );
  expect(listSteps(-1, buildRange(step), units).reverse()).toEqual(risingSteps);
});

test('the ends of a heat-cool range stay a degree apart', () => {
  const state = { mode: 'auto', heatSetpoint: 20, coolSetpoint: 23 };

  expect(limitSetpointRange(buildRange(0.5), state, 'heatSetpoint').maximum).toBe(22);
  expect(limitSetpointRange(buildRange(0.5), state, 'coolSetpoint').minimum).toBe(21);
});

test.each([
  [{ mode: 'off', setpoint: 20 }, []],
  [{ mode: 'auto', setpoint: 20 }, ['setpoint']],
  [{ mode: 'auto', setpoint: 20, heatSetpoint: 18, coolSetpoint: 24 }, ['heatSetpoint', 'coolSetpoint']],
  [{ mode: 'cool', isOn: true, heatSetpoint: 18, coolSetpoint: 24 }, ['coolSetpoint']],
])('%j has the setpoints %j', (state, expectedFields) => {
  expect(listSetpointFields(state)).toEqual(expectedFields);
});

test.each([
  ['Loft', 'Loft'],
  ['Kitchen', 'Hall'],
])('with %s selected, the thermostat of %s is pinned', (selectedRoom, expectedRoom) => {
  const thermostats = ['Hall', 'Loft'].map((room) => ({ type: 'thermostat', room }));

  expect(findThermostat(thermostats, selectedRoom).room).toBe(expectedRoom);
});
