import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { PositionState } from '@/services/info/position';

import { useDriver, usePorts } from './useServices';

/** The driver's position, kept current while the calling screen is visible. Never prompts. */
export function usePosition(): PositionState {
  const { lifecycle } = usePorts();
  const { positionTracker } = useDriver().info;
  const { poller } = positionTracker;
  useFocusEffect(poller.watch);
  // The permission may have changed in the system's settings.
  useFocusEffect(
    useCallback(
      () => lifecycle.subscribe((isActive) => isActive && void poller.poll()),
      [lifecycle, poller],
    ),
  );
  return useStore(
    positionTracker,
    useShallow((state) => state),
  );
}
