import type { Shift } from '@/core/contract/shift';
import { excludeDeleted } from '@/core/shifts/totals';
import type { Entry } from '@/db/entries';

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
