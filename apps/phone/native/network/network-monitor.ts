import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../../api/network.ts';

/** Not `isInternetReachable`, which on Android depends on reaching Google's servers. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),

  addListener: (listener) => {
    let previousState: NetworkState | undefined;
    void getNetworkStateAsync().then((state) => (previousState ??= state));

    // Android also emits for each change of signal strength, which must not restart a call's socket.
    const subscription = addNetworkStateListener((state) => {
      const hasChanged =
        state.type !== previousState?.type || state.isConnected !== previousState?.isConnected;
      previousState = state;
      if (hasChanged) listener(isConnected(state));
    });
    return () => subscription.remove();
  },
};
