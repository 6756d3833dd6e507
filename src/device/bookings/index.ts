import type { BookingPorts } from '@/services/bookings/ports';

export function createBookingPorts(): BookingPorts {
  return {};
}
