import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasArrivingFlight } from '@/core/bookings/flight';
import { findNextBooking } from '@/core/bookings/schedule';
import { formatRoute } from '@/core/bookings/text';
import type { Booking } from '@/core/contract/booking';
import { hasArrivalTime } from '@/core/info/flights';
import { DAY_MS, toMillis } from '@/core/time';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useServices';
import { joinParts } from '@/i18n/joinParts';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { Inline } from '@/ui/components/Inline';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { useFlightStatusLabel } from '@/ui/info/flights/useFlightStatusLabel';
import { corner, gap, usePalette } from '@/ui/theme';

import { BookedFlightLine } from './flight/BookedFlightLine';
import { useBookedFlight } from './flight/useBookedFlight';
import { useBookingText } from './useBookingText';

/** Home stays open for hours, so it polls arrivals only for a pickup within a day. */
function isFlightNear(booking: Booking, now: number): boolean {
  return hasArrivingFlight(booking) && toMillis(booking.pickupAt) < now + DAY_MS;
}

/** On Home with no shift open. */
export function NextBookingCard(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { formatDayAndTime, formatRelativeTime } = useBookingText(now);
  const booking = useRecords((state) => findNextBooking(state.bookings, now));

  if (!booking) {
    return (
      <Card style={styles.card}>
        <Typography color="quiet">{t('bookings.next')}</Typography>
        <Inline spread wrap>
          <Typography variant="strong">{t('bookings.noneUpcoming')}</Typography>
          <ActionButton
            variant="pill"
            icon={Plus}
            label={t('common.add')}
            aria-label={t('bookings.add')}
            onPress={() => router.navigate('/booking/new')}
          />
        </Inline>
      </Card>
    );
  }
  return (
    <Card style={styles.frame}>
      <Tappable
        testID="next-booking"
        style={styles.card}
        onPress={() => router.navigate(`/booking/${booking.id}`)}
      >
        <Inline spread wrap>
          <Typography color="quiet">{t('bookings.next')}</Typography>
          <Typography variant="strong" color="link">
            {`${formatRelativeTime(booking.pickupAt)} ›`}
          </Typography>
        </Inline>
        <Typography variant="figure">{formatDayAndTime(booking.pickupAt)}</Typography>
        <Typography numberOfLines={2}>
          {joinParts([formatRoute(booking), booking.passengerName])}
        </Typography>
      </Tappable>
      {isFlightNear(booking, now) && <BookedFlightLine booking={booking} />}
    </Card>
  );
}

interface StripProps {
  booking: Booking | undefined;
  now: number;
  /** A second line, on a caution ground. */
  caution?: string;
}

function Strip({ booking, now, caution }: StripProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useBookingText(now);
  const palette = usePalette();
  return (
    <Tappable
      testID="next-booking"
      style={[styles.strip, { backgroundColor: caution ? palette.cautionGround : palette.card }]}
      onPress={() => router.navigate(booking ? `/booking/${booking.id}` : '/bookings')}
    >
      <Typography numberOfLines={1} color={booking ? 'ink' : 'quiet'} maxScale={1.3}>
        {booking && (
          <Typography variant="figureSmall" maxScale={1.3}>
            {`${formatDayAndTime(booking.pickupAt)} `}
          </Typography>
        )}
        {booking ? formatRoute(booking) : t('bookings.noneUpcoming')}
      </Typography>
      {caution !== undefined && (
        <Typography variant="captionStrong" color="caution" numberOfLines={1} maxScale={1.3}>
          {caution}
        </Typography>
      )}
    </Tappable>
  );
}

function FlightStrip({ booking, now }: { booking: Booking; now: number }): ReactElement {
  const getStatusLabel = useFlightStatusLabel();
  const { flight, move } = useBookedFlight(booking);
  const needsAttention = flight && (move !== null || !hasArrivalTime(flight));
  const caution = needsAttention
    ? joinParts([getStatusLabel(flight), booking.flightNo])
    : undefined;
  return <Strip booking={booking} now={now} caution={caution} />;
}

/** On Home above the keypad, `TAP_SIZE` high at the ordinary text size. */
export function NextBookingStrip(): ReactElement {
  const now = useNow();
  const booking = useRecords((state) => findNextBooking(state.bookings, now));
  if (booking && isFlightNear(booking, now)) return <FlightStrip booking={booking} now={now} />;
  return <Strip booking={booking} now={now} />;
}

const styles = StyleSheet.create({
  frame: { padding: 0, gap: 0 },
  card: { paddingHorizontal: gap.lg, paddingVertical: gap.md, gap: gap.xs },
  strip: { flex: 1, borderRadius: corner.card, paddingHorizontal: gap.md },
});
