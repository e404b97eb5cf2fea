import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { deviceOwnerAuthentication } from '../ownerAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  [0, { success: true }, 'noPasscode'],
  [1, { success: true }, 'authenticated'],
  [3, { success: false, error: 'user_cancel' }, 'failed'],
])('maps security level %i and result %j to %s', async (level, result, expectedOutcome) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  authenticateAsync.mockResolvedValue(result);

  expect(await deviceOwnerAuthentication.authenticateOwner('Confirm')).toBe(expectedOutcome);
});
