import { z } from 'zod';

import { amountSchema } from '../contract/fields';
import type { Shift } from '../contract/shift';
import { subtractHkd } from '../money';
import { getPeriod } from '../periods';
import { isOpenShift } from '../shifts/openShifts';
import { selectShiftsInPeriod, sumShifts } from '../shifts/totals';
import { DAY_MS, toMillis } from '../time';

export const MAX_SHIFTS_PER_WEEK = 14;

export const monthlyGoalSchema = z.object({
  netHkd: amountSchema.positive(),
  shiftsPerWeek: z.int().min(1).max(MAX_SHIFTS_PER_WEEK),
});

export type MonthlyGoal = z.output<typeof monthlyGoalSchema>;

interface GoalProgress {
  netHkd: number;
  /** 0 once the goal is reached. */
  shortfallHkd: number;
  /** Includes the open shift. */
  remainingShiftCount: number;
  /** Rounded up to the dollar. Null when the goal is reached or no shift remains. */
  requiredNetPerShiftHkd: number | null;
}

/** The progress in the month of `workingDayTime`, as `getWorkingDayTime` gives it. */
export function getGoalProgress(
  goal: MonthlyGoal,
  shifts: readonly Shift[],
  workingDayTime: number,
): GoalProgress {
  const month = getPeriod('month', workingDayTime);
  const today = getPeriod('day', workingDayTime);
  const monthShifts = selectShiftsInPeriod(shifts, month);
  const closedShifts = monthShifts.filter((shift) => !isOpenShift(shift));

  const hasStartedToday = selectShiftsInPeriod(monthShifts, today).length > 0;
  const remainingDayCount =
    (toMillis(month.endAt) - toMillis(hasStartedToday ? today.endAt : today.startAt)) / DAY_MS;
  const plannedShiftCount =
    remainingDayCount === 0
      ? 0
      : Math.max(1, Math.round((remainingDayCount * goal.shiftsPerWeek) / 7));
  const remainingShiftCount = plannedShiftCount + monthShifts.length - closedShifts.length;

  const { netHkd } = sumShifts(monthShifts, workingDayTime);
  const shortfallHkd = Math.max(0, subtractHkd(goal.netHkd, netHkd));
  // The open shift counts as a whole remaining one, so its target does not move with each fare.
  const requiredHkd = subtractHkd(goal.netHkd, sumShifts(closedShifts, workingDayTime).netHkd);
  return {
    netHkd,
    shortfallHkd,
    remainingShiftCount,
    requiredNetPerShiftHkd:
      shortfallHkd > 0 && remainingShiftCount > 0
        ? Math.max(0, Math.ceil(requiredHkd / remainingShiftCount))
        : null,
  };
}
