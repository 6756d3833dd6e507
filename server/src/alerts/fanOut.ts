import { and, arrayContains, between, eq, gt, isNull, sql } from 'drizzle-orm';

import type { Locale } from '@/core/contract/profile';
import { toInstant } from '@/core/time';

import { sessions } from '../auth/tables';
import type { Database, Queryable } from '../database/connection';
import { profiles } from '../records/tables';
import { claimDeliveries, releaseDeliveries } from './deliveries';
import type { PushRelay } from './relay';
import { alerts, pushTokens } from './tables';

/** Gorush refuses more tokens than this in one Android notification. */
const BATCH_SIZE = 500;

/** A range of row ids, so that no token or user id is stored in the job queue. */
export interface PushBatch {
  alertId: string;
  firstId: number;
  lastId: number;
}

/** Marks the new alerts as dispatched and returns their batches, to be queued in `transaction`. */
export async function takePushBatches(transaction: Queryable, now: number): Promise<PushBatch[]> {
  const newAlerts = await transaction
    .update(alerts)
    .set({ isDispatched: true })
    .where(and(eq(alerts.isDispatched, false), gt(alerts.expiresAt, toInstant(now))))
    .returning();
  if (newAlerts.length === 0) return [];

  // Non-subscribers count too, so that a later subscription cannot grow a range past BATCH_SIZE.
  const tokens = await transaction
    .select({ id: pushTokens.id })
    .from(pushTokens)
    .orderBy(pushTokens.id);
  const batches: PushBatch[] = [];
  for (let start = 0; start < tokens.length; start += BATCH_SIZE) {
    const ids = tokens.slice(start, start + BATCH_SIZE).map((token) => token.id);
    const range = { firstId: Math.min(...ids), lastId: Math.max(...ids) };
    batches.push(...newAlerts.map((alert) => ({ alertId: alert.id, ...range })));
  }
  return batches;
}

/** Pushes to those in the batch who are still signed in, subscribed and without the alert. */
export async function sendPushBatch(
  database: Database,
  relay: PushRelay,
  { alertId, firstId, lastId }: PushBatch,
  now: number,
): Promise<void> {
  const [alert] = await database
    .select()
    .from(alerts)
    .where(and(eq(alerts.id, alertId), gt(alerts.expiresAt, toInstant(now))));
  if (!alert) return;

  const subscribers = await database
    .select({
      id: pushTokens.id,
      token: pushTokens.token,
      platform: pushTokens.platform,
      locale: sql<Locale>`coalesce(${pushTokens.locale}, ${profiles.locale}::text, 'zh-Hant')`,
    })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.tokenHash, pushTokens.sessionHash))
    .leftJoin(profiles, eq(profiles.userId, pushTokens.userId))
    .where(
      and(
        between(pushTokens.id, firstId, lastId),
        arrayContains(pushTokens.topics, [alert.topic]),
        isNull(sessions.revokedAt),
        gt(sessions.expiresAt, toInstant(now)),
      ),
    );
  const subscriberIds = subscribers.map((subscriber) => subscriber.id);
  const claimedIds = await claimDeliveries(database, alertId, subscriberIds, 'push');
  if (claimedIds.size === 0) return;

  try {
    const recipients = subscribers.filter((subscriber) => claimedIds.has(subscriber.id));
    await relay.sendAlert(alert, recipients, now);
  } catch (error) {
    await releaseDeliveries(database, alertId, [...claimedIds]);
    throw error;
  }
}
