import type { ReactElement } from 'react';

import { BookingGate } from '@/ui/bookings/BookingGate';
import { PickupSign } from '@/ui/bookings/PickupSign';

export default function PickupSignRoute(): ReactElement {
  return <BookingGate>{(booking) => <PickupSign name={booking.passengerName} />}</BookingGate>;
}
