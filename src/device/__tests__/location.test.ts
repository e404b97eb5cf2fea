import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import { installFakeTimers } from '../../../test/time';
import { REQUEST_TIMEOUT_MS } from '../../services/timeout';
import { deviceLocation } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 51.45, longitude: -2.59 }, timestamp: 0 };

beforeEach(() => {
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockReset().mockResolvedValue(POSITION);
});

test('uses a recent position without requesting a new one', async () => {
  getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await deviceLocation.getCoordinates()).toEqual({ lat: 51.45, lon: -2.59 });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('requests a coarse position without a system dialog when none is recent', async () => {
  expect(await deviceLocation.getCoordinates()).toEqual({ lat: 51.45, lon: -2.59 });
  expect(getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 2, mayShowUserSettingsDialog: false });
});

test.each([
  ['last known', getLastKnownPositionAsync],
  ['current', getCurrentPositionAsync],
])('times out when the %s position never arrives', async (_description, getPosition) => {
  installFakeTimers();
  getPosition.mockReturnValue(new Promise(() => {}));

  const result = deviceLocation.getCoordinates().catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ kind: 'timeout' });
});
