import { eq } from 'drizzle-orm';

import { DAY_MS, formatIsoDate, toMillis } from '@/core/time';

import type { Database } from '../database/connection';
import { listImports } from '../info/imports';
import { infoLists } from '../info/tables';
import { CADENCES } from './feedFormat';
import type { Feed } from './settings';
import { feedErrors } from './tables';

const HOLIDAY_NOTICE_MS = 30 * DAY_MS;

export interface SourceStatus {
  source: string;
  itemCount: number;
  /** Null for a feed that has never been read. */
  ageMs: number | null;
  isQuiet: boolean;
  lastError: { message: string; ageMs: number } | null;
}

/** The status of every source that has been imported, has failed or is among `feeds`. */
export async function getSourceStatuses(
  database: Database,
  feeds: Feed[],
  now: number,
): Promise<SourceStatus[]> {
  const imports = (await listImports(database)).filter((entry) => !entry.isRolledBack);
  const errors = await database.select().from(feedErrors);
  const sources = new Set([
    ...feeds.map((feed) => feed.format.name),
    ...[...imports, ...errors].map((entry) => entry.source),
  ]);

  return [...sources].sort().map((source) => {
    const current = imports.find((entry) => entry.source === source);
    const error = errors.find((entry) => entry.source === source);
    const lastError = error
      ? { message: error.message, ageMs: now - toMillis(error.occurredAt) }
      : null;
    if (!current) return { source, itemCount: 0, ageMs: null, isQuiet: true, lastError };

    const ageMs = now - toMillis(current.fetchedAt);
    const cadence = feeds.find((feed) => feed.format.name === source)?.format.cadence;
    const isQuiet = cadence
      ? ageMs >= CADENCES[cadence].quietAfterMs
      : current.quietAt !== null && toMillis(current.quietAt) <= now;
    return { source, itemCount: current.itemCount, ageMs, isQuiet, lastError };
  });
}

/** This year and, from December, next year, where no holiday of that year is loaded. */
export async function findMissingHolidayYears(database: Database, now: number): Promise<string[]> {
  const [list] = await database.select().from(infoLists).where(eq(infoLists.kind, 'holiday'));
  const years = new Set(
    [now, now + HOLIDAY_NOTICE_MS].map((time) => formatIsoDate(time).slice(0, 4)),
  );
  return [...years].filter(
    (year) =>
      !list?.content.items.some((item) => item.kind === 'holiday' && item.date.startsWith(year)),
  );
}
