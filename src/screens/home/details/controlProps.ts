import type { AccessoryState, TargetState, TrackedAccessory } from '../../../lib/home/accessory';

export interface ControlProps {
  accessory: TrackedAccessory;
  /** Includes the pending targets. */
  state: AccessoryState;
  onChange: (target: TargetState) => void;
}
