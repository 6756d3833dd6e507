import { and, eq, gt, sql } from 'drizzle-orm';

import { toInstant } from '@/core/time';

import type { Queryable } from '../database/connection';
import { ApiError } from '../http/errors';
import { rateCounters } from './tables';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

function toCounterKey(limit: RateLimit, subject: string): string {
  return `${limit.name}:${subject}`;
}

/** Counts one event atomically, and returns the count of the current window. */
export async function incrementCounter(
  database: Queryable,
  limit: RateLimit,
  subject: string,
  now: number,
): Promise<number> {
  const isExpired = sql`${rateCounters.expiresAt} <= ${toInstant(now)}`;
  const [row] = await database
    .insert(rateCounters)
    .values({
      key: toCounterKey(limit, subject),
      count: 1,
      expiresAt: toInstant(now + limit.windowMs),
    })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        count: sql`case when ${isExpired} then 1 else ${rateCounters.count} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateCounters.expiresAt} end`,
      },
    })
    .returning({ count: rateCounters.count });
  return row?.count ?? 0;
}

export async function readCounter(
  database: Queryable,
  limit: RateLimit,
  subject: string,
  now: number,
): Promise<number> {
  const [row] = await database
    .select({ count: rateCounters.count })
    .from(rateCounters)
    .where(
      and(
        eq(rateCounters.key, toCounterKey(limit, subject)),
        gt(rateCounters.expiresAt, toInstant(now)),
      ),
    );
  return row?.count ?? 0;
}

/** Counts one event, and throws a 429 if that exceeds `limit`. */
export async function enforceRateLimit(
  database: Queryable,
  limit: RateLimit,
  subject: string,
  now: number,
): Promise<void> {
  const count = await incrementCounter(database, limit, subject, now);
  if (count > limit.maxCount) throw new ApiError(429, 'rate_limited');
}
