import type { DriverContext } from '../context';

export interface BookingServices {
  close(): Promise<void>;
}

export async function openBookingServices(context: DriverContext): Promise<BookingServices> {
  return { async close() {} };
}
