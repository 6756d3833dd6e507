import type { Instant } from '@/core/time';

import type { Unsubscribe } from '../ports';

/** `undetermined` means that the system will still show its question. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** A group of notifications in Android's settings. iOS has no channels. */
interface NotificationChannel {
  id: string;
  name: string;
  isSilent?: boolean;
}

export interface LocalNotification {
  /** A notification with the same id is replaced. */
  id: string;
  channelId: string;
  title: string;
  body: string;
  /** The route that a tap opens, such as `/booking/<id>`. */
  path: string;
}

interface PendingNotification {
  id: string;
  fireAt: Instant;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** False where Android may deliver a scheduled notification up to an hour late. */
  hasExactAlarms(): Promise<boolean>;
  /** Opens Android's setting, and resolves when the driver returns from it. */
  requestExactAlarms(): Promise<void>;
  /** Creates or renames a channel. Call it before the channel's first notification. */
  setChannel(channel: NotificationChannel): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** `fireAt` must be in the future. */
  schedule(notification: LocalNotification, fireAt: Instant): Promise<void>;
  listPending(): Promise<PendingNotification[]>;
  listDeliveredIds(): Promise<string[]>;
  /** Removes the notification, whether it is pending or delivered. */
  remove(id: string): Promise<void>;
  /** Reports each tap once, including one made before the subscription, as on a cold start. */
  subscribeToTaps(listener: (path: string) => void): Unsubscribe;
}
