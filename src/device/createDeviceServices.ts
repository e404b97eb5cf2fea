import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createAudioSessionManager } from './audioSessionManager';
import { deviceBrightness } from './brightness';
import { deviceBrowser } from './browser';
import { BUILD_SETTINGS, type BuildSettings } from './buildSettings';
import { createStoredReminderSource } from '../store/storedReminderSource';
import { deviceBirthdays } from './calendar/birthdaySource';
import { deviceCalendar } from './calendar/calendarSource';
import { eventKitReminders } from './calendar/reminderSource';
import { createTravelTimeSource } from './calendar/travelTimeSource';
import { createCommandSource } from './commands/commandSource';
import { deviceConnectivity } from './connectivity';
import { deviceCrypto } from './crypto';
import { deviceDialogs } from './dialogs';
import { deviceHaptics } from './haptics';
import { HiddenSystemBars } from './HiddenSystemBars';
import { createDeviceHome } from './home/deviceHome';
import { deviceKeepAwake } from './keepAwake';
import { deviceLifecycle } from './lifecycle';
import { deviceLocale } from './locale';
import { deviceLocation } from './location';
import { createMusicSource } from './music/musicSource';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeOverlayWindow } from './NativeOverlayWindow';
import { NativePagerView } from './NativePagerView';
import { createNotificationService } from './notifications';
import { deviceOwnerAuthentication } from './ownerAuthentication';
import { devicePermissions } from './permissions';
import { devicePhotos } from './photoSource';
import { deviceSecureStorage } from './secureStorage';
import { createSpeechService } from './speech/speechService';
import { createHttpClient } from '../api/httpClient';
import { createRecipeSource } from '../api/recipes/createRecipeSource';
import { createWeatherSource } from '../api/weather/createWeatherSource';
import type { Services } from '../services/Services';

export function createDeviceServices(settings: BuildSettings = BUILD_SETTINGS): Services {
  const http = createHttpClient({ userAgent: settings.userAgent });
  const audio = createAudioSessionManager();
  return {
    audio,
    brightness: deviceBrightness,
    browser: deviceBrowser,
    birthdays: deviceBirthdays,
    calendar: deviceCalendar,
    reminders:
      Platform.OS === 'ios' ? eventKitReminders : createStoredReminderSource(AsyncStorage, deviceCrypto),
    travelTime: createTravelTimeSource(),
    commands: createCommandSource(),
    connectivity: deviceConnectivity,
    crypto: deviceCrypto,
    dialogs: deviceDialogs,
    haptics: deviceHaptics,
    home: createDeviceHome(),
    keepAwake: deviceKeepAwake,
    lifecycle: deviceLifecycle,
    locale: deviceLocale,
    location: deviceLocation,
    notifications: createNotificationService(),
    music: createMusicSource(),
    ownerAuthentication: deviceOwnerAuthentication,
    permissions: devicePermissions,
    recipes: createRecipeSource(http, settings),
    photos: devicePhotos,
    secureStorage: deviceSecureStorage,
    speech: createSpeechService(audio),
    storage: AsyncStorage,
    weather: createWeatherSource(http, settings.weatherEndpoints),
    DateTimePicker: NativeDateTimePicker,
    HiddenSystemBars,
    OverlayWindow: NativeOverlayWindow,
    PagerView: NativePagerView,
  };
}
