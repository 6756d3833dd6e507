import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { Shift } from '@/core/contract/shift';

import type { Queryable } from '../database/connection';
import { replaceAllColumns } from '../database/upsert';
import { expenseLines, incomeLines, shifts } from './tables';
import { omitSyncColumns, type UserWrite } from './userWrite';

export async function readShifts(
  database: Queryable,
  userId: string,
  condition?: SQL,
): Promise<Shift[]> {
  const headers = await database
    .select()
    .from(shifts)
    .where(and(eq(shifts.userId, userId), condition));
  if (headers.length === 0) return [];
  const shiftsById = new Map<string, Shift>(
    headers.map((row) => [row.id, { ...omitSyncColumns(row), incomeLines: [], expenseLines: [] }]),
  );
  const isInShifts = (table: typeof incomeLines | typeof expenseLines): SQL | undefined =>
    and(eq(table.userId, userId), inArray(table.shiftId, [...shiftsById.keys()]));

  const incomeRows = await database
    .select()
    .from(incomeLines)
    .where(isInShifts(incomeLines))
    .orderBy(incomeLines.at, incomeLines.id);
  for (const { userId: _, shiftId, ...line } of incomeRows) {
    shiftsById.get(shiftId)?.incomeLines.push(line);
  }
  const expenseRows = await database
    .select()
    .from(expenseLines)
    .where(isInShifts(expenseLines))
    .orderBy(expenseLines.at, expenseLines.id);
  for (const { userId: _, shiftId, ...line } of expenseRows) {
    shiftsById.get(shiftId)?.expenseLines.push(line);
  }
  return [...shiftsById.values()];
}

/** Writes the header of `shift`, and those of its lines that are not the objects in `stored`. */
export async function writeShift(
  { transaction, userId, changeNumber }: UserWrite,
  shift: Shift,
  stored: Shift | undefined,
): Promise<void> {
  const { incomeLines: income, expenseLines: expenses, ...header } = shift;
  const row = { ...header, userId, changeNumber };
  await transaction
    .insert(shifts)
    .values(row)
    .onConflictDoUpdate({ target: [shifts.userId, shifts.id], set: row });

  const storedLines = new Set(stored && [...stored.incomeLines, ...stored.expenseLines]);
  for (const [table, lines] of [
    [incomeLines, income],
    [expenseLines, expenses],
  ] as const) {
    const changedLines = lines.filter((line) => !storedLines.has(line));
    if (changedLines.length === 0) continue;
    await transaction
      .insert(table)
      .values(changedLines.map((line) => ({ ...line, userId, shiftId: shift.id })))
      .onConflictDoUpdate({
        target: [table.userId, table.shiftId, table.id],
        set: replaceAllColumns(table),
      });
  }
}
