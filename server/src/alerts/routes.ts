import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { Hono } from 'hono';

import { pushTokenSchema, type Alert } from '@/core/contract/alerts';
import { toInstant } from '@/core/time';

import type { SignedInEnv } from '../auth/sessions';
import { readJsonBody } from '../http/validation';
import type { ApiParts } from '../parts';
import { claimDeliveries } from './deliveries';
import { savePushToken } from './pushTokens';
import { alertDeliveries, alerts, pushTokens } from './tables';

const MAX_LISTED_ALERTS = 20;

export function buildAlertRoutes({ database, now }: ApiParts): Hono<SignedInEnv> {
  const { id, topic, title, body, path, itemId, createdAt, expiresAt } = alerts;
  const alertsQuery = database
    .select({
      alert: { id, topic, title, body, path, itemId, createdAt, expiresAt },
      pushTokenId: pushTokens.id,
      isPushed: alertDeliveries.isPushed,
    })
    .from(alerts)
    .leftJoin(pushTokens, eq(pushTokens.sessionHash, sql.placeholder('sessionHash')))
    .leftJoin(
      alertDeliveries,
      and(eq(alertDeliveries.pushTokenId, pushTokens.id), eq(alertDeliveries.alertId, id)),
    )
    .where(gt(expiresAt, sql.placeholder('now')))
    .orderBy(desc(createdAt), id)
    .limit(MAX_LISTED_ALERTS)
    .prepare('list_alerts');

  async function claimForPoll(alertId: string, pushTokenId: number | null): Promise<boolean> {
    if (pushTokenId === null) return true;
    return (await claimDeliveries(database, alertId, [pushTokenId], 'poll')).has(pushTokenId);
  }

  const routes = new Hono<SignedInEnv>();

  routes.get('/alerts', async (context) => {
    const sessionHash = context.get('session').tokenHash;
    const rows = await alertsQuery.execute({ sessionHash, now: toInstant(now()) });
    const listed: Alert[] = [];
    for (const { alert, pushTokenId, isPushed } of rows) {
      listed.push({ ...alert, isPushed: isPushed ?? !(await claimForPoll(alert.id, pushTokenId)) });
    }
    return context.json({ alerts: listed });
  });

  routes.put('/push-token', async (context) => {
    const pushToken = await readJsonBody(context, pushTokenSchema);
    await savePushToken(database, context.get('session'), pushToken);
    return context.json({ ok: true });
  });

  routes.delete('/push-token', async (context) => {
    const sessionHash = context.get('session').tokenHash;
    await database.delete(pushTokens).where(eq(pushTokens.sessionHash, sessionHash));
    return context.json({ ok: true });
  });

  return routes;
}
