import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';

import { createFakeAudio } from './fakes/audio';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { serializePins } from './fakes/security';
import { serializeRecords, type StoredRecords } from './fakes/storage';
import { LOCALES } from './fakes/system';
import type { LaunchOptions } from './launchOptions';
import { addLiveProviders } from './liveProviders';
import { SAMPLE_PINS } from './sample/profiles';
import { SCENARIOS } from './scenarios';
import { createAudioSessionManager } from '../src/device/audioSessionManager';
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

function buildInitialRecords(options: LaunchOptions): StoredRecords {
  const { profiles = [], ...records } = {
    ...SCENARIOS[options.scenario].buildRecords(new Date()),
    ...devGlobals.recordOverrides,
  };
  const themedProfiles = profiles.map((profile) =>
    profile.kind === 'shared'
      ? { ...profile, themeId: options.theme, fontScale: options.fontScale }
      : profile,
  );
  return { ...records, profiles: themedProfiles };
}

/** Storage that starts with `initialValues` and keeps changes across a reload. */
function createSeededStorage(prefix: string, initialValues: Map<string, string>): KeyValueStorage {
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
    secureStorage: createSeededStorage(`${getKeyPrefix(options)}secure/`, serializePins(SAMPLE_PINS)),
    storage: createSeededStorage(getKeyPrefix(options), serializeRecords(buildInitialRecords(options))),
  });
  const services = {
    ...addLiveProviders(fakes, usesLiveProviders),
    audio: createFakeAudio(createAudioSessionManager()),
    browser: deviceBrowser,
  };
  devGlobals.fakeServices = services;
  return { id: services.crypto.createId(), options, services, usesLiveProviders };
}

/** Erases what the scenario has stored, and starts it again. */
export async function resetDevSession(options: LaunchOptions): Promise<DevSession> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(options))));
  return startDevSession(options);
}
