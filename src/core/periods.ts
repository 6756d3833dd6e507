import type { Dayjs } from 'dayjs';

import { fromWallClock, getWeekdayIndex, toWallClock, type Instant, type Time } from './time';

export type PeriodUnit = 'day' | 'week' | 'month' | 'taxYear';

/** A span of Hong Kong's calendar, from `startAt` up to but excluding `endAt`. */
export interface Period {
  unit: PeriodUnit;
  startAt: Instant;
  endAt: Instant;
}

const MONTHS_BEFORE_APRIL = 3;

function findPeriodStart(unit: PeriodUnit, time: Time): Dayjs {
  const wallClock = toWallClock(time);
  switch (unit) {
    case 'week':
      return wallClock.startOf('day').subtract(getWeekdayIndex(time), 'day');
    case 'taxYear':
      return wallClock
        .subtract(MONTHS_BEFORE_APRIL, 'month')
        .startOf('year')
        .add(MONTHS_BEFORE_APRIL, 'month');
    default:
      return wallClock.startOf(unit);
  }
}

/** The period that contains `time`, or the one `offset` periods later. */
export function getPeriod(unit: PeriodUnit, time: Time, offset = 0): Period {
  const step = unit === 'taxYear' ? 'year' : unit;
  const start = findPeriodStart(unit, time).add(offset, step);
  return { unit, startAt: fromWallClock(start), endAt: fromWallClock(start.add(1, step)) };
}

export function splitPeriod(period: Period, unit: PeriodUnit): Period[] {
  const parts: Period[] = [];
  let part = getPeriod(unit, period.startAt);
  while (part.startAt < period.endAt) {
    parts.push(part);
    part = getPeriod(unit, part.endAt);
  }
  return parts;
}

export function isInPeriod(instant: Instant, period: Pick<Period, 'startAt' | 'endAt'>): boolean {
  return instant >= period.startAt && instant < period.endAt;
}
