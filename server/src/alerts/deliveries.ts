import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Queryable } from '../database/connection';
import { alertDeliveries, pushTokens } from './tables';

/** Claims an alert for the relay or for a poll. Returns the ids that nothing had claimed before. */
export async function claimDeliveries(
  database: Queryable,
  alertId: string,
  pushTokenIds: number[],
  channel: 'push' | 'poll',
): Promise<Set<number>> {
  const rows = await database
    .insert(alertDeliveries)
    .select(
      database
        .select({
          pushTokenId: pushTokens.id,
          alertId: sql`${alertId}::uuid`.as('alert_id'),
          isPushed: sql`${channel === 'push'}::boolean`.as('is_pushed'),
        })
        .from(pushTokens)
        .where(inArray(pushTokens.id, pushTokenIds))
        .for('key share'),
    )
    .onConflictDoNothing()
    .returning({ pushTokenId: alertDeliveries.pushTokenId });
  return new Set(rows.map((row) => row.pushTokenId));
}

export async function releaseDeliveries(
  database: Queryable,
  alertId: string,
  pushTokenIds: number[],
): Promise<void> {
  await database
    .delete(alertDeliveries)
    .where(
      and(eq(alertDeliveries.alertId, alertId), inArray(alertDeliveries.pushTokenId, pushTokenIds)),
    );
}
