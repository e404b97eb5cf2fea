import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { ConnectivitySource } from '../services/system';

export const deviceConnectivity: ConnectivitySource = {
  subscribe: (listener) => {
    // Either field is undefined while unknown, which counts as online.
    const reportState = ({ isConnected, isInternetReachable }: NetworkState): void =>
      listener(isConnected !== false && isInternetReachable !== false);

    getNetworkStateAsync().then(reportState, () => undefined);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
