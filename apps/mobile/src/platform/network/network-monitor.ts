import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Unsubscribe } from '../subscription';

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then with each change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export function createNetworkMonitor(): NetworkMonitor {
  return {
    watchConnectivity(listener) {
      const reportState = (state: NetworkState) => listener(state.isConnected !== false);
      const subscription = addNetworkStateListener(reportState);
      // An unreadable state counts as online: requests then fail on their own timeouts.
      getNetworkStateAsync().then(reportState, () => listener(true));
      return () => subscription.remove();
    },
  };
}
