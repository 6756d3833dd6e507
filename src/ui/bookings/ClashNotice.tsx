import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findClash } from '@/core/bookings/schedule';
import { formatRoute } from '@/core/bookings/text';
import type { Booking } from '@/core/contract/booking';
import { formatClockTime } from '@/core/time';
import { useRecords } from '@/hooks/useServices';
import { joinParts } from '@/i18n/joinParts';
import { Notice } from '@/ui/components/Notice';

interface ClashNoticeProps {
  booking: Pick<Booking, 'id' | 'pickupAt'>;
  now: number;
}

export function ClashNotice({ booking, now }: ClashNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const other = useRecords((state) => findClash(state.bookings, booking, now));
  if (!other) return null;
  const summary = joinParts([
    formatClockTime(other.pickupAt),
    other.passengerName,
    formatRoute(other),
  ]);
  return <Notice message={t('bookings.clash', { booking: summary })} />;
}
