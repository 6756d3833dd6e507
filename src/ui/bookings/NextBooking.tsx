import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findNextBooking } from '@/core/bookings/schedule';
import { formatRoute, joinParts } from '@/core/bookings/text';
import { DAY_MS, toMillis } from '@/core/time';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { Inline } from '@/ui/components/Inline';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, usePalette } from '@/ui/theme';

import { BookedFlightLine } from './flight/BookedFlightLine';
import { useBookingText } from './useBookingText';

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
  // Home stays open for hours, so it polls arrivals only for a pickup within a day.
  const isFlightNear = Boolean(booking.flightNo) && toMillis(booking.pickupAt) < now + DAY_MS;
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
      {isFlightNear && <BookedFlightLine booking={booking} />}
    </Card>
  );
}

/** On Home above the keypad: one line, `TAP_SIZE` high. */
export function NextBookingStrip(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { formatDayAndTime } = useBookingText(now);
  const booking = useRecords((state) => findNextBooking(state.bookings, now));
  return (
    <Tappable
      testID="next-booking"
      style={[styles.strip, { backgroundColor: usePalette().card }]}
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
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, gap: 0 },
  card: { paddingHorizontal: gap.lg, paddingVertical: gap.md, gap: gap.xs },
  strip: { flex: 1, borderRadius: corner.card, paddingHorizontal: gap.md },
});
