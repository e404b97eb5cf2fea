import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { setImmediate } from 'node:timers/promises';

import { deviceConnectivity } from '../connectivity';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
  [{}, true],
])('reports the initial state %j as isOnline %s', async (state, isOnline) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await new Promise(deviceConnectivity.subscribe)).toBe(isOnline);
});

test('reports changes after the initial read fails', async () => {
  const listener = jest.fn();
  getNetworkStateAsync.mockRejectedValue(new Error('Unable to access network information'));
  deviceConnectivity.subscribe(listener);
  await setImmediate();

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });

  expect(listener.mock.calls).toEqual([[false]]);
});
