import { createTaskQueue } from '@/db/taskQueue';

import type { PhoneContext } from '../context';

const CHANNEL_ID = 'gps-fare';
const NOTIFICATION_ID = 'gps-fare-paused';

/** Returns a function that shows or removes the notification that a trip is paused. */
export function createPauseWarning({ ports, i18n }: PhoneContext): (isShown: boolean) => void {
  const { notifications } = ports;
  const enqueue = createTaskQueue();

  async function setWarning(isShown: boolean): Promise<void> {
    if (!isShown) return notifications.remove(NOTIFICATION_ID);
    const title = i18n.t('gps.pausedTitle');
    await notifications.setChannel({ id: CHANNEL_ID, name: title });
    await notifications.show({
      id: NOTIFICATION_ID,
      channelId: CHANNEL_ID,
      title,
      body: i18n.t('gps.pausedBody'),
      path: '/fares?tool=gps',
    });
  }

  // Where notifications are refused, the notice on the GPS screen still warns the driver.
  return (isShown) => void enqueue(() => setWarning(isShown)).catch(() => undefined);
}
