import type { ReactElement } from 'react';

import { BookingGate } from '@/ui/bookings/BookingGate';
import { BookingPage } from '@/ui/bookings/detail/BookingPage';

export default function BookingRoute(): ReactElement {
  return <BookingGate>{(booking) => <BookingPage booking={booking} />}</BookingGate>;
}
