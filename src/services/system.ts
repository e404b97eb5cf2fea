import type { Unsubscribe } from './subscription';
import type { WeekdayIndex } from '../lib/calendar/ranges';
import type { AccessStatus, PermissionName } from '../lib/permissions/access';
import type { Units } from '../lib/settings/screenSettings';
import type { TimeFormat } from '../lib/time/format';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface PermissionService {
  /** Never shows a system prompt. */
  getStatus: (name: PermissionName) => Promise<AccessStatus>;
  requestAccess: (name: PermissionName) => Promise<AccessStatus>;
  openSystemSettings: () => Promise<void>;
}

export interface ConnectivitySource {
  /** Reports the current state once, then each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

/** `inactive` means visible but covered by system UI, and exists on iOS only. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface LifecycleSource {
  getState: () => LifecycleState;
  subscribe: (listener: (state: LifecycleState) => void) => Unsubscribe;
}

export interface KeepAwakeService {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: (tag: string) => () => void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive: boolean;
}

export interface DialogService {
  /** Resolves to whether the user confirmed. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
}

export type HapticEffect = 'grab' | 'drop' | 'toggle' | 'reject';

export interface HapticsService {
  playEffect: (effect: HapticEffect) => void;
}

export interface CryptoService {
  /** Returns a random identifier that is also fit to be a salt. */
  createId: () => string;
  hashText: (text: string) => Promise<string>;
}

export type AuthenticationOutcome = 'authenticated' | 'failed' | 'noPasscode';

export interface OwnerAuthenticationService {
  /** Asks for the device's passcode or biometrics. */
  authenticateOwner: (promptMessage: string) => Promise<AuthenticationOutcome>;
}

export interface BrowserService {
  /** Opens a web page outside the app. */
  openUrl: (url: string) => Promise<void>;
}

export interface Locale extends TimeFormat {
  units: Units;
  weekStartsOn: WeekdayIndex;
}

export interface LocaleSource {
  getLocale: () => Locale;
}
