import { useTranslation } from 'react-i18next';

import type { Booking } from '@/core/contract/booking';
import {
  DAY_MS,
  formatClockTime,
  formatIsoDate,
  MINUTE_MS,
  toMillis,
  type Instant,
} from '@/core/time';
import { useFormats } from '@/hooks/useFormats';
import { findDayName } from '@/i18n/dayNames';

interface BookingText {
  /** `Today`, `Tomorrow` or `Sat 9 Jan`, and with the year if that is not this one. */
  formatShortDay(at: Instant): string;
  /** As `formatShortDay`, but `Today` and `Tomorrow` are followed by their date. */
  formatFullDay(at: Instant): string;
  /** `23:40` today, and `Tomorrow 06:30` otherwise. */
  formatDayAndTime(at: Instant): string;
  /** `in 40 min`, `10 min ago` or `in 3 days`. */
  formatRelativeTime(at: Instant): string;
  formatReminder(booking: Booking): string;
}

export function useBookingText(now: number): BookingText {
  const { t } = useTranslation();
  const { formatDay, formatDate, formatDuration } = useFormats();
  const today = formatIsoDate(now);

  const formatCalendarDay = (at: Instant): string =>
    formatIsoDate(at).slice(0, 4) === today.slice(0, 4) ? formatDay(at) : formatDate(at);
  const formatShortDay = (at: Instant): string => findDayName(t, at, now) ?? formatCalendarDay(at);

  return {
    formatShortDay,
    formatFullDay(at) {
      const [name, day] = [findDayName(t, at, now), formatCalendarDay(at)];
      return name ? t('bookings.namedDay', { name, day }) : day;
    },
    formatDayAndTime: (at) =>
      formatIsoDate(at) === today
        ? formatClockTime(at)
        : `${formatShortDay(at)} ${formatClockTime(at)}`,
    formatRelativeTime(at) {
      const offsetMs = Math.ceil((toMillis(at) - now) / MINUTE_MS) * MINUTE_MS;
      if (offsetMs === 0) return t('bookings.timeNow');
      const distanceMs = Math.abs(offsetMs);
      const duration =
        distanceMs < 2 * DAY_MS
          ? formatDuration(distanceMs)
          : t('bookings.dayCount', { count: Math.round(distanceMs / DAY_MS) });
      return t(offsetMs > 0 ? 'bookings.timeAhead' : 'bookings.timeAgo', { duration });
    },
    formatReminder: ({ reminderMin }) =>
      reminderMin === 0
        ? t('bookings.remindsOnTime')
        : t('bookings.remindsBefore', { minutes: reminderMin }),
  };
}
