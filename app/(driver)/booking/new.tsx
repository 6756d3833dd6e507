import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BookingEditor } from '@/ui/bookings/form/BookingEditor';
import { usePrefill, type PrefillParams } from '@/ui/bookings/form/usePrefill';

export default function NewBookingRoute(): ReactElement {
  const prefill = usePrefill(useLocalSearchParams<PrefillParams>());
  return <BookingEditor key={prefill.message?.text} prefill={prefill} />;
}
