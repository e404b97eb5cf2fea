import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

import type { BrightnessService } from '../services/brightness';

export const deviceBrightness: BrightnessService = {
  getLevel: getBrightnessAsync,
  setLevel: setBrightnessAsync,
  // Android overrides the level per activity. iOS has one level for the whole device.
  restoreLevel: (userLevel) =>
    Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(userLevel),
};
