import { and, gt, lte, type SQL } from 'drizzle-orm';

import type { AlertTopic } from '@/core/contract/alerts';
import type { CardKind } from '@/core/contract/info';
import { HOUR_MS, toInstant } from '@/core/time';

import type { Queryable } from '../database/connection';
import { alerts } from './tables';

/** A subject that comes and goes in a feed raises one alert in this time. */
const MIN_REPEAT_INTERVAL_MS = 2 * HOUR_MS;

const TOPIC_KINDS: Record<AlertTopic, CardKind> = { traffic: 'traffic', airport: 'flight' };

export type StoredAlert = typeof alerts.$inferSelect;

export type AlertDraft = Omit<typeof alerts.$inferInsert, 'createdAt' | 'path'> & {
  /** The list that a tap opens, where it is not the topic's own. */
  kind?: CardKind;
};

export async function deleteExpiredAlerts(database: Queryable, now: number): Promise<void> {
  await database
    .delete(alerts)
    .where(
      and(
        lte(alerts.expiresAt, toInstant(now)),
        lte(alerts.createdAt, toInstant(now - MIN_REPEAT_INTERVAL_MS)),
      ),
    );
}

/** Returns undefined where an alert with the same `subjectKey` exists. */
export async function raiseAlert(
  database: Queryable,
  { kind, ...draft }: AlertDraft,
  now: number,
): Promise<StoredAlert | undefined> {
  const path = `/info/${kind ?? TOPIC_KINDS[draft.topic]}`;
  const [alert] = await database
    .insert(alerts)
    .values({ ...draft, path, createdAt: toInstant(now) })
    .onConflictDoNothing()
    .returning();
  return alert;
}

/** Expires the running alerts that match `condition`, and returns their count. */
export async function endAlerts(
  database: Queryable,
  condition: SQL | undefined,
  now: number,
): Promise<number> {
  const { rowCount } = await database
    .update(alerts)
    .set({ expiresAt: toInstant(now) })
    .where(and(condition, gt(alerts.expiresAt, toInstant(now))));
  return rowCount ?? 0;
}
