import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/core/contract/booking';
import { useRecords } from '@/hooks/useServices';
import { BlankSlate } from '@/ui/components/BlankSlate';
import { Page } from '@/ui/components/Page';
import { HistoryGate } from '@/ui/sync/HistoryGate';

/** Draws the booking that the route's `id` names, or says that it is missing. */
export function BookingGate({
  children: renderBooking,
}: {
  children(booking: Booking): ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const booking = useRecords((state) => state.bookings.find((candidate) => candidate.id === id));
  if (booking) return renderBooking(booking);
  return (
    <Page title={t('bookings.title')}>
      <HistoryGate>
        <BlankSlate icon={CalendarX} message={t('bookings.missing')} />
      </HistoryGate>
    </Page>
  );
}
