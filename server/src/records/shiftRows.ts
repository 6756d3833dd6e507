import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import type { Shift } from '@/core/contract/shift';

import { users } from '../auth/tables';
import type { Queryable } from '../database/connection';
import { buildJsonObject, selectJsonRows } from '../database/json';
import { replaceAllColumns } from '../database/upsert';
import { expenseLines, incomeLines, shifts } from './tables';

type LineTable = typeof incomeLines | typeof expenseLines;

function aggregateLines(table: LineTable): SQL {
  const { userId, shiftId, ...columns } = getTableColumns(table);
  return sql`array(
    select ${buildJsonObject(columns)} from ${table}
    where ${userId} = ${shifts.userId} and ${shiftId} = ${shifts.id}
    order by ${table.at}, ${table.id})`;
}

/** A whole shift as one JSON value, which costs Node far less than a row for each line. */
function buildShiftJson(): SQL<Shift> {
  const { userId, changeNumber, ...header } = getTableColumns(shifts);
  const lines = {
    incomeLines: aggregateLines(incomeLines),
    expenseLines: aggregateLines(expenseLines),
  };
  return sql`${buildJsonObject({ ...header, ...lines })}`;
}

function countLines(table: LineTable): SQL {
  return sql`(select count(*)::integer from ${table}
    where ${table.userId} = ${shifts.userId} and ${table.shiftId} = ${shifts.id})`;
}

/** For a query on `shifts`: each shift's number of lines, tombstones included. */
export const SHIFT_LINE_COUNT = sql<number>`${countLines(incomeLines)} + ${countLines(expenseLines)}`;

const SHIFT_SELECTION = { shift: buildShiftJson() };

export async function readShifts(
  database: Queryable,
  userId: string,
  condition?: SQL,
): Promise<Shift[]> {
  const rows = await database
    .select(SHIFT_SELECTION)
    .from(shifts)
    .where(and(eq(shifts.userId, userId), condition));
  return rows.map((row) => row.shift);
}

export interface ShiftOwner {
  userId: string;
  /** The user's change counter as it was before the stored shift was read. */
  changeCounter: number;
}

export interface ShiftStatements {
  read(userId: string, id: string): Promise<Shift | undefined>;
  /**
   * In one statement, raises the user's change counter and writes the header of `shift` with those
   * of its lines that are not the objects in `stored`. Writes nothing and returns false if the
   * counter is no longer `owner.changeCounter`.
   */
  write(owner: ShiftOwner, shift: Shift, stored: Shift | undefined): Promise<boolean>;
}

export function prepareShiftStatements(database: Queryable): ShiftStatements {
  const readQuery = database
    .select(SHIFT_SELECTION)
    .from(shifts)
    .where(and(eq(shifts.userId, sql.placeholder('userId')), eq(shifts.id, sql.placeholder('id'))))
    .prepare('read_shift');

  const owner = database.$with('owner').as(
    database
      .update(users)
      .set({ changeCounter: sql`${users.changeCounter} + 1` })
      .where(
        and(
          eq(users.id, sql.placeholder('userId')),
          eq(users.changeCounter, sql.placeholder('changeCounter')),
        ),
      )
      .returning({ id: users.id, changeCounter: users.changeCounter }),
  );
  const ownerValues = { userId: owner.id, changeNumber: owner.changeCounter };
  const upserts = Object.entries({
    headers: shifts,
    income: incomeLines,
    expenses: expenseLines,
  }).map(([name, table]) =>
    database.$with(name).as(
      database
        .insert(table)
        .select(selectJsonRows(table, sql.placeholder(name), owner, ownerValues))
        .onConflictDoUpdate({
          target:
            'shiftId' in table ? [table.userId, table.shiftId, table.id] : [table.userId, table.id],
          set: replaceAllColumns(table),
        }),
    ),
  );
  const writeQuery = database
    .with(owner, ...upserts)
    .select({ id: owner.id })
    .from(owner)
    .prepare('write_shift');

  return {
    read: async (userId, id) => (await readQuery.execute({ userId, id }))[0]?.shift,
    async write({ userId, changeCounter }, shift, stored) {
      const { incomeLines: income, expenseLines: expenses, ...header } = shift;
      const storedLines = new Set<object>(
        stored && [...stored.incomeLines, ...stored.expenseLines],
      );
      const encodeChanged = (lines: object[]): string =>
        JSON.stringify(
          lines
            .filter((line) => !storedLines.has(line))
            .map((line) => ({ ...line, shiftId: shift.id })),
        );
      const rows = await writeQuery.execute({
        userId,
        changeCounter,
        headers: JSON.stringify([header]),
        income: encodeChanged(income),
        expenses: encodeChanged(expenses),
      });
      return rows.length > 0;
    },
  };
}
