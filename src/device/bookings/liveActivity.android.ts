import { createURL } from 'expo-linking';
import { createCustomNotification } from 'expo-widgets';

import type { LiveActivity, LiveActivityContent } from '@/services/bookings/ports';

import { renderAndroidActivity } from './androidActivityLayout';

const NOTIFICATION_ID = 'next-booking';

export function createSystemLiveActivity(): LiveActivity {
  const factory = createCustomNotification('NextBooking', renderAndroidActivity);

  /** Replaces the notification if it is showing. Its timeout counts from each post. */
  async function postNotification(content: LiveActivityContent): Promise<string | null> {
    try {
      const notification = await factory.post(content, {
        id: NOTIFICATION_ID,
        channelId: content.channelId,
        title: `${content.title} ${content.timeText}`,
        text: content.pickupText,
        url: createURL(content.path),
        ongoing: true,
        // Android takes 0 as no timeout.
        timeoutAfter: Math.max(content.endMs - Date.now(), 1),
      });
      return notification.id;
    } catch {
      // Notifications are switched off.
      return null;
    }
  }

  return {
    start: postNotification,
    update: async (_activityId, content) => (await postNotification(content)) !== null,
    end: () => factory.cancelAll(),
  };
}
