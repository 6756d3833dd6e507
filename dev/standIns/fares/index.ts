import type { Coordinates } from '@/core/geo';
import { foregroundLocation } from '@/device/fares/foregroundLocation';
import type { FarePorts, LocationPermission } from '@/services/fares/ports';

import { recordDeviceEvent } from '../deviceLog';
import { locationSetting, replayedFix } from './gpsReplay';

function getOverriddenPermission(): LocationPermission | null {
  const setting = locationSetting.getState();
  if (setting === 'browser') return null;
  return setting === 'never' ? 'denied' : 'granted';
}

/** expo-location's web build accepts a cached position of any age, so it would never move. */
async function readBrowserPosition(): Promise<Coordinates | null> {
  if ((await foregroundLocation.getPermission()) !== 'granted') return null;
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
    ),
  );
}

/** The browser's own geolocation, until the workbench overrides its permission or replays a drive. */
export function createBrowserFarePorts(): FarePorts {
  return {
    location: {
      getPermission: async () => getOverriddenPermission() ?? foregroundLocation.getPermission(),
      requestPermission: async () =>
        getOverriddenPermission() ?? foregroundLocation.requestPermission(),
      getRestriction: foregroundLocation.getRestriction,
      async getCurrentPosition() {
        if (getOverriddenPermission() === 'denied') return null;
        return replayedFix.getState() ?? readBrowserPosition();
      },
      async watchFixes(listener) {
        const stopReplayed = replayedFix.subscribe((fix) => fix && listener(fix));
        if (getOverriddenPermission()) return stopReplayed;
        const stopBrowser = await foregroundLocation.watchFixes((fix) => {
          if (!replayedFix.getState()) listener(fix);
        });
        return () => {
          stopReplayed();
          stopBrowser();
        };
      },
    },
    backgroundLocation: {
      getPermission: async () =>
        locationSetting.getState() === 'always' ? 'granted' : 'undetermined',
      async requestPermission() {
        locationSetting.setState('always');
        return 'granted';
      },
      // A hidden page keeps receiving the replay through the foreground watch.
      async watchFixes() {
        recordDeviceEvent('backgroundLocation', 'on');
        return () => recordDeviceEvent('backgroundLocation', 'off');
      },
    },
  };
}
