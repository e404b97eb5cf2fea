import { Characteristic, Service } from '@homebridge/hap-nodejs';

import { buildService, serializeAccessory } from '../../../../test/builders/homeKit';
import { mapAccessory, mapHome } from '../mapHome';

function mapServices(...services) {
  return mapAccessory(serializeAccessory(services));
}

test.each([
  ['Lightbulb', 'light'],
  ['Switch', 'switch'],
  ['Outlet', 'outlet'],
  ['Fan', 'fan'],
  ['Fanv2', 'fan'],
  ['WindowCovering', 'blind'],
  ['Thermostat', 'thermostat'],
  ['HeaterCooler', 'heaterCooler'],
  ['LockMechanism', 'lock'],
  ['GarageDoorOpener', 'garageDoor'],
  ['ContactSensor', 'contactSensor'],
  ['MotionSensor', 'motionSensor'],
  ['LeakSensor', 'leakSensor'],
  ['SmokeSensor', 'smokeSensor'],
  ['CarbonMonoxideSensor', 'carbonMonoxideSensor'],
  ['TemperatureSensor', 'temperatureSensor'],
  ['Doorbell', 'doorbell'],
])('maps %s to one %s', (serviceName, type) => {
  expect(
    mapServices(buildService(Service.AccessoryInformation), buildService(Service[serviceName])),
  ).toMatchObject([{ type }]);
});

// A string in the third column names a constant of the characteristic.
test.each([
  ['Lightbulb', 'On', true, { isOn: true }],
  ['Lightbulb', 'Brightness', 40, { level: 40 }],
  ['Lightbulb', 'Hue', 200, { hue: 200 }],
  ['Lightbulb', 'Saturation', 70, { saturation: 70 }],
  ['Lightbulb', 'ColorTemperature', 370, { colorTemperature: 370 }],
  ['Fan', 'RotationSpeed', 50, { level: 50 }],
  ['Fanv2', 'Active', 'ACTIVE', { isOn: true }],
  ['WindowCovering', 'CurrentPosition', 30, { position: 30, level: 0 }],
  ['Thermostat', 'TargetHeatingCoolingState', 'OFF', { mode: 'off' }],
  ['Thermostat', 'TargetHeatingCoolingState', 'HEAT', { mode: 'heat' }],
  ['Thermostat', 'TargetHeatingCoolingState', 'AUTO', { mode: 'auto' }],
  ['Thermostat', 'CurrentHeatingCoolingState', 'COOL', { activity: 'cooling' }],
  ['Thermostat', 'HeatingThresholdTemperature', 19, { heatSetpoint: 19 }],
  ['HeaterCooler', 'CoolingThresholdTemperature', 24, { coolSetpoint: 24 }],
  ['HeaterCooler', 'TargetHeaterCoolerState', 'AUTO', { mode: 'auto' }],
  ['HeaterCooler', 'TargetHeaterCoolerState', 'COOL', { mode: 'cool' }],
  ['HeaterCooler', 'CurrentHeaterCoolerState', 'HEATING', { activity: 'heating' }],
  ['LockMechanism', 'LockCurrentState', 'SECURED', { lock: 'locked' }],
  ['LockMechanism', 'LockCurrentState', 'UNSECURED', { lock: 'unlocked' }],
  ['LockMechanism', 'LockCurrentState', 'JAMMED', { lock: 'jammed' }],
  ['LockMechanism', 'LockCurrentState', 'UNKNOWN', { lock: null }],
  ['GarageDoorOpener', 'CurrentDoorState', 'OPEN', { door: 'open' }],
  ['GarageDoorOpener', 'CurrentDoorState', 'CLOSED', { door: 'closed' }],
  ['GarageDoorOpener', 'CurrentDoorState', 'CLOSING', { door: 'closing' }],
  ['GarageDoorOpener', 'ObstructionDetected', true, { isObstructed: true }],
  ['ContactSensor', 'ContactSensorState', 'CONTACT_NOT_DETECTED', { door: 'open' }],
  ['MotionSensor', 'MotionDetected', true, { isDetected: true }],
  ['LeakSensor', 'LeakDetected', 'LEAK_DETECTED', { isDetected: true }],
  ['SmokeSensor', 'SmokeDetected', 'SMOKE_DETECTED', { isDetected: true }],
  ['CarbonMonoxideSensor', 'CarbonMonoxideDetected', 'CO_LEVELS_ABNORMAL', { isDetected: true }],
  ['TemperatureSensor', 'CurrentTemperature', 12, { temperature: 12 }],
])('maps %s with %s %s to %j', (serviceName, characteristicName, value, state) => {
  const characteristic = Characteristic[characteristicName];
  const rawValue = typeof value === 'string' ? characteristic[value] : value;

  expect(mapServices(buildService(Service[serviceName], [characteristic, rawValue]))).toMatchObject([
    { state },
  ]);
});

test('maps an unread value to unknown', () => {
  const lock = buildService(Service.LockMechanism);
  lock.getCharacteristic(Characteristic.LockCurrentState).value = null;

  expect(mapServices(lock)[0].state.lock).toBeNull();
});

test('takes the range, step and modes from the accessory', () => {
  const { HEAT, OFF } = Characteristic.TargetHeatingCoolingState;
  const [{ ranges, modes }] = mapServices(
    buildService(
      Service.Thermostat,
      [Characteristic.TargetTemperature, 20, { minValue: 5, maxValue: 25, minStep: 0.5 }],
      [Characteristic.TargetHeatingCoolingState, HEAT, { validValues: [OFF, HEAT] }],
    ),
  );

  expect(ranges).toEqual({ setpoint: { minimum: 5, maximum: 25, step: 0.5 } });
  expect(modes).toEqual(['off', 'heat']);
});

test('finds a low battery on the sensor or on a battery service', () => {
  const lowBattery = [Characteristic.StatusLowBattery, Characteristic.StatusLowBattery.BATTERY_LEVEL_LOW];

  expect(mapServices(buildService(Service.LeakSensor))[0].lowBattery).toBe(false);
  expect(mapServices(buildService(Service.LeakSensor, lowBattery))[0].lowBattery).toBe(true);
  expect(
    mapServices(buildService(Service.LeakSensor), buildService(Service.Battery, lowBattery))[0].lowBattery,
  ).toBe(true);
});

test('shows an outlet as the type that the user chose', () => {
  const accessory = serializeAccessory([buildService(Service.Outlet)]);
  accessory.services[0].associatedType = Service.Lightbulb.UUID;

  expect(mapAccessory(accessory)[0].type).toBe('light');
});

test('marks the scenes that unlock or open, and omits empty and trigger-owned ones', () => {
  const { LockTargetState, TargetDoorState, On } = Characteristic;
  const buildActionSet = (name, { UUID }, value, overrides) => ({
    name,
    actionCount: 1,
    writes: [{ characteristicType: UUID, value }],
    ...overrides,
  });
  const actionSets = [
    buildActionSet('unlock', LockTargetState, LockTargetState.UNSECURED),
    buildActionSet('lock', LockTargetState, LockTargetState.SECURED),
    buildActionSet('open', TargetDoorState, TargetDoorState.OPEN),
    buildActionSet('close', TargetDoorState, TargetDoorState.CLOSED),
    buildActionSet('off', On, 0),
    buildActionSet('empty', On, 0, { actionCount: 0 }),
    buildActionSet('automation', On, 0, { isTriggerOwned: true }),
  ];

  const { scenes } = mapHome({ accessories: [], actionSets });

  expect(Object.fromEntries(scenes.map(({ name, grantsEntry }) => [name, grantsEntry]))).toEqual({
    unlock: true,
    lock: false,
    open: true,
    close: false,
    off: false,
  });
});
