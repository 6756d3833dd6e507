import { eq } from 'drizzle-orm';

import type { FareTable } from '@/core/contract/fareTable';
import { findTableInForce } from '@/core/fares/fareTables';
import { toInstant, type Instant, type Time } from '@/core/time';

import type { Queryable } from '../database/connection';
import { replaceAllColumns } from '../database/upsert';
import { fareTables } from './tables';

export type PublishedFareTable = typeof fareTables.$inferSelect;

/** In the order in which they take effect. */
export function listFareTables(database: Queryable): Promise<PublishedFareTable[]> {
  return database
    .select()
    .from(fareTables)
    .orderBy(fareTables.effectiveFrom, fareTables.publishedAt, fareTables.taxiType);
}

/** A rise that reused the current `version` would remove the table in force until the rise starts. */
function checkNotPostponed(table: FareTable, published: FareTable[], now: Instant): void {
  const { taxiType, version, effectiveFrom } = table;
  const isInForce = findTableInForce(published, taxiType, now)?.version === version;
  if (isInForce && effectiveFrom !== null && effectiveFrom > now) {
    throw new Error(
      `version ${version} of ${taxiType} is in force: a future effectiveFrom needs a new version`,
    );
  }
}

/** A table replaces the one with the same `taxiType` and `version`. */
export async function publishFareTables(
  database: Queryable,
  tables: readonly FareTable[],
  now: Time,
): Promise<void> {
  const publishedAt = toInstant(now);
  const published = await listFareTables(database);
  for (const table of tables) checkNotPostponed(table, published, publishedAt);
  await database
    .insert(fareTables)
    .values(
      tables.map((table) => ({
        ...table,
        effectiveFrom: table.effectiveFrom ?? publishedAt,
        publishedAt,
      })),
    )
    .onConflictDoUpdate({
      target: [fareTables.taxiType, fareTables.version],
      set: replaceAllColumns(fareTables),
    });
}

/** Returns the number of tables removed. */
export async function withdrawFareTables(database: Queryable, version: string): Promise<number> {
  const { rowCount } = await database.delete(fareTables).where(eq(fareTables.version, version));
  return rowCount ?? 0;
}
