import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { Network } from '@/services/ports';

export function createNetwork(): Network {
  const isOnline = createStore(() => true);
  const publishState = (state: NetworkState): void =>
    isOnline.setState(state.isConnected !== false);
  addNetworkStateListener(publishState);
  void getNetworkStateAsync().then(publishState);
  return { isOnline: isOnline.getState, subscribe: isOnline.subscribe };
}
