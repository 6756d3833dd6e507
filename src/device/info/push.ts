import { addNotificationReceivedListener, getDevicePushTokenAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { pushDataSchema, type AlertTopic } from '@/core/contract/alerts';
import type { Push } from '@/services/info/ports';

export function createPush(): Push {
  // APNs has no topic subscription, so the backend filters by the topics sent with the token.
  const topics = new Set<AlertTopic>();

  return {
    async register() {
      const { data: token } = await getDevicePushTokenAsync();
      return { token, topics: [...topics], platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
    subscribe: (topic) => void topics.add(topic),
    unsubscribe: (topic) => void topics.delete(topic),
    addAlertListener(listener) {
      const subscription = addNotificationReceivedListener(({ request: { content, trigger } }) => {
        // On iOS the custom keys of a push are in the trigger's payload.
        const payload = trigger && 'payload' in trigger ? trigger.payload : undefined;
        const { data } = pushDataSchema.safeParse({ ...payload, ...content.data });
        if (data) listener({ ...data, title: content.title ?? '', body: content.body ?? '' });
      });
      return () => subscription.remove();
    },
  };
}
