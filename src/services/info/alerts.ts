import isEqual from 'fast-deep-equal';

import { alertsReplySchema, type Alert, type AlertTopic } from '@/core/contract/alerts';
import { pickText } from '@/core/contract/bilingual';
import { getAlertPath, isNotificationDue } from '@/core/info/alerts';
import { MINUTE_MS, toInstant } from '@/core/time';
import { openStoredValue, type ReadableState, type StoredValue } from '@/db/storedValue';
import { createTaskQueue } from '@/db/taskQueue';
import { getFormats } from '@/i18n/formats';

import type { DriverContext } from '../context';
import type { InfoSettings } from './infoSettings';
import { createPoller, type Poller } from '../poller';
import type { AlertMessage } from './ports';
import { createPushRegistration } from './pushRegistration';

const POLL_INTERVAL_MS = 2 * MINUTE_MS;

/** Far more than can be unexpired at one time. */
const MAX_SHOWN_ID_COUNT = 200;

export interface Alerts {
  /** Every topic's alerts as last fetched, newest first. */
  recent: ReadableState<Alert[]>;
  poller: Poller;
  /** Starts polling and registers the push token, if any topic is on. */
  start(): void;
  setSubscribed(topic: AlertTopic, isSubscribed: boolean): Promise<void>;
  stop(): void;
}

export async function openAlerts(
  context: DriverContext,
  settings: StoredValue<InfoSettings>,
): Promise<Alerts> {
  const { ports, accountStorage, backend, i18n, records } = context;
  const { notifications, push } = ports;
  const recent = await openStoredValue(
    accountStorage,
    'alerts',
    alertsReplySchema.shape.alerts,
    [],
  );
  const registration = createPushRegistration(context, settings);
  const poller = createPoller(ports, POLL_INTERVAL_MS, fetchAlerts);
  const enqueue = createTaskQueue();
  let stopWatching: (() => void)[] = [];
  let isStopped = false;

  /** Queued, so that a push and a fetch of one alert cannot both find it not yet shown. */
  function showOnce({ alertId, topic, title, body, path }: AlertMessage): Promise<void> {
    return enqueue(async () => {
      const { subscribedAt, shownAlertIds } = settings.getState();
      if (isStopped || !subscribedAt[topic] || shownAlertIds.includes(alertId)) return;
      await settings.update((current) => ({
        ...current,
        shownAlertIds: [...current.shownAlertIds, alertId].slice(-MAX_SHOWN_ID_COUNT),
      }));
      await notifications.setChannel({ id: topic, name: i18n.t(`alerts.topics.${topic}`) });
      await notifications.show({
        id: `alert:${alertId}`,
        channelId: topic,
        title,
        body,
        path: getAlertPath(alertId, path),
      });
    });
  }

  async function fetchAlerts(): Promise<boolean> {
    const reply = await backend.send({
      method: 'GET',
      path: '/alerts',
      replySchema: alertsReplySchema,
    });
    // A token ends with its session. The failed upload is retried until the next sign-in.
    if (reply.kind === 'unauthorized') void registration.poll();
    if (reply.kind !== 'ok' || isStopped) return false;

    const { alerts } = reply.value;
    if (!isEqual(alerts, recent.getState())) await recent.update(() => alerts);
    const { locale } = getFormats(i18n.language);
    for (const alert of [...alerts].reverse()) {
      if (!isNotificationDue(alert, settings.getState().subscribedAt[alert.topic])) continue;
      await showOnce({
        alertId: alert.id,
        topic: alert.topic,
        title: pickText(alert.title, locale),
        body: pickText(alert.body, locale),
        path: alert.path,
      });
    }
    return true;
  }

  function start(): void {
    stopWatching.forEach((stop) => stop());
    const hasTopic = Object.values(settings.getState().subscribedAt).some(Boolean);
    stopWatching = hasTopic ? [registration.watch(), poller.watch()] : [registration.watch()];
  }

  const renewRegistration = (): void => void registration.pollAgain();
  i18n.on('languageChanged', renewRegistration);
  const removeAlertListener = push.addAlertListener((message) => {
    // The alert still reaches the hub if its notification fails.
    showOnce(message).catch(() => undefined);
    void poller.pollAgain();
  });

  return {
    recent,
    poller,
    start,
    async setSubscribed(topic, isSubscribed) {
      const serverTime = toInstant(ports.clock.now() + records.getCheckpoint().clockOffsetMs);
      await settings.update((current) => ({
        ...current,
        subscribedAt: { ...current.subscribedAt, [topic]: isSubscribed ? serverTime : undefined },
      }));
      start();
      renewRegistration();
    },
    stop() {
      isStopped = true;
      poller.stop();
      registration.stop();
      removeAlertListener();
      i18n.off('languageChanged', renewRegistration);
    },
  };
}
