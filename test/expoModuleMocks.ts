// Import this before the app. It replaces the native side of the packages that the production services call.
const mockGrantAccess = async () => ({ status: 'granted', granted: true, canAskAgain: true });
const mockDenyAccess = async () => ({ status: 'denied', granted: false, canAskAgain: false });

jest.mock('expo-audio', () => ({ getRecordingPermissionsAsync: mockDenyAccess }));
jest.mock('expo-calendar', () => ({
  ...jest.requireActual('./expoCalendarMock'),
  getCalendarPermissions: mockGrantAccess,
  getRemindersPermissions: mockGrantAccess,
}));
jest.mock('expo-contacts', () => ({ getPermissionsAsync: mockDenyAccess }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', temperatureUnit: 'celsius' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  geocodeAsync: async () => [{ latitude: 51.47, longitude: -2.6 }],
  getForegroundPermissionsAsync: mockGrantAccess,
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 51.45523, longitude: -2.59665 } }),
}));
jest.mock('expo-media-library', () => ({ getPermissionsAsync: mockDenyAccess }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true, isInternetReachable: true }),
  addNetworkStateListener: () => ({ remove: () => {} }),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => {},
  getPermissionsAsync: mockGrantAccess,
  getAllScheduledNotificationsAsync: async () => [],
  dismissAllNotificationsAsync: async () => {},
}));
