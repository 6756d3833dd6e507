import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBookingStatus } from '@/core/bookings/schedule';
import type { Booking } from '@/core/contract/booking';
import { toMillis } from '@/core/time';

import { IconCaption } from './IconCaption';

const CAPTION_PROPS = {
  upcoming: { color: 'quiet' },
  started: { color: 'link' },
  done: { color: 'gain', icon: Check },
  cancelled: { color: 'loss', icon: X },
} as const;

export function StatusLabel({ booking, now }: { booking: Booking; now: number }): ReactElement {
  const { t } = useTranslation();
  const status = getBookingStatus(booking, now);
  const phase = status === 'upcoming' && toMillis(booking.pickupAt) < now ? 'started' : status;
  return <IconCaption text={t(`bookings.statuses.${phase}`)} {...CAPTION_PROPS[phase]} />;
}
