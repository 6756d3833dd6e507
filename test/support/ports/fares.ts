import type { Coordinates } from '@/core/geo';
import type { Fix } from '@/core/trip/fix';
import type { FixListener, LocationPermission, LocationRestriction } from '@/services/fares/ports';

function createFixSource() {
  const source = {
    permission: 'undetermined' as LocationPermission,
    /** What the driver answers to the system's prompt. */
    promptAnswer: 'granted' as LocationPermission,
    listeners: new Set<FixListener>(),
    getPermission: async () => source.permission,
    async requestPermission() {
      if (source.permission === 'undetermined') source.permission = source.promptAnswer;
      return source.permission;
    },
    async watchFixes(listener: FixListener) {
      source.listeners.add(listener);
      return () => void source.listeners.delete(listener);
    },
    emitFix(fix: Fix) {
      source.listeners.forEach((listener) => listener(fix));
    },
  };
  return source;
}

export function createTestFarePorts() {
  const location = Object.assign(createFixSource(), {
    position: null as Coordinates | null,
    restriction: null as LocationRestriction | null,
    getRestriction: async (): Promise<LocationRestriction | null> => location.restriction,
    getCurrentPosition: async (): Promise<Coordinates | null> =>
      location.permission === 'granted' ? location.position : null,
  });
  return { location, backgroundLocation: createFixSource() };
}
