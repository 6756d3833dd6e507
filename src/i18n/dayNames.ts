import type { TFunction } from 'i18next';

import { DAY_MS, formatIsoDate, type Time } from '@/core/time';

const NAMED_DAYS = [
  { name: 'yesterday', offsetMs: -DAY_MS },
  { name: 'today', offsetMs: 0 },
  { name: 'tomorrow', offsetMs: DAY_MS },
] as const;

/** `Yesterday`, `Today` or `Tomorrow` in Hong Kong, and undefined for any other day. */
export function findDayName(t: TFunction, time: Time, now: number): string | undefined {
  const date = formatIsoDate(time);
  const day = NAMED_DAYS.find(({ offsetMs }) => formatIsoDate(now + offsetMs) === date);
  return day && t(`bookings.${day.name}`);
}
