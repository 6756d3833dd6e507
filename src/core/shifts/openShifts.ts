import type { ExpenseLine, Shift } from '../contract/shift';
import { ensureAfter, HOUR_MS, toMillis } from '../time';

const SHARED_RENT_WINDOW_MS = 6 * HOUR_MS;

export function isOpenShift(shift: Shift): boolean {
  return shift.endAt === null;
}

/** The rent charged at Start takes its shift's id, which tells it from a rent typed by hand. */
function findAutomaticRent(shift: Shift): ExpenseLine | undefined {
  return shift.expenseLines.find((line) => line.id === shift.id);
}

function isRentShared(earlier: Shift, later: Shift): boolean {
  return (
    earlier.vehicleId === later.vehicleId &&
    toMillis(later.startAt) - toMillis(earlier.startAt) < SHARED_RENT_WINDOW_MS &&
    findAutomaticRent(earlier) !== undefined
  );
}

function waiveAutomaticRent(shift: Shift): Shift {
  const rent = findAutomaticRent(shift);
  const expenseLines = shift.expenseLines.map((line) =>
    line === rent ? { ...line, deletedAt: line.deletedAt ?? line.updatedAt } : line,
  );
  return { ...shift, expenseLines };
}

/**
 * Leaves only the latest of `openShifts` open: each other one closes when the next one starts.
 * Returns them earliest first.
 *
 * No stamp is raised. The merge prefers a closed shift and a deleted line at equal stamps, so
 * these changes spread, and any real Stop or edit still wins over them.
 */
export function resolveOpenShifts(openShifts: readonly Shift[]): Shift[] {
  const ordered = [...openShifts].sort((first, second) =>
    first.startAt + first.id < second.startAt + second.id ? -1 : 1,
  );
  return ordered.map((shift, index) => {
    const previous = ordered[index - 1];
    const next = ordered[index + 1];
    const charged = previous && isRentShared(previous, shift) ? waiveAutomaticRent(shift) : shift;
    return next ? { ...charged, endAt: ensureAfter(next.startAt, shift.startAt) } : charged;
  });
}
