import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BookingGate } from '@/ui/bookings/BookingGate';
import { BookingEditor } from '@/ui/bookings/form/BookingEditor';
import { usePrefill, type PrefillParams } from '@/ui/bookings/form/usePrefill';

export default function EditBookingRoute(): ReactElement {
  const { priceHkd, priceMode } = useLocalSearchParams<PrefillParams>();
  const prefill = usePrefill({ priceHkd, priceMode });
  return (
    <BookingGate>{(booking) => <BookingEditor booking={booking} prefill={prefill} />}</BookingGate>
  );
}
