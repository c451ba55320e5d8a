import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkState as NetworkStateAdapter } from '../deviceServices';

export const nativeNetworkState: NetworkStateAdapter = {
  subscribeToOnlineState(listener) {
    let isInitialStateCurrent = true;
    const notifyListener = (state: NetworkState): void => listener(state.isConnected !== false);
    const subscription = addNetworkStateListener((state) => {
      isInitialStateCurrent = false;
      notifyListener(state);
    });
    void getNetworkStateAsync().then((state) => isInitialStateCurrent && notifyListener(state));
    return () => {
      isInitialStateCurrent = false;
      subscription.remove();
    };
  },
};
