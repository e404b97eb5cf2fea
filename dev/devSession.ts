import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';

import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { serializeRecords, type StoredRecords } from './fakes/storage';
import { LOCALES } from './fakes/system';
import type { LaunchOptions } from './launchOptions';
import { addLiveProviders } from './liveProviders';
import { SCENARIOS } from './scenarios';
import { deviceBrowser } from '../src/device/browser';
import type { KeyValueStorage } from '../src/services/system';

export interface DevSession {
  id: string;
  options: LaunchOptions;
  services: FakeServices;
  usesLiveProviders: StoreApi<boolean>;
}

/** Browser tests and the debugger console replace stores and drive the fakes through these globals. */
const devGlobals = globalThis as { recordOverrides?: StoredRecords; fakeServices?: FakeServices };

function getKeyPrefix({ scenario, theme, fontScale }: LaunchOptions): string {
  return `dev/${scenario}/${theme}/${fontScale}/`;
}

/** Storage that starts with the scenario's records and keeps changes across a reload. */
function createScenarioStorage(options: LaunchOptions): KeyValueStorage {
  const { profiles = [], ...records } = {
    ...SCENARIOS[options.scenario].buildRecords(new Date()),
    ...devGlobals.recordOverrides,
  };
  const themedProfiles = profiles.map((profile) =>
    profile.kind === 'shared'
      ? { ...profile, themeId: options.theme, fontScale: options.fontScale }
      : profile,
  );
  const initialValues = serializeRecords({ ...records, profiles: themedProfiles });
  const prefix = getKeyPrefix(options);
  return {
    getItem: async (key) => (await AsyncStorage.getItem(prefix + key)) ?? initialValues.get(key) ?? null,
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
  };
}

export function startDevSession(options: LaunchOptions): DevSession {
  const { accessStatus, householdSize, isOnline } = SCENARIOS[options.scenario];
  const usesLiveProviders = createStore<boolean>(() => false);
  const fakes = createFakeServices({
    accessStatus,
    householdSize,
    isOnline,
    locale: LOCALES[options.locale],
    storage: createScenarioStorage(options),
  });
  const services = { ...addLiveProviders(fakes, usesLiveProviders), browser: deviceBrowser };
  devGlobals.fakeServices = services;
  return { id: services.crypto.createId(), options, services, usesLiveProviders };
}

/** Erases what the scenario has stored, and starts it again. */
export async function resetDevSession(options: LaunchOptions): Promise<DevSession> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(options))));
  return startDevSession(options);
}
