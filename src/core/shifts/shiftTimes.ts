import type { Shift } from '../contract/shift';
import {
  combineDateAndTime,
  DAY_MS,
  ensureAfter,
  formatClockTime,
  formatIsoDate,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  toMillis,
  type Instant,
} from '../time';
import { getShiftDurationMs } from './totals';

const USUAL_SHIFT_MS = 12 * HOUR_MS;

export type ShiftTimes = Pick<Shift, 'startAt' | 'endAt'>;

export interface ShiftTimeProblems {
  startAt?: 'startInFuture';
  endAt?: 'endBeforeStart';
}

export function findTimeProblems({ startAt, endAt }: ShiftTimes, now: number): ShiftTimeProblems {
  if (toMillis(startAt) > now + MINUTE_MS) return { startAt: 'startInFuture' };
  if (endAt !== null && endAt <= startAt) return { endAt: 'endBeforeStart' };
  return {};
}

export function isLongerThanDay(times: ShiftTimes, now: number): boolean {
  return getShiftDurationMs(times, now) > DAY_MS;
}

/**
 * The end after the driver changes only its clock time. For a shift of up to a day, that is the
 * first such time after the start, on whichever side of midnight it falls.
 */
export function moveEndClockTime(startAt: Instant, endAt: Instant, clockTime: string): Instant {
  if (toMillis(endAt) - toMillis(startAt) > DAY_MS) {
    return combineDateAndTime(formatIsoDate(endAt), clockTime);
  }
  const onStartDate = combineDateAndTime(formatIsoDate(startAt), clockTime);
  return onStartDate > startAt ? onStartDate : toInstant(toMillis(onStartDate) + DAY_MS);
}

/** The times after the driver changes the start. A new date moves the end by as many days. */
export function moveStart(times: ShiftTimes, startAt: Instant): ShiftTimes {
  const dateShiftMs = toMillis(formatIsoDate(startAt)) - toMillis(formatIsoDate(times.startAt));
  return { startAt, endAt: times.endAt && toInstant(toMillis(times.endAt) + dateShiftMs) };
}

/** The latest finished twelve hours that began at the usual starting time. */
export function suggestPastShiftTimes(lastShift: ShiftTimes | undefined, now: number): ShiftTimes {
  const clockTime = lastShift ? formatClockTime(lastShift.startAt) : '17:00';
  let startMs = toMillis(combineDateAndTime(formatIsoDate(now), clockTime));
  while (startMs + USUAL_SHIFT_MS > now) startMs -= DAY_MS;
  return { startAt: toInstant(startMs), endAt: toInstant(startMs + USUAL_SHIFT_MS) };
}

/** Now, or the usual length after the start for a shift that was left open for over a day. */
export function suggestEnd(startAt: Instant, now: number): Instant {
  const wasLeftOpen = isLongerThanDay({ startAt, endAt: null }, now);
  return ensureAfter(wasLeftOpen ? toMillis(startAt) + USUAL_SHIFT_MS : now, startAt);
}
