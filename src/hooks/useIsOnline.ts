import { useSyncExternalStore } from 'react';

import { usePorts } from './useServices';

export function useIsOnline(): boolean {
  const { network } = usePorts();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
