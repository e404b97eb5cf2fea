import { Perms } from '@homebridge/hap-nodejs';
import { EventEmitter } from 'node:events';

const objectIds = new Map();

/** Returns the identifier that the bridge gives to a hap-nodejs service or characteristic. */
export function getHomeKitId(object) {
  if (!objectIds.has(object)) objectIds.set(object, `object-${objectIds.size}`);
  return objectIds.get(object);
}

function findObject(id) {
  return [...objectIds].find(([, objectId]) => objectId === id)[0];
}

/** Builds a hap-nodejs service from `[Characteristic, value, props]` entries. */
export function buildService(ServiceClass, ...entries) {
  const service = new ServiceClass(ServiceClass.name);
  for (const [CharacteristicClass, value, props = {}] of entries)
    service.getCharacteristic(CharacteristicClass).updateValue(value).setProps(props);
  return service;
}

function serializeValue(value) {
  return typeof value === 'boolean' ? Number(value) : value;
}

function serializeCharacteristic(characteristic) {
  const {
    perms,
    minValue = null,
    maxValue = null,
    minStep = null,
    validValues = null,
  } = characteristic.props;
  return {
    id: getHomeKitId(characteristic),
    type: characteristic.UUID,
    value: serializeValue(characteristic.value),
    isReadable: perms.includes(Perms.PAIRED_READ),
    supportsNotifications: perms.includes(Perms.NOTIFY),
    minimumValue: minValue,
    maximumValue: maxValue,
    stepValue: minStep,
    validValues,
  };
}

/** Serialises hap-nodejs `services` as the Swift module serialises one accessory. */
export function serializeAccessory(services, overrides = {}) {
  return {
    id: 'accessory',
    name: 'Accessory',
    roomName: 'Hall',
    isReachable: true,
    cameraProfiles: [],
    services: services.map((service) => ({
      id: getHomeKitId(service),
      name: service.displayName,
      type: service.UUID,
      associatedType: null,
      characteristics: service.characteristics.map(serializeCharacteristic),
    })),
    ...overrides,
  };
}

/** A mock of the native module. Reads and writes reach the hap-nodejs objects, which validate each write. */
export function createBridgeMock({ accessories = [], actionSets = [] } = {}) {
  const emitter = new EventEmitter();
  return {
    emit: (eventName, event) => emitter.emit(eventName, event),
    addListener: (eventName, listener) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    getHomes: async () => [{ id: 'home', name: 'Home', accessories, actionSets }],
    readCharacteristic: jest.fn(async (id) => serializeValue(await findObject(id).handleGetRequest())),
    writeCharacteristic: jest.fn((id, value) => findObject(id).handleSetRequest(value, {})),
    enableNotifications: jest.fn(async () => {}),
    executeActionSet: jest.fn(async () => {}),
    startStream: jest.fn(async () => {}),
    stopStream: jest.fn(async () => {}),
    setStreamAudioMode: jest.fn(async () => {}),
  };
}
