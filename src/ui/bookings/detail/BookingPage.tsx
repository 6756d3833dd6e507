import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasArrivingFlight } from '@/core/bookings/flight';
import { getBookingStatus } from '@/core/bookings/schedule';
import type { Booking } from '@/core/contract/booking';
import { useNow } from '@/hooks/useNow';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { Page } from '@/ui/components/Page';
import { Typography } from '@/ui/components/Typography';

import { ClashNotice } from '../ClashNotice';
import { BookedFlightCard } from '../flight/BookedFlightCard';
import { PickupMoveOffer } from '../flight/PickupMoveOffer';
import { ReminderNotice } from '../ReminderNotice';
import { BookingMenu } from './BookingMenu';
import { MainAction } from './MainAction';
import { PassengerCard } from './PassengerCard';
import { TripCard } from './TripCard';

export function BookingPage({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isUpcoming = getBookingStatus(booking, now) === 'upcoming';
  const followsFlight = isUpcoming && hasArrivingFlight(booking);
  return (
    <Page
      title={t('bookings.title')}
      headerAction={
        <ActionButton
          variant="pill"
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => router.navigate(`/booking/${booking.id}/edit`)}
        />
      }
      footer={<MainAction booking={booking} now={now} />}
    >
      {followsFlight && <PickupMoveOffer booking={booking} />}
      <TripCard booking={booking} now={now} />
      <PassengerCard booking={booking} />
      {followsFlight && <BookedFlightCard booking={booking} />}
      {isUpcoming && (
        <>
          <ClashNotice booking={booking} now={now} />
          <ReminderNotice />
        </>
      )}
      {booking.note ? (
        <Card>
          <Typography color="quiet">{t('bookingForm.fields.note')}</Typography>
          <Typography selectable>{booking.note}</Typography>
        </Card>
      ) : null}
      <BookingMenu booking={booking} now={now} />
    </Page>
  );
}
