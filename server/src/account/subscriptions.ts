import { and, eq, gt, isNull, or, type SQL } from 'drizzle-orm';

import { NO_SUBSCRIPTION, type SubscriptionStatus } from '@/core/contract/account';
import { toInstant, type Instant } from '@/core/time';

import { users } from '../auth/tables';
import type { Queryable } from '../database/connection';
import { subscriptions } from './tables';

const GRANT_PRODUCT_ID = 'operator-grant';

function isActiveAt(now: number): SQL | undefined {
  return and(
    eq(subscriptions.active, true),
    or(isNull(subscriptions.expiresAt), gt(subscriptions.expiresAt, toInstant(now))),
  );
}

export async function readSubscription(
  database: Queryable,
  userId: string,
  now: number,
): Promise<SubscriptionStatus> {
  const { active, productId, expiresAt } = subscriptions;
  const [status] = await database
    .select({ active, productId, expiresAt })
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), isActiveAt(now)));
  return status ?? NO_SUBSCRIPTION;
}

export function listSubscribers(
  database: Queryable,
  now: number,
): Promise<{ email: string; expiresAt: Instant | null }[]> {
  return database
    .select({ email: users.email, expiresAt: subscriptions.expiresAt })
    .from(subscriptions)
    .innerJoin(users, eq(users.id, subscriptions.userId))
    .where(isActiveAt(now))
    .orderBy(users.email);
}

/** Replaces any earlier subscription of `userId`. */
export async function grantSubscription(
  database: Queryable,
  userId: string,
  expiresAt: Instant | null,
): Promise<void> {
  const row = { userId, active: true, productId: GRANT_PRODUCT_ID, expiresAt };
  await database
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({ target: subscriptions.userId, set: row });
}

/** Returns false if `userId` had no active subscription. */
export async function revokeSubscription(
  database: Queryable,
  userId: string,
  now: number,
): Promise<boolean> {
  const { rowCount } = await database
    .update(subscriptions)
    .set({ active: false })
    .where(and(eq(subscriptions.userId, userId), isActiveAt(now)));
  return rowCount === 1;
}
