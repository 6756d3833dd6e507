import { FLIGHT_STATUSES } from '@/core/contract/info';
import { combineDateAndTime, formatIsoDate, HOUR_MS, toMillis, type Instant } from '@/core/time';

import { addOneDay, parseClockTime } from '../parsing/dates';
import { createChoiceCell, dateCell, dateTimeCell, flightNumbersCell, timeCell } from './cells';
import { commonColumns, defineLayout, labelCell } from './layout';

const MAX_EARLY_ARRIVAL_MS = 3 * HOUR_MS;

/** Gives a time of day its date, which can be either side of midnight from `scheduledAt`. */
function resolveEstimate(estimate: string, scheduledAt: Instant): Instant {
  if (parseClockTime(estimate) === null) return estimate;
  const earliestMs = toMillis(scheduledAt) - MAX_EARLY_ARRIVAL_MS;
  const candidate = combineDateAndTime(formatIsoDate(earliestMs), estimate);
  return toMillis(candidate) < earliestMs ? addOneDay(candidate) : candidate;
}

export const flightLayout = defineLayout(
  commonColumns.extend({
    flightNos: flightNumbersCell,
    date: dateCell.optional(),
    scheduledAt: dateTimeCell,
    estimatedAt: timeCell.optional(),
    status: createChoiceCell(FLIGHT_STATUSES).optional(),
    hall: labelCell,
    belt: labelCell,
  }),
  (row) => ({
    ...row,
    kind: 'flight',
    estimatedAt: row.estimatedAt && resolveEstimate(row.estimatedAt, row.scheduledAt),
    status: row.status ?? (row.estimatedAt ? 'estimated' : 'scheduled'),
  }),
);
