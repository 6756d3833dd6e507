import { inArray, isNotNull, lte } from 'drizzle-orm';

import { toInstant } from '@/core/time';

import { banners } from '../account/tables';
import { deleteExpiredAlerts } from '../alerts/alerts';
import { pushTokens } from '../alerts/tables';
import { sessions, signInCodes } from '../auth/tables';
import type { Database } from '../database/connection';
import { refreshLists } from '../info/lists';
import { rateCounters } from '../limits/tables';

export async function deleteExpiredData(database: Database, now: number): Promise<void> {
  for (const table of [signInCodes, sessions, rateCounters, banners]) {
    await database.delete(table).where(lte(table.expiresAt, toInstant(now)));
  }
  const revokedSessions = database
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(isNotNull(sessions.revokedAt));
  await database.delete(pushTokens).where(inArray(pushTokens.sessionHash, revokedSessions));
  await deleteExpiredAlerts(database, now);
  await refreshLists(database, now);
}
