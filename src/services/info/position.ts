import { createStore } from 'zustand/vanilla';

import { measureDistanceM, type Coordinates } from '@/core/geo';
import { SECOND_MS } from '@/core/time';
import type { ReadableState } from '@/db/storedValue';

import type { LocationPermission } from '../fares/ports';
import type { DevicePorts } from '../ports';
import { createPoller, type Poller } from '../poller';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** GPS drift must not reorder a list under a parked driver's thumb. */
const MIN_MOVEMENT_M = 50;

export interface PositionState {
  /** `unavailable` has permission but no fix, as when location services are off. */
  status: 'pending' | 'located' | 'unavailable' | Exclude<LocationPermission, 'granted'>;
  position: Coordinates | null;
}

/** The driver's position for sorting by distance. It is neither stored nor sent. */
export interface PositionTracker extends ReadableState<PositionState> {
  poller: Poller;
  requestPermission(): Promise<void>;
}

export function createPositionTracker(ports: DevicePorts): PositionTracker {
  const { location } = ports;
  const { setState, ...readable } = createStore<PositionState>(() => ({
    status: 'pending',
    position: null,
  }));

  async function readPosition(): Promise<PositionState> {
    const permission = await location.getPermission();
    if (permission !== 'granted') return { status: permission, position: null };
    const position = await location.getCurrentPosition();
    if (!position) return { status: 'unavailable', position };
    const previous = readable.getState().position;
    const isStationary = previous && measureDistanceM(previous, position) < MIN_MOVEMENT_M;
    return { status: 'located', position: isStationary ? previous : position };
  }

  const poller = createPoller(ports, POLL_INTERVAL_MS, async () => {
    setState(await readPosition());
    return true;
  });

  return {
    ...readable,
    poller,
    async requestPermission() {
      if ((await location.requestPermission()) === 'granted') setState({ status: 'pending' });
      await poller.pollAgain();
    },
  };
}
