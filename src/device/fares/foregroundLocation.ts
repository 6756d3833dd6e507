import * as Location from 'expo-location';

import { MINUTE_MS, SECOND_MS } from '@/core/time';
import type { Fix } from '@/core/trip/fix';
import type { ForegroundLocation } from '@/services/fares/ports';

const RECENT_POSITION: Location.LocationLastKnownOptions = {
  maxAge: MINUTE_MS / 2,
  requiredAccuracy: 200,
};

/** Android's default is one fix every 100 m, which hides waiting time and cuts corners. */
export const TRACKING_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
  // Android would ask for Google's network location, and reject the watch if the driver declined.
  mayShowUserSettingsDialog: false,
};

export function toFix({ timestamp, coords }: Location.LocationObject): Fix {
  return {
    timeMs: timestamp,
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}

export const foregroundLocation: ForegroundLocation = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  async getRestriction() {
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const { ios, android } = await Location.getForegroundPermissionsAsync();
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : null;
  },

  async getCurrentPosition() {
    try {
      if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
      const { coords } =
        (await Location.getLastKnownPositionAsync(RECENT_POSITION)) ??
        (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }));
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      return null;
    }
  },

  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(TRACKING_OPTIONS, (location) =>
      listener(toFix(location)),
    );
    return () => subscription.remove();
  },
};
