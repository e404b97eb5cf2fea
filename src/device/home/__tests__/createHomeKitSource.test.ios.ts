import { Characteristic, Service } from '@homebridge/hap-nodejs';

import {
  buildService,
  createBridgeMock,
  getHomeKitId,
  serializeAccessory,
} from '../../../../test/builders/homeKit';
import { installFakeTimers } from '../../../../test/time';
import { MINUTE_MS } from '../../../lib/time/durations';
import { createHomeKitSource } from '../createHomeKitSource';

const { LockCurrentState, LockTargetState, MotionDetected, ProgrammableSwitchEvent, TargetDoorState } =
  Characteristic;
const CAMERA = { cameraProfiles: [{ id: 'camera', hasSpeaker: true }] };

async function connectService(service, overrides) {
  installFakeTimers();
  const bridge = createBridgeMock({ accessories: [serializeAccessory([service], overrides)] });
  const source = createHomeKitSource(bridge);
  const events = [];
  source.subscribe((event) => events.push(event));
  await source.listHomes();
  await jest.advanceTimersByTimeAsync(0);
  return {
    bridge,
    source,
    events,
    listAlerts: () => events.filter(({ type }) => type === 'alert'),
    notifyValue: (characteristic, value) =>
      bridge.emit('onCharacteristicChange', {
        characteristicId: getHomeKitId(service.getCharacteristic(characteristic)),
        value,
      }),
    setReachability: (isReachable) => {
      bridge.emit('onReachabilityChange', { accessoryId: 'accessory', isReachable });
      return jest.advanceTimersByTimeAsync(0);
    },
  };
}

test.each([
  ['Lightbulb', { isOn: true }, 'On', true],
  ['LockMechanism', { lockTarget: 'locked' }, 'LockTargetState', LockTargetState.SECURED],
  ['GarageDoorOpener', { doorTarget: 'closed' }, 'TargetDoorState', TargetDoorState.CLOSED],
  ['WindowCovering', { level: 40.4 }, 'TargetPosition', 40],
  ['Thermostat', { setpoint: 99 }, 'TargetTemperature', 38],
])('%s accepts %j as %s %s', async (serviceName, target, characteristicName, expectedValue) => {
  const service = buildService(Service[serviceName]);
  const { source } = await connectService(service);

  await source.setState(getHomeKitId(service), target);

  expect(service.getCharacteristic(Characteristic[characteristicName]).value).toBe(expectedValue);
});

test('emits its own write without claiming that the lock has moved', async () => {
  const lock = buildService(Service.LockMechanism);
  const { source, events } = await connectService(lock);

  await source.setState(getHomeKitId(lock), { lockTarget: 'locked' });

  expect(events.at(-1).accessory.state).toEqual({ lock: 'unlocked', lockTarget: 'locked' });
});

test('classifies a failed write', async () => {
  const light = buildService(Service.Lightbulb);
  const { source, bridge } = await connectService(light);
  bridge.writeCharacteristic.mockRejectedValue({ code: 'ERR_HOMEKIT_4' });

  await expect(source.setState(getHomeKitId(light), { isOn: true })).rejects.toMatchObject({
    kind: 'unreachable',
  });
});

test('reads an accessory again when it reconnects', async () => {
  const lock = buildService(Service.LockMechanism, [LockCurrentState, LockCurrentState.SECURED]);
  const { events, setReachability } = await connectService(lock);

  await setReachability(false);
  expect(events.at(-1).accessory.reachable).toBe(false);
  lock.updateCharacteristic(LockCurrentState, LockCurrentState.UNSECURED);
  await setReachability(true);

  expect(events.at(-1).accessory).toMatchObject({ reachable: true, state: { lock: 'unlocked' } });
});

test('marks an unreadable accessory unreachable, and reads it again after 5 min', async () => {
  const { bridge, events, setReachability } = await connectService(buildService(Service.Switch));
  bridge.readCharacteristic.mockRejectedValueOnce(new Error('Read failed'));

  await setReachability(true);
  expect(events.at(-1).accessory.reachable).toBe(false);

  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  expect(events.at(-1).accessory.reachable).toBe(true);
});

test('refreshes three accessories at a time, locks before lights', async () => {
  installFakeTimers();
  const lock = buildService(Service.LockMechanism);
  const services = [...Array.from({ length: 9 }, () => buildService(Service.Lightbulb)), lock];
  const bridge = createBridgeMock({
    accessories: services.map((service, index) =>
      serializeAccessory([service], { id: `accessory-${index}` }),
    ),
  });
  bridge.enableNotifications.mockReturnValue(new Promise(() => {}));

  await createHomeKitSource(bridge).listHomes();

  expect(bridge.enableNotifications).toHaveBeenCalledTimes(4);
  expect(bridge.enableNotifications).toHaveBeenCalledWith(
    getHomeKitId(lock.getCharacteristic(LockCurrentState)),
  );
});

test('raises an alert for each of two identical presses', async () => {
  const { listAlerts, notifyValue } = await connectService(buildService(Service.Doorbell), CAMERA);

  notifyValue(ProgrammableSwitchEvent, ProgrammableSwitchEvent.SINGLE_PRESS);
  notifyValue(ProgrammableSwitchEvent, ProgrammableSwitchEvent.SINGLE_PRESS);

  expect(listAlerts()).toEqual(Array(2).fill({ type: 'alert', kind: 'doorbell', accessoryId: 'camera' }));
});

test('a doorbell that reconnects does not ring', async () => {
  const { listAlerts, notifyValue, setReachability } = await connectService(
    buildService(Service.Doorbell),
    CAMERA,
  );
  notifyValue(ProgrammableSwitchEvent, ProgrammableSwitchEvent.SINGLE_PRESS);

  await setReachability(false);
  await setReachability(true);
  notifyValue(ProgrammableSwitchEvent, null);

  expect(listAlerts()).toHaveLength(1);
});

test('a wall button is not a doorbell', async () => {
  const { listAlerts, notifyValue } = await connectService(
    buildService(Service.StatelessProgrammableSwitch),
    CAMERA,
  );

  notifyValue(ProgrammableSwitchEvent, ProgrammableSwitchEvent.SINGLE_PRESS);

  expect(listAlerts()).toEqual([]);
});

test.each([
  ['a camera', 1, CAMERA],
  ['a plain sensor', 0, {}],
])('continuing motion at %s raises %i alerts', async (_source, expectedCount, overrides) => {
  const { listAlerts, notifyValue } = await connectService(buildService(Service.MotionSensor), overrides);

  for (const value of [1, 1, 0]) notifyValue(MotionDetected, value);

  expect(listAlerts()).toHaveLength(expectedCount);
});
