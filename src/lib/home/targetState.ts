import type { AccessoryState, TargetState, TrackedAccessory } from './accessory';

/** Returns the reported state with the pending targets applied. `lock` and `door` are never targets. */
export function getOptimisticState({ state, pendingState }: TrackedAccessory): AccessoryState {
  return { ...state, ...pendingState };
}

export function grantsEntry({ lockTarget, doorTarget }: TargetState): boolean {
  return lockTarget === 'unlocked' || doorTarget === 'open';
}

/** Whether a lock or garage door has yet to report a reaction to `target`. */
export function isAwaitingReport(state: AccessoryState, { lockTarget, doorTarget }: TargetState): boolean {
  if (lockTarget) return state.lock !== lockTarget && state.lock !== 'jammed';
  if (!doorTarget || state.isObstructed) return false;
  return state.door !== doorTarget && state.door !== (doorTarget === 'open' ? 'opening' : 'closing');
}

/** Returns what a tap asks for, or null if there is nothing to toggle. A lock or door in doubt is secured. */
export function getToggleTarget(accessory: TrackedAccessory): TargetState | null {
  const { lock, door, level, isOn } = getOptimisticState(accessory);
  const isGrantingEntry = grantsEntry(accessory.pendingState ?? {});
  switch (accessory.type) {
    case 'lock':
      return { lockTarget: lock === 'locked' && !isGrantingEntry ? 'unlocked' : 'locked' };
    case 'garageDoor':
      return { doorTarget: door === 'closed' && !isGrantingEntry ? 'open' : 'closed' };
    case 'blind':
      return { level: level === 0 ? 100 : 0 };
    default:
      return isOn === undefined ? null : { isOn: !isOn };
  }
}

/** A `level` of 0 turns a light or fan off and keeps its level for the next time. */
export function getLevelTarget({ state }: TrackedAccessory, level: number): TargetState {
  if (state.isOn === undefined) return { level };
  return level === 0 ? { isOn: false } : { isOn: true, level };
}

export function isAccessoryActive(accessory: TrackedAccessory): boolean {
  const { isOn, level, mode } = getOptimisticState(accessory);
  if (accessory.type === 'blind') return Boolean(level);
  return accessory.type === 'thermostat' ? Boolean(mode) && mode !== 'off' : isOn === true;
}
