import type { Shift } from '../contract/shift';
import { getPeriod, splitPeriod, type Period, type PeriodUnit } from '../periods';
import { isLongerThanDay } from '../shifts/shiftTimes';
import { selectShiftsInPeriod, sumShifts, type ShiftTotals } from '../shifts/totals';
import { formatIsoDate, HOUR_MS, toInstant, toMillis, type Instant } from '../time';

export const OVERVIEW_UNITS = ['week', 'month', 'taxYear'] as const;
export type OverviewUnit = (typeof OVERVIEW_UNITS)[number];

/** Below this, one fare or the rent decides the hourly figure. */
const MIN_HOURLY_DURATION_MS = 2 * HOUR_MS;

const SUBPERIOD_UNITS: Record<PeriodUnit, PeriodUnit> = {
  day: 'day',
  week: 'day',
  month: 'week',
  taxYear: 'month',
};

export interface PeriodSummary {
  period: Period;
  shifts: Shift[];
  totals: ShiftTotals;
}

export interface Overview extends PeriodSummary {
  /** The days of a week, the weeks of a month or the months of a tax year, earliest first. */
  subperiods: PeriodSummary[];
  isInProgress: boolean;
  /**
   * The period before, or null if it has no shifts. While this period is in progress, it covers
   * only the same elapsed time, so that half a week is not compared with a whole one.
   */
  previousTotals: ShiftTotals | null;
}

/** In whole dollars, or null when the time worked is too short to give a meaningful rate. */
export function getHourlyNetHkd({ netHkd, durationMs }: ShiftTotals): number | null {
  return durationMs < MIN_HOURLY_DURATION_MS ? null : Math.round((netHkd * HOUR_MS) / durationMs);
}

/** A time on the driver's current working day, which for a night shift lasts past midnight. */
export function getWorkingDayTime(openShift: Shift | null, now: number): number {
  return openShift && !isLongerThanDay(openShift, now) ? toMillis(openShift.startAt) : now;
}

function summarisePeriod(shifts: readonly Shift[], period: Period, now: number): PeriodSummary {
  const selected = selectShiftsInPeriod(shifts, period);
  return { period, shifts: selected, totals: sumShifts(selected, now) };
}

function clampPeriod(period: Period, bounds: Period): Period {
  return {
    unit: period.unit,
    startAt: period.startAt < bounds.startAt ? bounds.startAt : period.startAt,
    endAt: period.endAt > bounds.endAt ? bounds.endAt : period.endAt,
  };
}

function truncateShift(shift: Shift, cutoffAt: Instant): Shift {
  if (shift.endAt !== null && shift.endAt <= cutoffAt) return shift;
  return {
    ...shift,
    endAt: cutoffAt,
    incomeLines: shift.incomeLines.filter((line) => line.at <= cutoffAt),
    expenseLines: shift.expenseLines.filter((line) => line.at <= cutoffAt),
  };
}

function selectComparableShifts(shifts: readonly Shift[], period: Period, now: number): Shift[] {
  const previous = getPeriod(period.unit, period.startAt, -1);
  const previousShifts = selectShiftsInPeriod(shifts, previous);
  if (toMillis(period.endAt) <= now) return previousShifts;

  const cutoffAt = toInstant(toMillis(previous.startAt) + now - toMillis(period.startAt));
  return previousShifts
    .filter((shift) => shift.startAt < cutoffAt)
    .map((shift) => truncateShift(shift, cutoffAt));
}

export function buildOverview(shifts: readonly Shift[], period: Period, now: number): Overview {
  const summary = summarisePeriod(shifts, period, now);
  const comparableShifts = selectComparableShifts(shifts, period, now);
  return {
    ...summary,
    subperiods: splitPeriod(period, SUBPERIOD_UNITS[period.unit]).map((subperiod) =>
      summarisePeriod(summary.shifts, clampPeriod(subperiod, period), now),
    ),
    isInProgress: now < toMillis(period.endAt),
    previousTotals: comparableShifts.length > 0 ? sumShifts(comparableShifts, now) : null,
  };
}

/** The shifts that started on one Hong Kong date. */
export type DayShifts = [Shift, ...Shift[]];

/** Keeps the order of `shifts`, between days and within a day. */
export function groupShiftsByDay(shifts: readonly Shift[]): DayShifts[] {
  const days = new Map<string, DayShifts>();
  for (const shift of shifts) {
    const isoDate = formatIsoDate(shift.startAt);
    const day = days.get(isoDate);
    if (day) day.push(shift);
    else days.set(isoDate, [shift]);
  }
  return [...days.values()];
}
