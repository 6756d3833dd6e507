import { and, desc, eq, sql } from 'drizzle-orm';

import { INFO_KINDS, type InfoItem, type InfoKind } from '@/core/contract/info';
import { DAY_MS, ensureAfter, formatIsoDate, toInstant } from '@/core/time';

import type { Database, Queryable } from '../database/connection';
import { replaceAllColumns } from '../database/upsert';
import { hashContent } from './items';
import { infoImports, infoLists } from './tables';

const EVENT_HORIZON_MS = 31 * DAY_MS;

/** Leaves out what has ended or been cleared, and event dates beyond the horizon. */
export function selectCurrentItems(items: InfoItem[], now: number): InfoItem[] {
  const instant = toInstant(now);
  const today = formatIsoDate(now);
  const lastDate = formatIsoDate(now + EVENT_HORIZON_MS);
  return items.flatMap((item): InfoItem[] => {
    if (item.validTo !== null && item.validTo <= instant) return [];
    if (item.kind === 'traffic' && item.status === 'cleared') return [];
    if (item.kind !== 'event') return [item];
    const occurrences = item.occurrences.filter(
      ({ date, endAt }) => date <= lastDate && (date >= today || (endAt ?? '') > instant),
    );
    return occurrences.length > 0 ? [{ ...item, occurrences }] : [];
  });
}

/** A tunnel has one toll, so the later of two definitions replaces the earlier. */
function keepLatestTolls(items: InfoItem[]): InfoItem[] {
  const getKey = (item: InfoItem): string => ('definition' in item ? item.definition.id : item.id);
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

async function rebuildList(transaction: Queryable, kind: InfoKind, now: number): Promise<void> {
  const imports = await transaction
    .selectDistinctOn([infoImports.source])
    .from(infoImports)
    .where(and(eq(infoImports.kind, kind), eq(infoImports.isRolledBack, false)))
    .orderBy(infoImports.source, desc(infoImports.version));
  const [previous] = await transaction
    .select({ contentHash: infoLists.contentHash, updatedAt: infoLists.updatedAt })
    .from(infoLists)
    .where(eq(infoLists.kind, kind));
  if (!previous && imports.length === 0) return;

  imports.sort((left, right) => left.importedAt.localeCompare(right.importedAt));
  const items = imports.flatMap((entry) => selectCurrentItems(entry.items, now));
  const content = {
    items: keepLatestTolls(items),
    credits: imports.flatMap((entry) => entry.credit ?? []),
  };
  const contentHash = hashContent(content);
  const updatedAt =
    previous?.contentHash === contentHash
      ? previous.updatedAt
      : ensureAfter(now, previous?.updatedAt ?? 0);

  // A list is as old as its oldest feed. Reference data beside a feed does not age it.
  const feeds = imports.filter((entry) => entry.quietAt !== null);
  const oldestFeedReadAt = feeds.map((entry) => entry.fetchedAt).sort()[0];
  const newestReadAt = imports.map((entry) => entry.fetchedAt).sort()[imports.length - 1];
  const fetchedAt = oldestFeedReadAt ?? newestReadAt;
  const quietAt = feeds.map((entry) => entry.quietAt).sort()[0];

  await transaction
    .insert(infoLists)
    .values({ kind, content, contentHash, updatedAt, fetchedAt, quietAt })
    .onConflictDoUpdate({ target: infoLists.kind, set: replaceAllColumns(infoLists) });
}

/** Runs `change` and rebuilds the kind's list in one transaction, one writer of a kind at a time. */
export function changeList<Result>(
  database: Queryable,
  kind: InfoKind,
  now: number,
  change: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`info ${kind}`}))`);
    const result = await change(transaction);
    await rebuildList(transaction, kind, now);
    return result;
  });
}

/** Applies the passing of time to every list. */
export async function refreshLists(database: Database, now: number): Promise<void> {
  for (const kind of INFO_KINDS) await changeList(database, kind, now, async () => undefined);
}
