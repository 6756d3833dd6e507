import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { BackgroundLocation, FixListener } from '@/services/fares/ports';

import { toFix, TRACKING_OPTIONS } from './foregroundLocation';

const TASK_NAME = 'gps-fare-fixes';

/** Call while the bundle loads: the system can run the task without mounting any view. */
export function createBackgroundLocation(): BackgroundLocation {
  let activeListener: FixListener | null = null;

  function stopWatching(): void {
    activeListener = null;
    // Rejects when the task is no longer registered, which is the expected end state.
    Location.stopLocationUpdatesAsync(TASK_NAME).catch(() => undefined);
  }

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // The registration outlives a killed process, and would drain the battery with no trip running.
    if (!activeListener) return stopWatching();
    if (error) return;
    for (const location of data.locations) activeListener(toFix(location));
  });

  return {
    getPermission: async () => (await Location.getBackgroundPermissionsAsync()).status,
    requestPermission: async () => (await Location.requestBackgroundPermissionsAsync()).status,

    async watchFixes(listener, notification) {
      activeListener = listener;
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        ...TRACKING_OPTIONS,
        activityType: Location.ActivityType.AutomotiveNavigation,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: notification.title,
          notificationBody: notification.body,
          killServiceOnDestroy: true,
        },
      }).catch((error: unknown) => {
        stopWatching();
        throw error;
      });
      return stopWatching;
    },
  };
}
