import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LiveActivity, LiveActivityContent } from '@/services/bookings/ports';

interface LockScreenState {
  isSupported: boolean;
  startCount: number;
  /** By activity id. As on iOS, each `start` adds one. */
  activities: Record<string, LiveActivityContent>;
}

export interface FakeLiveActivity extends LiveActivity {
  lockScreen: StoreApi<LockScreenState>;
}

export function createFakeLiveActivity(): FakeLiveActivity {
  const lockScreen = createStore<LockScreenState>(() => ({
    isSupported: true,
    startCount: 0,
    activities: {},
  }));
  const { getState, setState } = lockScreen;

  return {
    lockScreen,
    async start(content) {
      const { isSupported, startCount, activities } = getState();
      if (!isSupported) return null;
      const activityId = `activity-${startCount}`;
      setState({
        startCount: startCount + 1,
        activities: { ...activities, [activityId]: content },
      });
      return activityId;
    },
    async update(activityId, content) {
      const { activities } = getState();
      if (!(activityId in activities)) return false;
      setState({ activities: { ...activities, [activityId]: content } });
      return true;
    },
    end: async () => setState({ activities: {} }),
  };
}
