import { and, desc, eq, gte } from 'drizzle-orm';

import type { Feedback } from '@/core/contract/account';
import { DAY_MS, toInstant, type Instant } from '@/core/time';

import { users } from '../auth/tables';
import type { Database, Queryable } from '../database/connection';
import { enforceRateLimit, type RateLimit } from '../limits/rateCounters';
import { lockUserAgainstDeletion } from './deletion';
import { feedback } from './tables';

const FEEDBACK_PER_USER: RateLimit = { name: 'feedback', maxCount: 30, windowMs: DAY_MS };

export interface FeedbackFilter {
  category?: Feedback['category'];
  since?: Instant;
}

export interface ReceivedFeedback extends Omit<Feedback, 'id'> {
  email: string;
  receivedAt: Instant;
}

/** Ignores a message that is already stored, which then does not count towards the rate limit. */
export function saveFeedback(
  database: Database,
  userId: string,
  message: Feedback,
  now: number,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockUserAgainstDeletion(transaction, userId);
    const { rowCount } = await transaction
      .insert(feedback)
      .values({ ...message, userId, receivedAt: toInstant(now) })
      .onConflictDoNothing();
    if (rowCount === 1) await enforceRateLimit(transaction, FEEDBACK_PER_USER, userId, now);
  });
}

/** Newest first. `since` applies to the time of receipt, so a message queued offline is not missed. */
export function listFeedback(
  database: Queryable,
  filter: FeedbackFilter,
): Promise<ReceivedFeedback[]> {
  const { category, text, appVersion, createdAt, receivedAt } = feedback;
  return database
    .select({ email: users.email, category, text, appVersion, createdAt, receivedAt })
    .from(feedback)
    .innerJoin(users, eq(users.id, feedback.userId))
    .where(
      and(
        filter.category ? eq(category, filter.category) : undefined,
        filter.since ? gte(receivedAt, filter.since) : undefined,
      ),
    )
    .orderBy(desc(receivedAt));
}
