import * as ExpoNotifications from 'expo-notifications';

import { toMillis } from '@/core/time';
import type { NotificationPermission, Notifications } from '@/services/notifications/ports';

/** Android reports `denied` before the first question too, so `canAskAgain` decides. */
function toPermission({
  status,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    // A running app shows a pushed alert itself, unless it has already fetched that alert.
    async handleNotification({ request: { trigger } }) {
      const isLocal = !(trigger && 'type' in trigger && trigger.type === 'push');
      return {
        shouldShowBanner: isLocal,
        shouldShowList: isLocal,
        shouldPlaySound: isLocal,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await ExpoNotifications.requestPermissionsAsync()),
    hasExactAlarms: async () => (await ExpoNotifications.getExactAlarmPermissionsAsync()).granted,
    async requestExactAlarms() {
      await ExpoNotifications.requestExactAlarmPermissionsAsync();
    },
    async setChannel({ id, name, isSilent }) {
      const { DEFAULT, HIGH } = ExpoNotifications.AndroidImportance;
      // Below DEFAULT importance, many phones leave a notification off the lock screen.
      await ExpoNotifications.setNotificationChannelAsync(
        id,
        isSilent
          ? { name, importance: DEFAULT, sound: null, enableVibrate: false, showBadge: false }
          : { name, importance: HIGH, enableVibrate: true },
      );
    },
    async show({ id, channelId, title, body, path }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { path } },
        trigger: { channelId },
      });
    },
    async schedule({ id, channelId, title, body, path }, fireAt) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          interruptionLevel: 'timeSensitive',
          // iOS turns a date trigger into an interval, so `listPending` reads the time from here.
          data: { path, fireAt },
        },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: toMillis(fireAt),
          channelId,
          // Some makers' battery policies defer every other kind of exact alarm by minutes.
          delivery: 'alarmClock',
        },
      });
    },
    async listPending() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        fireAt: String(content.data?.fireAt),
      }));
    },
    async listDeliveredIds() {
      const delivered = await ExpoNotifications.getPresentedNotificationsAsync();
      return delivered.map(({ request }) => request.identifier);
    },
    async remove(id) {
      await ExpoNotifications.cancelScheduledNotificationAsync(id);
      await ExpoNotifications.dismissNotificationAsync(id);
    },
    subscribeToTaps(listener) {
      function reportTap({ notification }: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        const { content, trigger } = notification.request;
        // On iOS the custom keys of a push are in the trigger's payload.
        const payload = trigger && 'payload' in trigger ? trigger.payload : undefined;
        const path = content.data?.path ?? payload?.path;
        if (typeof path === 'string') listener(path);
      }
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      const earlierResponse = ExpoNotifications.getLastNotificationResponse();
      if (earlierResponse) reportTap(earlierResponse);
      return () => subscription.remove();
    },
  };
}
