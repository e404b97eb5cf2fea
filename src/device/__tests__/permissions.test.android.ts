import { devicePermissions } from '../permissions';

// These packages extend native classes or register listeners when they load.
jest.mock('expo-audio', () => ({}));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-notifications', () => ({}));

test.each([
  ['home', 'unsupported'],
  ['music', 'unsupported'],
  ['reminders', 'granted'],
])('%s is %s, before and after a request', async (name, expectedStatus) => {
  expect(await devicePermissions.getStatus(name)).toBe(expectedStatus);
  expect(await devicePermissions.requestAccess(name)).toBe(expectedStatus);
});
