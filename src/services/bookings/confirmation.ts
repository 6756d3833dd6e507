import type { i18n as I18n } from 'i18next';

import type { Booking } from '@/core/contract/booking';
import { LOCALES } from '@/core/contract/profile';
import { formatHkd } from '@/core/money';
import { formatClockTime } from '@/core/time';
import { findDefaultVehicle } from '@/core/vehicles';
import type { RecordState } from '@/db/recordState';
import { getFormats } from '@/i18n/formats';
import { joinParts } from '@/i18n/joinParts';

/** The message for the passenger, in both languages. The driver's note is private and left out. */
export function buildConfirmation(
  i18n: I18n,
  booking: Booking,
  { profile, vehicles }: Pick<RecordState, 'profile' | 'vehicles'>,
): string {
  const rows = [
    ['date', LOCALES.map((locale) => getFormats(locale).formatDay(booking.pickupAt)).join(' ')],
    ['time', formatClockTime(booking.pickupAt)],
    ['passenger', booking.passengerName],
    ['pickup', booking.pickupAddress],
    ['dropoff', booking.dropoffAddress],
    ['flight', booking.flightNo],
    ['price', booking.priceHkd !== null && formatHkd(booking.priceHkd)],
    ['plate', findDefaultVehicle(vehicles)?.plate],
    ['driver', joinParts([profile?.displayName, profile?.phone])],
  ] as const;
  const getLabel = (key: 'title' | (typeof rows)[number][0]): string =>
    LOCALES.map((lng) => i18n.t(`bookingConfirmation.${key}`, { lng })).join(' ');

  const lines = rows
    .filter(([, value]) => value)
    .map(([key, value]) => `${getLabel(key)}: ${value}`);
  return [getLabel('title'), ...lines].join('\n');
}
