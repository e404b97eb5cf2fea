import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { deviceLifecycle } from './lifecycle';

const RELOAD_FLAG_KEY = 'isTimeZoneReload';

async function reloadRuntime(): Promise<void> {
  // Storage operations run in order, so this also waits for the app's earlier writes.
  await AsyncStorage.setItem(RELOAD_FLAG_KEY, 'true').catch(() => undefined);
  await reloadAppAsync('The time zone changed');
}

/** Hermes caches the UTC offsets of `Date` for the life of its runtime, and React Native never resets that cache. */
export function reloadOnTimeZoneChange(): void {
  const [{ timeZone: launchTimeZone }] = getCalendars();
  deviceLifecycle.subscribe((state) => {
    if (state === 'active' && getCalendars()[0].timeZone !== launchTimeZone) void reloadRuntime();
  });
}

/** Returns true once after such a reload, at which native modules report the process's launch link again. */
export async function consumeReloadFlag(): Promise<boolean> {
  try {
    const isReload = (await AsyncStorage.getItem(RELOAD_FLAG_KEY)) !== null;
    if (isReload) await AsyncStorage.removeItem(RELOAD_FLAG_KEY);
    return isReload;
  } catch {
    return false;
  }
}
