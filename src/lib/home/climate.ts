import type { AccessoryState, ClimateMode, SetpointField, TrackedAccessory } from './accessory';
import { snapToStep, type SteppedRange } from '../math';
import type { Units } from '../settings/screenSettings';
import { convertTemperature } from '../temperature';

/** The smallest gap between the two ends of a heat-cool range. */
const MIN_DEADBAND_C = 1;

export const MODE_LABELS: Record<ClimateMode, string> = {
  off: 'Off',
  heat: 'Heat',
  cool: 'Cool',
  auto: 'Auto',
};

export const SETPOINT_LABELS: Record<SetpointField, string> = {
  setpoint: 'Temperature',
  heatSetpoint: 'Heat to',
  coolSetpoint: 'Cool to',
};

function getDisplayedDegrees(temperatureC: number, units: Units): number {
  const precision = units === 'imperial' ? 1 : 10;
  return Math.round(convertTemperature(temperatureC, units) * precision) / precision;
}

/** Returns tenths of a degree Celsius or whole degrees Fahrenheit, or a dash for a missing value. */
export function formatClimateTemperature(temperatureC: number | null | undefined, units: Units): string {
  return typeof temperatureC === 'number' ? `${getDisplayedDegrees(temperatureC, units)}°` : '–';
}

export function isClimateOff({ mode, isOn }: AccessoryState): boolean {
  return mode === 'off' || isOn === false;
}

/** Lists the setpoints that apply in the current mode, lowest first. */
export function listSetpointFields(state: AccessoryState): SetpointField[] {
  if (!state.mode || isClimateOff(state)) return [];
  const candidates: SetpointField[][] =
    state.mode === 'auto'
      ? [['heatSetpoint', 'coolSetpoint'], ['setpoint'], ['heatSetpoint'], ['coolSetpoint']]
      : [['setpoint'], [state.mode === 'heat' ? 'heatSetpoint' : 'coolSetpoint']];
  return candidates.find((fields) => fields.every((field) => field in state)) ?? [];
}

/** Narrows `range` so that the ends of a heat-cool range cannot meet. */
export function limitSetpointRange(
  range: SteppedRange,
  state: AccessoryState,
  field: SetpointField,
): SteppedRange {
  if (listSetpointFields(state).length < 2) return range;
  return field === 'heatSetpoint'
    ? { ...range, maximum: snapToStep((state.coolSetpoint ?? Infinity) - MIN_DEADBAND_C, range) }
    : { ...range, minimum: snapToStep((state.heatSetpoint ?? -Infinity) + MIN_DEADBAND_C, range) };
}

/** Returns the value in `range` that is nearest to what `temperatureC` is displayed as. */
export function snapSetpoint(temperatureC: number, range: SteppedRange, units: Units): number {
  const degrees = getDisplayedDegrees(temperatureC, units);
  return snapToStep(units === 'imperial' ? (degrees - 32) / 1.8 : degrees, range);
}

/** Returns the next value in `direction` that is displayed differently, or null at the end of `range`. */
export function stepSetpoint(
  setpointC: number,
  direction: 1 | -1,
  range: SteppedRange,
  units: Units,
): number | null {
  const degrees = getDisplayedDegrees(setpointC, units);
  for (let offset = range.step; offset <= range.maximum - range.minimum + range.step; offset += range.step) {
    const candidate = snapSetpoint(setpointC + direction * offset, range, units);
    if (direction * (getDisplayedDegrees(candidate, units) - degrees) > 0) return candidate;
  }
  return null;
}

/** Returns the words that precede the setpoints. */
export function describeClimateGoal(state: AccessoryState): string {
  if (listSetpointFields(state).length === 2) return 'Keeping';
  if (state.activity === 'heating' && state.mode !== 'cool') return 'Heating to';
  return state.activity === 'cooling' && state.mode !== 'heat' ? 'Cooling to' : 'Set to';
}

/** Returns the thermostat of `room`, or else the first one. */
export function findThermostat(
  accessories: readonly TrackedAccessory[],
  room: string | null,
): TrackedAccessory | undefined {
  const thermostats = accessories.filter(({ type }) => type === 'thermostat');
  return thermostats.find((thermostat) => thermostat.room === room) ?? thermostats[0];
}
