import type { SteppedRange } from '../math';

export type AccessoryType =
  | 'light'
  | 'switch'
  | 'outlet'
  | 'fan'
  | 'blind'
  | 'thermostat'
  | 'heaterCooler'
  | 'lock'
  | 'garageDoor'
  | 'contactSensor'
  | 'motionSensor'
  | 'leakSensor'
  | 'smokeSensor'
  | 'carbonMonoxideSensor'
  | 'temperatureSensor'
  | 'camera'
  | 'doorbell';

export type ClimateMode = 'off' | 'heat' | 'cool' | 'auto';

export type SetpointField = 'setpoint' | 'heatSetpoint' | 'coolSetpoint';

/** Explicit target values. Temperatures are in degrees Celsius. */
export interface TargetState extends Partial<Record<SetpointField, number>> {
  isOn?: boolean;
  /** Brightness, fan speed or the target position of a blind, in percent. */
  level?: number;
  hue?: number;
  saturation?: number;
  /** In mireds. */
  colorTemperature?: number;
  mode?: ClimateMode;
  lockTarget?: 'locked' | 'unlocked';
  doorTarget?: 'open' | 'closed';
}

interface StateValues extends Required<TargetState> {
  position: number;
  temperature: number;
  activity: 'idle' | 'heating' | 'cooling';
  lock: 'locked' | 'unlocked' | 'jammed';
  door: 'open' | 'closed' | 'opening' | 'closing' | 'stopped';
  isObstructed: boolean;
  isDetected: boolean;
}

export type StateField = keyof StateValues;

/** A field is absent if the accessory lacks it, and null while its value is unknown. */
export type AccessoryState = { [Field in StateField]?: StateValues[Field] | null };

export interface Accessory {
  id: string;
  name: string;
  room: string;
  type: AccessoryType;
  state: AccessoryState;
  reachable: boolean;
  lowBattery: boolean;
  /** The values that each numeric field of `TargetState` accepts. */
  ranges: Partial<Record<StateField, SteppedRange>>;
  modes: ClimateMode[];
  /** Null unless the accessory has video. */
  camera: { hasSpeaker: boolean } | null;
}

/** An accessory, with what the app has observed of it and asked of it. */
export interface TrackedAccessory extends Accessory {
  homeId: string;
  /** When the app first saw the door open. */
  openedAt: number | null;
  /** The targets that the accessory has not confirmed. */
  pendingState: TargetState | null;
  isSlow: boolean;
  hasFailedCommand: boolean;
}

export interface Scene {
  id: string;
  name: string;
  /** Whether the scene is known to unlock a lock or open a garage door. */
  grantsEntry: boolean;
}

export interface Home {
  id: string;
  name: string;
  accessories: Accessory[];
  scenes: Scene[];
}
