import { and, eq, inArray, isNull, ne } from 'drizzle-orm';
import { DatabaseError } from 'pg';

import { DELETED_AS_REPEAT, MAX_LINES_PER_SHIFT, type Shift } from '@/core/contract/shift';
import { isOpenShift, resolveOpenShifts } from '@/core/shifts/openShifts';
import { countStoredLines, excludeDeleted } from '@/core/shifts/totals';

import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import { mergeUpload } from './mergeUpload';
import { prepareShiftStatements, readShifts, type ShiftOwner } from './shiftRows';
import { incomeLines, shifts } from './tables';
import { writeAsUser, type UserWrite } from './userWrite';

const UNIQUE_VIOLATION = '23505';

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
      repeatedIds.has(line.id) ? { ...line, deletedAt: DELETED_AS_REPEAT } : line,
    ),
  };
}

function mergeWithinLineLimit(stored: Shift | undefined, incoming: Shift, now: number): Shift {
  const merged = mergeUpload('shift', stored, incoming, now);
  if (countStoredLines(merged) > MAX_LINES_PER_SHIFT) {
    throw new ApiError(422, 'too_many_lines', ['incomeLines', 'expenseLines']);
  }
  return merged;
}

/** Merges an upload under the user's lock, settles its conflicts, and returns it as stored. */
export async function saveShift(write: UserWrite, incoming: Shift, now: number): Promise<Shift> {
  const { transaction, userId, changeNumber } = write;
  const statements = prepareShiftStatements(transaction);
  const stored = await statements.read(userId, incoming.id);
  const merged = await deleteRepeatedIncome(
    write,
    mergeWithinLineLimit(stored, incoming, now),
    stored,
  );

  const isOtherOpenShift = and(isNull(shifts.endAt), ne(shifts.id, incoming.id));
  const [otherOpen] = isOpenShift(merged)
    ? await readShifts(transaction, userId, isOtherOpenShift)
    : [];
  // The closed shift comes first, as the unique index on open shifts requires.
  const resolved = otherOpen ? resolveOpenShifts([otherOpen, merged]) : [merged];
  for (const [index, shift] of resolved.entries()) {
    const owner = { userId, changeCounter: changeNumber + index };
    await statements.write(owner, shift, shift.id === incoming.id ? stored : otherOpen);
  }
  return resolved.find((shift) => shift.id === incoming.id) ?? merged;
}

function ignoreUniqueViolation(error: Error): false {
  if (error.cause instanceof DatabaseError && error.cause.code === UNIQUE_VIOLATION) return false;
  throw error;
}

/**
 * Saves an upload in two statements and no transaction, which suffices for nearly every fare.
 * A concurrent write by the same user moves the change counter, and a second open shift or a
 * repeated income line violates a unique index. In those cases nothing is written, and
 * `saveShift` takes over.
 */
export function createShiftUploader(
  database: Database,
): (owner: ShiftOwner, incoming: Shift, now: number) => Promise<Shift> {
  const statements = prepareShiftStatements(database);
  return async (owner, incoming, now) => {
    const stored = await statements.read(owner.userId, incoming.id);
    const merged = mergeWithinLineLimit(stored, incoming, now);
    const isWritten = await statements.write(owner, merged, stored).catch(ignoreUniqueViolation);
    return isWritten
      ? merged
      : writeAsUser(database, owner.userId, (write) => saveShift(write, incoming, now));
  };
}
