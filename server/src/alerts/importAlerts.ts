import { and, eq, inArray } from 'drizzle-orm';

import type { InfoItem } from '@/core/contract/info';
import { toMillis, type Instant } from '@/core/time';

import type { Queryable } from '../database/connection';
import { selectCurrentItems } from '../info/lists';
import { deleteExpiredAlerts, endAlerts, raiseAlert } from './alerts';
import { findArrivalSurge } from './arrivalSurge';
import { findEndedClosures, findNewClosures } from './closures';
import { alerts } from './tables';

interface ImportVersion {
  source: string;
  version: number;
}

/** Raises alerts for what is new since `previous` and ends outdated ones. Returns the count raised. */
export async function updateAlertsForImport(
  transaction: Queryable,
  previous: { items: InfoItem[]; fetchedAt: Instant },
  { source, version, items }: ImportVersion & { items: InfoItem[] },
  now: number,
): Promise<number> {
  const endedKeys = findEndedClosures(previous.items, items);
  await endAlerts(transaction, inArray(alerts.subjectKey, endedKeys), now);

  const drafts = findNewClosures(previous.items, selectCurrentItems(items, now), now);
  const surge = findArrivalSurge(items, now);
  if (surge && !findArrivalSurge(previous.items, toMillis(previous.fetchedAt))) drafts.push(surge);
  if (drafts.length === 0) return 0;

  await deleteExpiredAlerts(transaction, now);
  let raisedCount = 0;
  for (const draft of drafts) {
    const alert = await raiseAlert(transaction, { ...draft, source, sourceVersion: version }, now);
    if (alert) raisedCount += 1;
  }
  return raisedCount;
}

export async function endAlertsOfImport(
  transaction: Queryable,
  { source, version }: ImportVersion,
  now: number,
): Promise<void> {
  await endAlerts(
    transaction,
    and(eq(alerts.source, source), eq(alerts.sourceVersion, version)),
    now,
  );
}
