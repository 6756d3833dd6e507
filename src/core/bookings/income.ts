import type { Shift } from '../contract/shift';

/** The shift that holds a booking's price as income. That line has the booking's id. */
export function findIncomeShift(shifts: readonly Shift[], bookingId: string): Shift | undefined {
  return shifts.find((shift) =>
    shift.incomeLines.some((line) => line.id === bookingId && line.deletedAt === null),
  );
}
