import type { Alert } from '../contract/alerts';
import type { Instant } from '../time';

/** The route of an alert's list, with the parameter that makes the list lead with that alert. */
export function getAlertPath(alertId: string, path: string): string {
  return `${path.split('?')[0]}?alert=${alertId}`;
}

/** Whether the app notifies of a fetched alert itself. `subscribedAt` is absent for a topic that is off. */
export function isNotificationDue(alert: Alert, subscribedAt: Instant | undefined): boolean {
  return !alert.isPushed && subscribedAt !== undefined && alert.createdAt >= subscribedAt;
}
