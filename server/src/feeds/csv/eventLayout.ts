import { z } from 'zod';

import { bilingualSchema } from '@/core/contract/bilingual';
import type { InfoItemOf } from '@/core/contract/info';
import { DAY_MS, formatIsoDate, toMillis, type Instant } from '@/core/time';

import { addOneDay, getEndOfDate, getStartOfDate } from '../parsing/dates';
import { createNumberCell, dateCell, periodEndCell, periodStartCell } from './cells';
import { commonColumns, defineLayout } from './layout';

const MAX_DAY_COUNT = 366;

/** One timed occurrence, or an untimed one for each day of an all-day or longer event. */
function listOccurrences(
  startAt: Instant,
  endAt: Instant | undefined,
): InfoItemOf<'event'>['occurrences'] {
  const date = formatIsoDate(startAt);
  const hasTime = startAt !== getStartOfDate(date);
  const durationMs = toMillis(endAt ?? startAt) - toMillis(startAt);
  if (hasTime && durationMs < DAY_MS) return [{ date, startAt, endAt: endAt ?? null }];

  const firstDayMs = toMillis(getStartOfDate(date));
  const dayCount = Math.ceil((toMillis(endAt ?? getEndOfDate(date)) - firstDayMs) / DAY_MS);
  return Array.from({ length: dayCount }, (_, dayIndex) => ({
    date: formatIsoDate(firstDayMs + dayIndex * DAY_MS),
    startAt: null,
    endAt: null,
  }));
}

export const eventLayout = defineLayout(
  commonColumns.omit({ validFrom: true, validTo: true }).extend({
    date: dateCell.optional(),
    startAt: periodStartCell.optional(),
    endAt: periodEndCell.optional(),
    venue: bilingualSchema.optional(),
    venueSeats: createNumberCell({ decimalPlaces: 0, max: 200_000 })
      .pipe(z.int().positive())
      .optional(),
  }),
  (row, context) => {
    const startAt = row.startAt ?? (row.date && getStartOfDate(row.date));
    if (!startAt) {
      context.addIssue('expected a "start" or a "date"');
      return z.NEVER;
    }
    const endsAfterMidnight =
      row.endAt && row.endAt < startAt && formatIsoDate(row.endAt) === formatIsoDate(startAt);
    const endAt = row.endAt && endsAfterMidnight ? addOneDay(row.endAt) : row.endAt;
    if (endAt && toMillis(endAt) - toMillis(startAt) > MAX_DAY_COUNT * DAY_MS) {
      context.addIssue(`the event lasts more than ${MAX_DAY_COUNT} days`);
      return z.NEVER;
    }
    const occurrences = listOccurrences(startAt, endAt);
    return { ...row, kind: 'event', validFrom: startAt, validTo: endAt, occurrences };
  },
);
