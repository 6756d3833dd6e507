import { eq, like, or } from 'drizzle-orm';

import { listRefreshTokens } from '../apple/identities';
import { computeHmac } from '../auth/codes';
import { signInCodes, users } from '../auth/tables';
import type { Queryable } from '../database/connection';
import { ApiError } from '../http/errors';
import { rateCounters } from '../limits/tables';
import type { ApiParts } from '../parts';

type DeletionParts = Pick<ApiParts, 'database' | 'apple' | 'authSecret' | 'logger'>;

/**
 * Deletes the user's row, from which foreign keys cascade, and the rows that have no foreign key:
 * the sign-in code and rate counters, keyed by the user id or the address's HMAC.
 */
export async function deleteAccount(
  { database, apple, authSecret, logger }: DeletionParts,
  userId: string,
): Promise<void> {
  const refreshTokens = await listRefreshTokens(database, userId);

  await database.transaction(async (transaction) => {
    const [user] = await transaction
      .delete(users)
      .where(eq(users.id, userId))
      .returning({ email: users.email });
    if (!user) return;
    const addressHash = computeHmac(authSecret, user.email);
    await transaction.delete(signInCodes).where(eq(signInCodes.addressHash, addressHash));
    await transaction
      .delete(rateCounters)
      .where(or(like(rateCounters.key, `%:${userId}`), like(rateCounters.key, `%:${addressHash}`)));
  });

  // Restoring a backup brings the account back. This line lets the operator delete it again.
  logger.warn({ userId }, 'account deleted');

  // After the commit, so that a failure at Apple cannot block the deletion.
  for (const refreshToken of refreshTokens) {
    await apple
      ?.revokeRefreshToken(refreshToken)
      .catch((error: unknown) => logger.warn({ error }, 'apple token revocation failed'));
  }
}

/** Makes a write that races with `deleteAccount` answer 410 instead of violating a foreign key. */
export async function lockUserAgainstDeletion(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  if (!user) throw new ApiError(410, 'account_deleted');
}
