import { findIncomeShift } from '@/core/bookings/income';
import { DELETED_AS_REPEAT, type Shift } from '@/core/contract/shift';
import { excludeDeleted } from '@/core/shifts/totals';
import type { Entry } from '@/db/entries';
import type { RecordStore } from '@/db/recordStore';
import { requireShift } from '@/repositories/shifts';

/** By line id, the shifts in which that income line is deleted, without their live lines. */
type IncomeDeletions = ReadonlyMap<string, readonly Shift[]>;

export function indexIncomeDeletions(entries: readonly Entry[]): IncomeDeletions {
  const deletions = new Map<string, Shift[]>();
  for (const { kind, record } of entries) {
    if (kind !== 'shift') continue;
    const incomeLines = record.incomeLines.filter((line) => line.deletedAt !== null);
    if (incomeLines.length === 0) continue;
    const deletion = { ...record, incomeLines, expenseLines: [] };
    for (const { id } of incomeLines) deletions.set(id, [...(deletions.get(id) ?? []), deletion]);
  }
  return deletions;
}

/**
 * The uploads that must precede that of `shift`. The server deletes an income line whose id is
 * live in another shift, so a booking's income that moved would be lost if its deletion came second.
 */
export function listPriorDeletions(deletions: IncomeDeletions, shift: Shift): Shift[] {
  return [
    ...new Set(excludeDeleted(shift.incomeLines).flatMap(({ id }) => deletions.get(id) ?? [])),
  ];
}

/** The shift in which line `id` was deleted as a repeat, unless a driver deleted a copy later. */
function findLatestRepeat(id: string, shifts: readonly Shift[]): string | undefined {
  const latest = shifts
    .flatMap((shift) =>
      shift.incomeLines
        .filter((line) => line.id === id)
        .map((line) => ({ ...line, shiftId: shift.id })),
    )
    .reduce((first, second) => (first.updatedAt > second.updatedAt ? first : second));
  return latest.deletedAt === DELETED_AS_REPEAT ? latest.shiftId : undefined;
}

/**
 * Restores each line that was deleted as a repeat of a copy that is gone too, as when two phones
 * upload in the opposite order after a restore. Call it after a finished download.
 */
export async function restoreLastRepeats(records: RecordStore): Promise<void> {
  const { history, unsentEntries } = records.getState();
  // Otherwise the server may hold a live copy that this phone does not show.
  if (history !== 'loaded' || unsentEntries.some(({ kind }) => kind === 'shift')) return;
  for (const [id, shifts] of indexIncomeDeletions(records.listEntries())) {
    const shiftId = findLatestRepeat(id, shifts);
    if (!shiftId) continue;
    await records.transact(async (transaction) => {
      if (findIncomeShift(transaction.state.shifts, id)) return;
      const shift = await requireShift(transaction, shiftId);
      const incomeLines = shift.incomeLines.map((line) =>
        line.id === id
          ? { ...line, updatedAt: transaction.createStamp(line.updatedAt), deletedAt: null }
          : line,
      );
      transaction.put('shift', { ...shift, incomeLines });
    });
  }
}
