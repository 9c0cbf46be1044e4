import { addNetworkStateListener } from 'expo-network';

import type { NetworkMonitor } from '../NetworkMonitor';

export const expoNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // An unknown state counts as connected, so that the next request decides.
    const subscription = addNetworkStateListener((state) => listener(state.isConnected ?? true));
    return () => subscription.remove();
  },
};
