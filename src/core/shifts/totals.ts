import type { Shift } from '../contract/shift';
import { subtractHkd, sumHkd } from '../money';
import { getPeriod, isInPeriod, type Period } from '../periods';
import { toMillis, type Instant } from '../time';
import { isOpenShift } from './openShifts';

export interface ShiftTotals {
  incomeHkd: number;
  expensesHkd: number;
  netHkd: number;
  fareCount: number;
  durationMs: number;
}

export function excludeDeleted<Item extends { deletedAt: Instant | null }>(
  items: readonly Item[],
): Item[] {
  return items.filter((item) => item.deletedAt === null);
}

/** A deleted shift stays visible while it has a line that the deleting phone never saw. */
export function isVisibleShift(shift: Shift): boolean {
  return (
    shift.deletedAt === null ||
    excludeDeleted([...shift.incomeLines, ...shift.expenseLines]).length > 0
  );
}

export function countStoredLines(shift: Shift): number {
  return shift.incomeLines.length + shift.expenseLines.length;
}

export function getShiftDurationMs(shift: Pick<Shift, 'startAt' | 'endAt'>, now: number): number {
  return Math.max(0, toMillis(shift.endAt ?? now) - toMillis(shift.startAt));
}

export function sumShifts(shifts: readonly Shift[], now: number): ShiftTotals {
  const incomeLines = shifts.flatMap((shift) => excludeDeleted(shift.incomeLines));
  const expenseLines = shifts.flatMap((shift) => excludeDeleted(shift.expenseLines));
  const incomeHkd = sumHkd(incomeLines.map((line) => line.amountHkd));
  const expensesHkd = sumHkd(expenseLines.map((line) => line.amountHkd));
  return {
    incomeHkd,
    expensesHkd,
    netHkd: subtractHkd(incomeHkd, expensesHkd),
    fareCount: incomeLines.length,
    durationMs: shifts.reduce((total, shift) => total + getShiftDurationMs(shift, now), 0),
  };
}

/** A shift belongs to the period in which it started. */
export function selectShiftsInPeriod(
  shifts: readonly Shift[],
  period: Pick<Period, 'startAt' | 'endAt'>,
): Shift[] {
  return shifts.filter((shift) => isInPeriod(shift.startAt, period));
}

/** Includes the open shift, so that a night driver's total does not reset at midnight. */
export function selectTodayShifts(shifts: readonly Shift[], now: number): Shift[] {
  const today = getPeriod('day', now);
  return shifts.filter((shift) => isOpenShift(shift) || isInPeriod(shift.startAt, today));
}
