import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';

import type { NetworkService } from '../types';

export function createNetworkService(): NetworkService {
  let isConnected = true;
  const listeners = new Set<(isConnected: boolean) => void>();

  function handleState(state: NetworkState): void {
    // Android also reports changes of signal strength, which are not reconnections.
    if (isConnected === (state.isConnected ?? true)) return;
    isConnected = !isConnected;
    for (const listener of listeners) listener(isConnected);
  }

  addNetworkStateListener(handleState);
  void getNetworkStateAsync().then(handleState);
  return {
    isConnected: () => isConnected,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
