import { createStore } from 'zustand';

import type { DevicePorts } from '@/services/ports';

export const isSwitchedOffline = createStore(() => false);

/** Puts the workbench's offline switch in front of the real network ports. */
export function applyOfflineSwitch({
  http,
  network,
}: Pick<DevicePorts, 'http' | 'network'>): Pick<DevicePorts, 'http' | 'network'> {
  const isOnline = (): boolean => network.isOnline() && !isSwitchedOffline.getState();
  http.interceptors.request.use((request) => {
    if (isSwitchedOffline.getState()) throw new Error('The offline switch is on');
    return request;
  });
  return {
    http,
    network: {
      isOnline,
      subscribe(listener) {
        const subscriptions = [network, isSwitchedOffline].map((source) =>
          source.subscribe(() => listener(isOnline())),
        );
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    },
  };
}
