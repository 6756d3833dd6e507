import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { Network } from '@/services/ports';

export function createNetwork(): Network {
  const isOnline = createStore(() => true);
  const publishState = (state: NetworkState): void =>
    isOnline.setState(state.isConnected !== false);
  const refreshState = (): void => void getNetworkStateAsync().then(publishState);
  addNetworkStateListener(publishState);
  // iOS reports a query that timed out as offline, and no event corrects that.
  AppState.addEventListener('change', (state) => state === 'active' && refreshState());
  refreshState();
  return { isOnline: isOnline.getState, subscribe: isOnline.subscribe };
}
