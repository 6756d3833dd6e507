import { eq, sql } from 'drizzle-orm';

import { users } from '../auth/tables';
import type { Database, Queryable } from '../database/connection';
import { ApiError } from '../http/errors';

export interface UserWrite {
  transaction: Queryable;
  userId: string;
  /** The user's change counter, already raised for this write. */
  changeNumber: number;
}

/** Raises the user's change counter, which locks the user's row until the transaction ends. */
async function takeChangeNumber(transaction: Queryable, userId: string): Promise<number> {
  const [user] = await transaction
    .update(users)
    .set({ changeCounter: sql`${users.changeCounter} + 1` })
    .where(eq(users.id, userId))
    .returning({ changeCounter: users.changeCounter });
  if (!user) throw new ApiError(410, 'account_deleted');
  return user.changeCounter;
}

/** Serialises one user's writes, so that change numbers commit in order and no cursor skips one. */
export function writeAsUser<Result>(
  database: Database,
  userId: string,
  write: (userWrite: UserWrite) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) =>
    write({ transaction, userId, changeNumber: await takeChangeNumber(transaction, userId) }),
  );
}

export function omitSyncColumns<Row extends { userId: string; changeNumber: number }>(
  row: Row,
): Omit<Row, 'userId' | 'changeNumber'> {
  const { userId, changeNumber, ...record } = row;
  return record;
}
