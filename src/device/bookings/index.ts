import type { BookingPorts } from '@/services/bookings/ports';

import { createNotifications } from './notifications';

export function createBookingPorts(): BookingPorts {
  return { notifications: createNotifications() };
}
