import { createStore } from 'zustand/vanilla';

import type { ReadableState } from '@/db/storedValue';

import type { FarePorts, LocationPermission, LocationRestriction } from './ports';

interface LocationAccessState {
  /** Why tracking cannot start. Null also while the driver has not been asked. */
  obstacle: 'denied' | LocationRestriction | null;
  /** Null until the foreground permission is granted, which both systems want first. */
  backgroundPermission: LocationPermission | null;
}

export interface LocationAccess extends ReadableState<LocationAccessState> {
  /** Reads the system's settings again, without a prompt. */
  refresh(): Promise<void>;
  /** Prompts where the system allows it, and resolves to whether tracking can start. */
  request(): Promise<boolean>;
  requestBackground(): Promise<void>;
}

export function createLocationAccess({ location, backgroundLocation }: FarePorts): LocationAccess {
  const { setState, ...readable } = createStore<LocationAccessState>(() => ({
    obstacle: null,
    backgroundPermission: null,
  }));

  async function readState(permission: LocationPermission): Promise<LocationAccessState> {
    if (permission !== 'granted') {
      return { obstacle: permission === 'denied' ? 'denied' : null, backgroundPermission: null };
    }
    return {
      obstacle: await location.getRestriction(),
      backgroundPermission: await backgroundLocation.getPermission(),
    };
  }

  return {
    ...readable,
    refresh: async () => setState(await readState(await location.getPermission())),
    async request() {
      // On Android even a request that shows no prompt takes the app off screen for a moment.
      const isGranted =
        (await location.getPermission()) === 'granted' ||
        (await location.requestPermission()) === 'granted';
      const state = await readState(isGranted ? 'granted' : 'denied');
      setState(state);
      return state.obstacle === null;
    },
    async requestBackground() {
      setState({ backgroundPermission: await backgroundLocation.requestPermission() });
    },
  };
}
