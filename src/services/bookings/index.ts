import type { DriverContext } from '../context';
import { createNotificationAccess, type NotificationAccess } from '../notifications/access';

export interface BookingServices {
  notificationAccess: NotificationAccess;
  close(): Promise<void>;
}

export async function openBookingServices({ ports }: DriverContext): Promise<BookingServices> {
  const notificationAccess = createNotificationAccess(ports.notifications);
  const refreshAccess = (): void => void notificationAccess.refresh().catch(() => undefined);
  const unsubscribe = ports.lifecycle.subscribe(refreshAccess);
  refreshAccess();
  return { notificationAccess, close: async () => unsubscribe() };
}
