import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasArrivingFlight } from '@/core/bookings/flight';
import { getBookingStatus, getReminderTime } from '@/core/bookings/schedule';
import type { Booking } from '@/core/contract/booking';
import { formatHkd } from '@/core/money';
import { formatClockTime, toMillis } from '@/core/time';
import { Card, Divider } from '@/ui/components/Card';
import { FigureLine } from '@/ui/components/FigureLine';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Typography } from '@/ui/components/Typography';

import { IconCaption } from '../IconCaption';
import { StatusLabel } from '../StatusLabel';
import { useBookingText } from '../useBookingText';

const STOPS = [
  { field: 'pickupAddress', icon: MapPin, variant: 'heading' },
  { field: 'dropoffAddress', icon: Flag, variant: 'body' },
] as const;

export function TripCard({ booking, now }: { booking: Booking; now: number }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDay, formatRelativeTime, formatReminder } = useBookingText(now);
  const isUpcoming = getBookingStatus(booking, now) === 'upcoming';
  return (
    <Card testID="booking-trip">
      <Inline spread wrap>
        <Typography color="quiet">{formatFullDay(booking.pickupAt)}</Typography>
        <StatusLabel booking={booking} now={now} />
      </Inline>
      <Inline spread wrap>
        <Typography variant="figureLarge" color={isUpcoming ? 'ink' : 'quiet'}>
          {formatClockTime(booking.pickupAt)}
        </Typography>
        {isUpcoming && (
          <Typography variant="strong">{formatRelativeTime(booking.pickupAt)}</Typography>
        )}
      </Inline>
      {STOPS.filter(({ field }) => booking[field]).map(({ field, icon, variant }) => (
        <Inline key={field}>
          <Glyph icon={icon} color="quiet" />
          <Typography selectable variant={variant}>
            {booking[field]}
          </Typography>
        </Inline>
      ))}
      {booking.flightNo && !hasArrivingFlight(booking) ? (
        <IconCaption
          icon={PlaneTakeoff}
          text={t('bookingFlight.departure', { flightNo: booking.flightNo })}
        />
      ) : null}
      {isUpcoming && toMillis(getReminderTime(booking)) > now && (
        <IconCaption icon={Bell} text={formatReminder(booking)} />
      )}
      {booking.priceHkd !== null && (
        <>
          <Divider />
          <FigureLine
            label={t(`bookings.priceModes.${booking.priceMode}`)}
            figure={formatHkd(booking.priceHkd)}
          />
        </>
      )}
    </Card>
  );
}
