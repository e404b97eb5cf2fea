import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { setImmediate } from 'node:timers/promises';
import { AppState } from 'react-native';

import { consumeReloadFlag, reloadOnTimeZoneChange } from '../timeZoneReload';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

async function changeAppState(state, timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);
  await setImmediate();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  reloadAppAsync.mockClear();
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  reloadOnTimeZoneChange();
});

test.each([
  ['active', 'Asia/Tokyo', 1],
  ['active', 'Europe/London', 0],
  ['background', 'Asia/Tokyo', 0],
])('becoming %s in %s reloads %i times', async (state, timeZone, expectedCount) => {
  await changeAppState(state, timeZone);

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});

test('only the next launch counts as a reload', async () => {
  await changeAppState('active', 'Asia/Tokyo');

  expect([await consumeReloadFlag(), await consumeReloadFlag()]).toEqual([true, false]);
});

test('full storage does not prevent the reload', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('No space left on device'));

  await changeAppState('active', 'Asia/Tokyo');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
