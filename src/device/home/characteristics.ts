import { getShortId, isHapType, SERVICE_MAPPINGS, type FieldMapping } from './hapTypes';
import type { HomeKitCharacteristic, HomeKitService } from '../../../modules/home-kit-bridge';
import type { AccessoryState, StateField, TargetState } from '../../lib/home/accessory';
import { snapToStep, type SteppedRange } from '../../lib/math';

/** A state field and the characteristic that holds it. `range` is the accessory's own. */
export interface FieldBinding extends FieldMapping {
  field: StateField;
  characteristic: HomeKitCharacteristic;
}

export function findCharacteristic(
  service: HomeKitService,
  shortId: string,
): HomeKitCharacteristic | undefined {
  return service.characteristics.find(({ type }) => isHapType(type, shortId));
}

function readRange(
  { minimumValue, maximumValue, stepValue }: HomeKitCharacteristic,
  defaults: SteppedRange,
): SteppedRange {
  return {
    minimum: minimumValue ?? defaults.minimum,
    maximum: maximumValue ?? defaults.maximum,
    // Metadata can be single precision, in which 0.1 is 0.10000000149.
    step: Number(stepValue?.toFixed(6)) || defaults.step,
  };
}

export function listBindings(service: HomeKitService): FieldBinding[] {
  const fields = SERVICE_MAPPINGS[getShortId(service.type)]?.fields ?? {};
  return (Object.entries(fields) as [StateField, FieldMapping][]).flatMap(([field, mapping]) => {
    const characteristic = findCharacteristic(service, mapping.id);
    if (!characteristic) return [];
    return {
      ...mapping,
      field,
      characteristic,
      range: mapping.range && readRange(characteristic, mapping.range),
    };
  });
}

export function decodeValue({ characteristic: { value }, values }: FieldBinding): AccessoryState[StateField] {
  if (value === null || typeof value === 'string') return null;
  return values ? (values[Number(value)] ?? null) : Number(value);
}

/** Lists the members of an enumeration that the accessory's metadata allows. */
export function listValidValues({ characteristic, values = [] }: FieldBinding): AccessoryState[StateField][] {
  const { validValues, minimumValue, maximumValue } = characteristic;
  return values.filter((_value, rawValue) =>
    validValues?.length
      ? validValues.includes(rawValue)
      : rawValue >= (minimumValue ?? 0) && rawValue <= (maximumValue ?? Infinity),
  );
}

export function encodeTarget(
  service: HomeKitService,
  target: TargetState,
): { characteristicId: string; value: number }[] {
  const targetValues: AccessoryState = target;
  return listBindings(service).flatMap(
    ({ field, characteristic: { id: characteristicId }, values, range }) => {
      const value = targetValues[field];
      if (value === undefined) return [];
      if (values) return { characteristicId, value: values.indexOf(value) };
      return range ? { characteristicId, value: snapToStep(Number(value), range) } : [];
    },
  );
}
