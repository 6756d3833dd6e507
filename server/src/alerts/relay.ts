import { PUSH_PLATFORMS, type PushData, type PushPlatform } from '@/core/contract/alerts';
import { pickText } from '@/core/contract/bilingual';
import { LOCALES, type Locale } from '@/core/contract/profile';
import { getAlertPath } from '@/core/info/alerts';
import { SECOND_MS, toMillis } from '@/core/time';

import { truncateText } from '../feeds/parsing/text';
import type { StoredAlert } from './alerts';

/** These keep a payload in Chinese under the 4 KB that Apple and Google accept. */
export const MAX_PUSH_TITLE_LENGTH = 120;
export const MAX_PUSH_BODY_LENGTH = 500;

const RELAY_TIMEOUT_MS = 30 * SECOND_MS;
const GORUSH_PLATFORMS: Record<PushPlatform, number> = { ios: 1, android: 2 };

interface Recipient {
  token: string;
  platform: PushPlatform;
  locale: Locale;
}

export interface PushRelay {
  /** Resolves once the relay has accepted the alert for every recipient. */
  sendAlert(alert: StoredAlert, recipients: Recipient[], now: number): Promise<void>;
}

class RelayError extends Error {
  constructor(readonly code: number) {
    super(`The push relay answered HTTP ${code}`);
  }
}

/** `relayUrl` is Gorush's push endpoint. Credentials in it are sent as HTTP basic authentication. */
export function createGorushRelay(relayUrl: string, iosBundleId: string): PushRelay {
  const { origin, pathname, search, username, password } = new URL(relayUrl);
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const headers = {
    'Content-Type': 'application/json',
    ...(username && { Authorization: `Basic ${credentials}` }),
  };

  /** The collapse id and the tag make a phone replace a repeated push instead of adding one. */
  function buildPlatformFields(alert: StoredAlert, platform: PushPlatform, now: number): object {
    const data: PushData = {
      alertId: alert.id,
      topic: alert.topic,
      path: getAlertPath(alert.id, alert.path),
    };
    const expiresAtMs = toMillis(alert.expiresAt);
    if (platform === 'android') {
      const ttl = `${Math.ceil((expiresAtMs - now) / SECOND_MS)}s`;
      return {
        data,
        android: {
          priority: 'high',
          ttl,
          notification: { channel_id: alert.topic, tag: alert.id },
        },
      };
    }
    return {
      // On iOS, expo-notifications reads a remote notification's data from the key `body`.
      data: { body: data },
      topic: iosBundleId,
      push_type: 'alert',
      sound: 'default',
      collapse_id: alert.id,
      expiration: Math.ceil(expiresAtMs / SECOND_MS),
    };
  }

  return {
    async sendAlert(alert, recipients, now) {
      const notifications = PUSH_PLATFORMS.flatMap((platform) =>
        LOCALES.map((locale) => ({
          tokens: recipients
            .filter((recipient) => recipient.platform === platform && recipient.locale === locale)
            .map((recipient) => recipient.token),
          platform: GORUSH_PLATFORMS[platform],
          title: truncateText(pickText(alert.title, locale), MAX_PUSH_TITLE_LENGTH),
          message: truncateText(pickText(alert.body, locale), MAX_PUSH_BODY_LENGTH),
          priority: 'high',
          ...buildPlatformFields(alert, platform, now),
        })),
      ).filter((notification) => notification.tokens.length > 0);

      const response = await fetch(origin + pathname + search, {
        method: 'POST',
        headers,
        body: JSON.stringify({ notifications }),
        redirect: 'manual',
        signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new RelayError(response.status);
    },
  };
}
