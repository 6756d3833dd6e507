import { foregroundLocation } from '@/device/fares/foregroundLocation';
import type { FarePorts } from '@/services/fares/ports';

export function createBrowserFarePorts(): FarePorts {
  return {
    location: foregroundLocation,
    backgroundLocation: {
      getPermission: async () => 'denied',
      requestPermission: async () => 'denied',
      watchFixes: async () => () => undefined,
    },
  };
}
