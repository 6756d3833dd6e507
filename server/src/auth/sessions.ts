import { hash, randomBytes } from 'node:crypto';

import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';

import type { SessionGrant } from '@/core/contract/auth';
import { DAY_MS, toInstant, toMillis } from '@/core/time';

import { databaseEpoch } from '../database/tables';
import { ApiError } from '../http/errors';
import type { ApiParts } from '../parts';
import { profiles } from '../records/tables';
import { sessions, users } from './tables';
import type { UserIdentity } from './users';

const SESSION_LIFETIME_MS = 180 * DAY_MS;

export interface SessionInfo {
  userId: string;
  tokenHash: string;
  /** Read with the session, so that a poll with nothing new costs one query. */
  changeCounter: number;
  epoch: string;
}

/** The Hono environment of every route behind `requireSession`. */
export interface SignedInEnv {
  Variables: { session: SessionInfo };
}

function hashToken(token: string): string {
  return hash('sha256', token);
}

export async function grantSession(
  { database, now }: Pick<ApiParts, 'database' | 'now'>,
  user: UserIdentity,
): Promise<SessionGrant> {
  const token = randomBytes(32).toString('base64url');
  await database.insert(sessions).values({
    tokenHash: hashToken(token),
    userId: user.id,
    expiresAt: toInstant(now() + SESSION_LIFETIME_MS),
  });
  const profileCount = await database.$count(profiles, eq(profiles.userId, user.id));
  return { token, userId: user.id, email: user.email, profileExists: profileCount > 0 };
}

/** Keeps the row, so that a signed-out phone can still learn that its account was deleted. */
export async function revokeSession({ database, now }: ApiParts, tokenHash: string): Promise<void> {
  await database
    .update(sessions)
    .set({ revokedAt: toInstant(now()) })
    .where(eq(sessions.tokenHash, tokenHash));
}

export function requireSession({
  database,
  logger,
  now,
}: ApiParts): MiddlewareHandler<SignedInEnv> {
  const sessionQuery = database
    .select({
      tokenHash: sessions.tokenHash,
      userId: sessions.userId,
      expiresAt: sessions.expiresAt,
      revokedAt: sessions.revokedAt,
      changeCounter: users.changeCounter,
      epoch: databaseEpoch.epoch,
    })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .crossJoin(databaseEpoch)
    // The subquery hides the array's length, so PostgreSQL plans the statement only once.
    .where(
      sql`${sessions.tokenHash} = any((select ${sql.placeholder('tokenHashes')}::text[])::text[])`,
    )
    .prepare('find_sessions');
  // Requests that arrive in one turn of the event loop share a query. Nothing is cached.
  const sessionLoader = new DataLoader(
    async (tokenHashes: readonly string[]) => {
      const rows = await sessionQuery.execute({ tokenHashes }).catch((error: unknown) => {
        logger.error({ error }, 'session lookup failed');
        // Unlike a 500, this makes a phone back off instead of trying its next record.
        throw new ApiError(503, 'database_unavailable');
      });
      const rowsByHash = new Map(rows.map((row) => [row.tokenHash, row]));
      return tokenHashes.map((tokenHash) => rowsByHash.get(tokenHash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  return async (context, next) => {
    const token = context.req.header('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw new ApiError(401, 'unauthorized');
    const tokenHash = hashToken(token);
    const row = await sessionLoader.load(tokenHash);
    const remainingMs = row ? toMillis(row.expiresAt) - now() : 0;
    if (!row || remainingMs <= 0) throw new ApiError(401, 'unauthorized');

    const { userId, changeCounter, epoch } = row;
    if (userId === null || changeCounter === null) throw new ApiError(410, 'account_deleted');
    if (row.revokedAt !== null) throw new ApiError(401, 'unauthorized');

    // The expiry slides at most once a day, which keeps reads free of writes.
    if (remainingMs < SESSION_LIFETIME_MS - DAY_MS) {
      const expiresAt = toInstant(now() + SESSION_LIFETIME_MS);
      await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    context.set('session', { userId, tokenHash, changeCounter, epoch });
    await next();
  };
}
