import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

import { deviceBrightness } from '../brightness';

jest.mock('expo-brightness', () => ({
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));

test('restoring sets the saved level on iOS, and removes the override on Android', async () => {
  await deviceBrightness.restoreLevel(0.8);

  expect(setBrightnessAsync.mock.calls).toEqual(Platform.select({ ios: [[0.8]], android: [] }));
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});
