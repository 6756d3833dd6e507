import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatClockTime, toInstant } from '@/core/time';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useServices';
import { Card } from '@/ui/components/Card';
import { Typography } from '@/ui/components/Typography';
import { gap, TAP_SIZE } from '@/ui/theme';

function useNextBookingText(): string {
  const { t } = useTranslation();
  const now = toInstant(useNow());
  const booking = useRecords((state) =>
    state.bookings.find(({ status, pickupAt }) => status === 'upcoming' && pickupAt > now),
  );
  return booking
    ? `${formatClockTime(booking.pickupAt)} ${booking.pickupAddress}`
    : t('bookings.noneUpcoming');
}

/** On Home with no shift open. */
export function NextBookingCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Typography color="quiet">{t('bookings.next')}</Typography>
      <Typography variant="strong">{useNextBookingText()}</Typography>
    </Card>
  );
}

/** On Home above the keypad: one line, `TAP_SIZE` high. */
export function NextBookingStrip(): ReactElement {
  return (
    <Card
      style={{
        flex: 1,
        minHeight: TAP_SIZE,
        justifyContent: 'center',
        paddingVertical: 0,
        paddingHorizontal: gap.md,
      }}
    >
      <Typography color="quiet">{useNextBookingText()}</Typography>
    </Card>
  );
}
