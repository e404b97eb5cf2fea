import { createStore, type StoreApi } from 'zustand';

import { ServiceError } from '../../src/lib/serviceError';

export const FAULT_TARGETS = [
  'storage',
  'location',
  'notifications',
  'home',
  'cameraStream',
  'weather',
  'alerts',
  'airQuality',
  'calendar',
  'reminders',
  'photos',
  'contacts',
  'travelTime',
  'music',
  'speech',
  'cookbook',
  'mealDb',
] as const;

export type FaultTarget = (typeof FAULT_TARGETS)[number];

export const FAULT_MODES = ['normal', 'slow', 'failing'] as const;

export type FaultMode = (typeof FAULT_MODES)[number];

export const SLOW_RESPONSE_MS = 5000;

export type HouseholdSize = 'empty' | 'sample' | 'large';

/** The simulated conditions that every fake obeys. */
export interface FakeContext {
  householdSize: HouseholdSize;
  isOnline: StoreApi<boolean>;
  faultModes: StoreApi<Partial<Record<FaultTarget, FaultMode>>>;
  /** Resolves at once, resolves late or rejects, according to the fault mode of `target`. */
  simulateCall: (target: FaultTarget) => Promise<void>;
  /** Like `simulateCall`, and rejects while offline. */
  simulateNetworkCall: (target: FaultTarget) => Promise<void>;
}

export function createFakeContext(householdSize: HouseholdSize, isInitiallyOnline: boolean): FakeContext {
  const isOnline = createStore(() => isInitiallyOnline);
  const faultModes = createStore<Partial<Record<FaultTarget, FaultMode>>>(() => ({}));

  async function simulateCall(target: FaultTarget): Promise<void> {
    const mode = faultModes.getState()[target];
    if (mode === 'failing') throw new ServiceError('refused', `Fault mode of ${target} is failing`);
    if (mode === 'slow') await new Promise<void>((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  async function simulateNetworkCall(target: FaultTarget): Promise<void> {
    if (!isOnline.getState()) throw new ServiceError('unreachable', `${target} requires isOnline to be true`);
    await simulateCall(target);
  }

  return { householdSize, isOnline, faultModes, simulateCall, simulateNetworkCall };
}
