import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatRoute } from '@/core/bookings/text';
import type { Booking } from '@/core/contract/booking';
import { formatClockTime } from '@/core/time';
import { joinParts } from '@/i18n/joinParts';
import { Card } from '@/ui/components/Card';
import { Inline } from '@/ui/components/Inline';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

import { StatusLabel } from '../StatusLabel';
import { useBookingText } from '../useBookingText';

export function PastBookingRow({ booking, now }: { booking: Booking; now: number }): ReactElement {
  const { formatShortDay } = useBookingText(now);
  const { id, pickupAt, passengerName } = booking;
  return (
    <Tappable testID="past-booking" onPress={() => router.navigate(`/booking/${id}`)}>
      <Card style={styles.card}>
        <Typography color="quiet" numberOfLines={2}>
          {joinParts([`${formatShortDay(pickupAt)} ${formatClockTime(pickupAt)}`, passengerName])}
        </Typography>
        <Inline spread wrap>
          <Typography variant="caption" color="quiet" numberOfLines={2}>
            {formatRoute(booking)}
          </Typography>
          <StatusLabel booking={booking} now={now} />
        </Inline>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: gap.md, gap: 0 } });
