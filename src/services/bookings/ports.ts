import type { Notifications } from '../notifications/ports';

export interface BookingPorts {
  notifications: Notifications;
}
