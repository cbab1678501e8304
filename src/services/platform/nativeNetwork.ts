import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { Network } from './network';

export const nativeNetwork: Network = {
  async isConnected() {
    const state = await getNetworkStateAsync();
    return state.isConnected === true;
  },

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};
