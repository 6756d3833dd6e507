import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasArrivingFlight } from '@/core/bookings/flight';
import { findClash, getReminderTime } from '@/core/bookings/schedule';
import { formatRoute } from '@/core/bookings/text';
import type { Booking } from '@/core/contract/booking';
import { formatAmount } from '@/core/money';
import { formatClockTime, toMillis } from '@/core/time';
import { useRecords } from '@/hooks/useServices';
import { Card } from '@/ui/components/Card';
import { Inline } from '@/ui/components/Inline';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { gap, useIsLargeText } from '@/ui/theme';

import { BookedFlightLine } from '../flight/BookedFlightLine';
import { IconCaption } from '../IconCaption';
import { StatusLabel } from '../StatusLabel';
import { useBookingText } from '../useBookingText';

export function UpcomingBookingCard({
  booking,
  now,
}: {
  booking: Booking;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatReminder, formatRelativeTime } = useBookingText(now);
  const isLargeText = useIsLargeText();
  const clash = useRecords((state) => findClash(state.bookings, booking, now));
  const name = booking.passengerName !== '' && (
    <Typography variant="strong" numberOfLines={isLargeText ? 2 : 1}>
      {booking.passengerName}
    </Typography>
  );

  return (
    <Card style={styles.card}>
      <Tappable
        testID="upcoming-booking"
        style={styles.summary}
        onPress={() => router.navigate(`/booking/${booking.id}`)}
      >
        <Inline>
          <Typography variant="figure" style={styles.time}>
            {formatClockTime(booking.pickupAt)}
          </Typography>
          {!isLargeText && name}
          {booking.priceHkd !== null && (
            <Typography variant="figureSmall" align="right" style={styles.price}>
              {`$${formatAmount(booking.priceHkd)}`}
            </Typography>
          )}
        </Inline>
        {isLargeText && name}
        <Typography numberOfLines={isLargeText ? 6 : 3}>{formatRoute(booking)}</Typography>
        <Inline spread wrap>
          {toMillis(getReminderTime(booking)) > now ? (
            <IconCaption icon={Bell} text={formatReminder(booking)} />
          ) : (
            <IconCaption icon={Clock} color="link" text={formatRelativeTime(booking.pickupAt)} />
          )}
          {booking.priceMode === 'hourly' && <IconCaption text={t('bookings.priceModes.hourly')} />}
          <StatusLabel booking={booking} now={now} />
        </Inline>
        {clash && (
          <IconCaption
            icon={TriangleAlert}
            color="caution"
            text={t('bookings.clashShort', { time: formatClockTime(clash.pickupAt) })}
          />
        )}
      </Tappable>
      {hasArrivingFlight(booking) && <BookedFlightLine booking={booking} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { paddingHorizontal: gap.lg, paddingVertical: gap.md, gap: gap.xs },
  time: { flexShrink: 0 },
  price: { flexGrow: 1, flexShrink: 0 },
});
