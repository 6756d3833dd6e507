import type { BookingPorts } from '@/services/bookings/ports';

export function createBrowserBookingPorts(): BookingPorts {
  return {};
}
