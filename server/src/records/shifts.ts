import { and, eq, inArray, isNull } from 'drizzle-orm';

import { MAX_LINES_PER_SHIFT, type Shift } from '@/core/contract/shift';
import { isOpenShift, resolveOpenShifts } from '@/core/shifts/openShifts';
import { countStoredLines, excludeDeleted } from '@/core/shifts/totals';
import { mergeShifts } from '@/core/sync/merge';

import { ApiError } from '../http/errors';
import { readShifts, writeShift } from './shiftRows';
import { incomeLines, shifts } from './tables';
import { takeChangeNumber, type UserWrite } from './userWrite';

/** A booking's income line takes the booking's id, and counts only in the first shift to hold it. */
async function deleteRepeatedIncome(
  { transaction, userId }: UserWrite,
  shift: Shift,
  stored: Shift | undefined,
): Promise<Shift> {
  const storedIds = new Set(excludeDeleted(stored?.incomeLines ?? []).map((line) => line.id));
  const newIds = excludeDeleted(shift.incomeLines)
    .map((line) => line.id)
    .filter((id) => !storedIds.has(id));
  if (newIds.length === 0) return shift;

  const repeatedRows = await transaction
    .select({ id: incomeLines.id })
    .from(incomeLines)
    .where(
      and(
        eq(incomeLines.userId, userId),
        inArray(incomeLines.id, newIds),
        isNull(incomeLines.deletedAt),
      ),
    );
  const repeatedIds = new Set(repeatedRows.map((row) => row.id));
  return {
    ...shift,
    incomeLines: shift.incomeLines.map((line) =>
      repeatedIds.has(line.id) ? { ...line, deletedAt: line.updatedAt } : line,
    ),
  };
}

/** Merges an upload into the stored shift, and returns the shift as stored. */
export async function saveShift(write: UserWrite, incoming: Shift): Promise<Shift> {
  const { transaction, userId } = write;
  const [stored] = await readShifts(transaction, userId, eq(shifts.id, incoming.id));
  const merged = mergeShifts(stored ?? incoming, incoming);
  if (countStoredLines(merged) > MAX_LINES_PER_SHIFT) {
    throw new ApiError(422, 'too_many_lines', ['incomeLines', 'expenseLines']);
  }
  let saved = await deleteRepeatedIncome(write, merged, stored);

  const isOpening = isOpenShift(saved) && !(stored && isOpenShift(stored));
  const [otherOpen] = isOpening ? await readShifts(transaction, userId, isNull(shifts.endAt)) : [];
  if (!otherOpen) {
    await writeShift(write, saved, stored);
    return saved;
  }

  // The closed shift comes first, as the unique index on open shifts requires.
  for (const shift of resolveOpenShifts([otherOpen, saved])) {
    const isUploaded = shift.id === incoming.id;
    const changeNumber = isUploaded
      ? write.changeNumber
      : await takeChangeNumber(transaction, userId);
    await writeShift({ ...write, changeNumber }, shift, isUploaded ? stored : otherOpen);
    if (isUploaded) saved = shift;
  }
  return saved;
}
