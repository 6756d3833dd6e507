import { ALERT_TOPICS } from '@/core/contract/alerts';
import { acknowledgementSchema } from '@/core/contract/auth';
import { HOUR_MS } from '@/core/time';
import type { StoredValue } from '@/db/storedValue';

import type { DriverContext } from '../context';
import type { InfoSettings } from './infoSettings';
import { createPoller, type Poller } from '../poller';

/** The system can replace a token, and the server can lose one in a restore. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

/** Keeps the backend's PushToken equal to the driver's topics and language. */
export function createPushRegistration(
  { ports, backend, i18n }: DriverContext,
  settings: StoredValue<InfoSettings>,
): Poller {
  const { push, notifications } = ports;
  const request = { path: '/push-token', replySchema: acknowledgementSchema };

  async function uploadToken(): Promise<boolean> {
    for (const topic of ALERT_TOPICS) {
      await notifications.setChannel({ id: topic, name: i18n.t(`alerts.topics.${topic}`) });
    }
    const body = { ...(await push.register()), locale: i18n.language };
    // Stored first, because the request can succeed and its reply still be lost.
    await settings.update((current) => ({ ...current, isTokenUploaded: true }));
    return (await backend.send({ ...request, method: 'PUT', body })).kind === 'ok';
  }

  async function deleteToken(): Promise<boolean> {
    if (!settings.getState().isTokenUploaded) return true;
    if ((await backend.send({ ...request, method: 'DELETE' })).kind !== 'ok') return false;
    await settings.update((current) => ({ ...current, isTokenUploaded: false }));
    return true;
  }

  return createPoller(ports, RENEWAL_INTERVAL_MS, async () => {
    const { subscribedAt } = settings.getState();
    for (const topic of ALERT_TOPICS) {
      if (subscribedAt[topic]) push.subscribe(topic);
      else push.unsubscribe(topic);
    }
    return ALERT_TOPICS.some((topic) => subscribedAt[topic]) ? uploadToken() : deleteToken();
  });
}
