import type { AccessoryState, AccessoryType, StateField } from '../../lib/home/accessory';
import type { SteppedRange } from '../../lib/math';

/** Whether `uuid` is the HomeKit Accessory Protocol type with the hexadecimal `shortId`. */
export function isHapType(uuid: string | null, shortId: string): boolean {
  return getShortId(uuid) === shortId;
}

/** Returns an empty string for a vendor's own type. */
export function getShortId(uuid: string | null): string {
  return uuid?.toUpperCase().match(/^0*(\w+)-0000-1000-8000-0026BB765291$/)?.[1] ?? '';
}

export const SERVICE_IDS = { battery: '96', doorbell: '121' };

export const CHARACTERISTIC_IDS = {
  lockTargetState: '1E',
  motionDetected: '22',
  programmableSwitchEvent: '73',
  statusLowBattery: '79',
  targetDoorState: '32',
};

export interface FieldMapping<Value = AccessoryState[StateField]> {
  /** The short identifier of the characteristic. */
  id: string;
  /** The meaning of each raw value, by index. Absent for a number. */
  values?: readonly Value[];
  /** The protocol's range, for the parts that an accessory's metadata omits. */
  range?: SteppedRange;
}

type FieldMappings = { [Field in StateField]?: FieldMapping<AccessoryState[Field]> };

const BOOLEANS = [false, true];
const PERCENT_RANGE = { minimum: 0, maximum: 100, step: 1 };
const ON = { id: '25', values: BOOLEANS };
const ACTIVE = { id: 'B0', values: BOOLEANS };
const ROTATION_SPEED = { id: '29', range: PERCENT_RANGE };
const CURRENT_TEMPERATURE = { id: '11' };

const CLIMATE_FIELDS: FieldMappings = {
  temperature: CURRENT_TEMPERATURE,
  heatSetpoint: { id: '12', range: { minimum: 0, maximum: 25, step: 0.1 } },
  coolSetpoint: { id: 'D', range: { minimum: 10, maximum: 35, step: 0.1 } },
};

/** By the short identifier of the service. */
export const SERVICE_MAPPINGS: Record<string, { type: AccessoryType; fields: FieldMappings }> = {
  '43': {
    type: 'light',
    fields: {
      isOn: ON,
      level: { id: '8', range: PERCENT_RANGE },
      hue: { id: '13', range: { minimum: 0, maximum: 360, step: 1 } },
      saturation: { id: '2F', range: PERCENT_RANGE },
      colorTemperature: { id: 'CE', range: { minimum: 140, maximum: 500, step: 1 } },
    },
  },
  '49': { type: 'switch', fields: { isOn: ON } },
  '47': { type: 'outlet', fields: { isOn: ON } },
  '40': { type: 'fan', fields: { isOn: ON, level: ROTATION_SPEED } },
  B7: { type: 'fan', fields: { isOn: ACTIVE, level: ROTATION_SPEED } },
  '8C': { type: 'blind', fields: { position: { id: '6D' }, level: { id: '7C', range: PERCENT_RANGE } } },
  '4A': {
    type: 'thermostat',
    fields: {
      ...CLIMATE_FIELDS,
      activity: { id: 'F', values: ['idle', 'heating', 'cooling'] },
      mode: { id: '33', values: ['off', 'heat', 'cool', 'auto'] },
      setpoint: { id: '35', range: { minimum: 10, maximum: 38, step: 0.1 } },
    },
  },
  BC: {
    type: 'heaterCooler',
    fields: {
      ...CLIMATE_FIELDS,
      isOn: ACTIVE,
      level: ROTATION_SPEED,
      activity: { id: 'B1', values: ['idle', 'idle', 'heating', 'cooling'] },
      mode: { id: 'B2', values: ['auto', 'heat', 'cool'] },
    },
  },
  '45': {
    type: 'lock',
    fields: {
      lock: { id: '1D', values: ['unlocked', 'locked', 'jammed'] },
      lockTarget: { id: CHARACTERISTIC_IDS.lockTargetState, values: ['unlocked', 'locked'] },
    },
  },
  '41': {
    type: 'garageDoor',
    fields: {
      door: { id: 'E', values: ['open', 'closed', 'opening', 'closing', 'stopped'] },
      doorTarget: { id: CHARACTERISTIC_IDS.targetDoorState, values: ['open', 'closed'] },
      isObstructed: { id: '24', values: BOOLEANS },
    },
  },
  '80': { type: 'contactSensor', fields: { door: { id: '6A', values: ['closed', 'open'] } } },
  '85': {
    type: 'motionSensor',
    fields: { isDetected: { id: CHARACTERISTIC_IDS.motionDetected, values: BOOLEANS } },
  },
  '83': { type: 'leakSensor', fields: { isDetected: { id: '70', values: BOOLEANS } } },
  '87': { type: 'smokeSensor', fields: { isDetected: { id: '76', values: BOOLEANS } } },
  '7F': { type: 'carbonMonoxideSensor', fields: { isDetected: { id: '69', values: BOOLEANS } } },
  '8A': { type: 'temperatureSensor', fields: { temperature: CURRENT_TEMPERATURE } },
};
