/** The iOS implementation. Android's is in `liveActivity.android.ts`. */
import { createURL } from 'expo-linking';
import { createLiveActivity } from 'expo-widgets';

import type { LiveActivity } from '@/services/bookings/ports';

import { renderIosActivity } from './iosActivityLayout';

export function createSystemLiveActivity(): LiveActivity {
  const factory = createLiveActivity('NextBooking', renderIosActivity);
  return {
    async start(content) {
      try {
        // A closed app cannot end an activity, so the stale date switches it to a finished look.
        return factory.start(content, createURL(content.path), new Date(content.endMs)).getId();
      } catch {
        // Live Activities are switched off, or the app is not in the foreground.
        return null;
      }
    },
    async update(activityId, content) {
      const activity = factory.getInstances().find((instance) => instance.getId() === activityId);
      await activity?.update(content, new Date(content.endMs));
      return activity !== undefined;
    },
    async end() {
      await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
    },
  };
}
