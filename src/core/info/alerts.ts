import type { Alert } from '../contract/alerts';
import type { Instant } from '../time';

/** The route of the alert's list, which names the item that raised it. */
export function getAlertPath({ path, itemId }: Alert): string {
  return itemId === null ? path : `${path}?item=${encodeURIComponent(itemId)}`;
}

/** Whether the app notifies of a fetched alert itself. `subscribedAt` is absent for a topic that is off. */
export function isNotificationDue(alert: Alert, subscribedAt: Instant | undefined): boolean {
  return !alert.isPushed && subscribedAt !== undefined && alert.createdAt >= subscribedAt;
}
