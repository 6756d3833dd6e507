import { eq } from 'drizzle-orm';

import { users } from '../auth/tables';
import { findOrCreateUser, type UserIdentity } from '../auth/users';
import type { Queryable } from '../database/connection';
import { ApiError } from '../http/errors';
import type { AppleIdentity } from './client';
import { appleIdentities } from './tables';

/** The user of a known subject, or else the user of the verified address, which is then linked. */
export async function findOrLinkAppleUser(
  database: Queryable,
  { subject, verifiedEmail }: AppleIdentity,
  now: number,
): Promise<UserIdentity> {
  const [linkedUser] = await database
    .select({ id: users.id, email: users.email })
    .from(appleIdentities)
    .innerJoin(users, eq(users.id, appleIdentities.userId))
    .where(eq(appleIdentities.subject, subject));
  if (linkedUser) return linkedUser;

  if (!verifiedEmail) throw new ApiError(422, 'apple_email_unverified');
  const user = await findOrCreateUser(database, verifiedEmail, now);
  await database.insert(appleIdentities).values({ subject, userId: user.id }).onConflictDoNothing();
  return user;
}

export async function saveRefreshToken(
  database: Queryable,
  subject: string,
  refreshToken: string,
): Promise<void> {
  await database
    .update(appleIdentities)
    .set({ refreshToken })
    .where(eq(appleIdentities.subject, subject));
}

export async function listRefreshTokens(database: Queryable, userId: string): Promise<string[]> {
  const rows = await database
    .select({ refreshToken: appleIdentities.refreshToken })
    .from(appleIdentities)
    .where(eq(appleIdentities.userId, userId));
  return rows.flatMap(({ refreshToken }) => refreshToken ?? []);
}
