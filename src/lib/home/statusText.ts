import type { AccessoryState, AccessoryType, TrackedAccessory } from './accessory';
import { listAttentionReasons } from './attention';
import {
  describeClimateGoal,
  formatClimateTemperature,
  isClimateOff,
  listSetpointFields,
  MODE_LABELS,
} from './climate';
import { getOptimisticState, isAwaitingReport } from './targetState';
import type { Units } from '../settings/screenSettings';

const LOCK_LABELS = { locked: 'Locked', unlocked: 'Unlocked', jammed: 'Jammed' };
const DOOR_LABELS = {
  open: 'Open',
  closed: 'Closed',
  opening: 'Opening…',
  closing: 'Closing…',
  stopped: 'Partly open',
};
const TRANSITION_LABELS = {
  locked: 'Locking…',
  unlocked: 'Unlocking…',
  open: DOOR_LABELS.opening,
  closed: DOOR_LABELS.closing,
};

/** Motors stop a few percent away from their target. */
const POSITION_TOLERANCE = 3;

function describeFlag(flag: boolean | null | undefined, trueText: string, falseText: string): string | null {
  if (typeof flag !== 'boolean') return null;
  return flag ? trueText : falseText;
}

function describeBlind({ position, level }: AccessoryState): string | null {
  if (typeof position !== 'number') return null;
  const distance = (level ?? position) - position;
  if (Math.abs(distance) > POSITION_TOLERANCE) return DOOR_LABELS[distance > 0 ? 'opening' : 'closing'];
  if (position === 0) return DOOR_LABELS.closed;
  return position === 100 ? DOOR_LABELS.open : `${position}% open`;
}

function describeClimate(state: AccessoryState, units: Units): string | null {
  if (isClimateOff(state)) return MODE_LABELS.off;
  if (!state.mode) return null;
  const setpoints = listSetpointFields(state).map((field) => formatClimateTemperature(state[field], units));
  return setpoints.length > 0
    ? `${describeClimateGoal(state)} ${setpoints.join('–')}`
    : MODE_LABELS[state.mode];
}

function describeState(type: AccessoryType, state: AccessoryState, units: Units): string | null {
  switch (type) {
    case 'light':
    case 'fan':
    case 'switch':
    case 'outlet':
      return describeFlag(state.isOn, state.level ? `${Math.round(state.level)}%` : 'On', 'Off');
    case 'blind':
      return describeBlind(state);
    case 'thermostat':
    case 'heaterCooler':
      return describeClimate(state, units);
    case 'lock':
      return state.lock ? LOCK_LABELS[state.lock] : null;
    case 'garageDoor':
    case 'contactSensor':
      return state.door ? DOOR_LABELS[state.door] : null;
    case 'motionSensor':
      return describeFlag(state.isDetected, 'Motion', 'No motion');
    case 'leakSensor':
    case 'smokeSensor':
    case 'carbonMonoxideSensor':
      return state.isDetected === false ? 'All clear' : null;
    case 'temperatureSensor':
      return formatClimateTemperature(state.temperature, units);
    case 'camera':
    case 'doorbell':
      return 'Ready';
  }
}

/** Returns a lock's or door's unconfirmed movement, else the reasons for attention, else the state. */
export function describeStatus(accessory: TrackedAccessory, now: number, units: Units): string {
  const pendingState = accessory.pendingState ?? {};
  const pendingTarget = pendingState.lockTarget ?? pendingState.doorTarget;
  if (pendingTarget && isAwaitingReport(accessory.state, pendingState))
    return TRANSITION_LABELS[pendingTarget];

  const reasons = listAttentionReasons(accessory, now);
  const isClosing = accessory.reachable && accessory.state.door === 'closing';
  if (reasons.length > 0) return (isClosing ? [DOOR_LABELS.closing, ...reasons] : reasons).join(' · ');
  return describeState(accessory.type, getOptimisticState(accessory), units) ?? 'Unknown';
}
