import { and, desc, eq, getTableColumns, lte, type SQL } from 'drizzle-orm';

import type { InfoCredit, InfoItem, InfoKind } from '@/core/contract/info';
import { toInstant } from '@/core/time';

import { endAlertsOfImport, updateAlertsForImport } from '../alerts/importAlerts';
import type { Queryable } from '../database/connection';
import { ImportError } from './importError';
import { compareItems, hashContent, hashItem, type ItemChanges } from './items';
import { changeList } from './lists';
import { infoImports } from './tables';

const KEPT_VERSION_COUNT = 10;

/** Everything that one source gives for its kind. */
export interface SourceContent {
  source: string;
  kind: InfoKind;
  items: InfoItem[];
  credit: InfoCredit | null;
  /** Null for a source that is not expected to be read again. */
  quietAfterMs: number | null;
}

export interface ImportResult extends ItemChanges {
  alertCount: number;
}

type StoredImport = typeof infoImports.$inferSelect;
export type ImportSummary = Omit<StoredImport, 'items'>;

const { items: itemsColumn, ...summaryColumns } = getTableColumns(infoImports);

function matchVersion({ source, version }: ImportSummary): SQL | undefined {
  return and(eq(infoImports.source, source), eq(infoImports.version, version));
}

function hashSource({ items, credit }: SourceContent): string {
  return hashContent([items.map(hashItem), credit]);
}

/** The kept versions of `source`, or of every source, newest first. */
export function listImports(database: Queryable, source?: string): Promise<ImportSummary[]> {
  return database
    .select(summaryColumns)
    .from(infoImports)
    .where(source === undefined ? undefined : eq(infoImports.source, source))
    .orderBy(infoImports.source, desc(infoImports.version));
}

export async function findCurrentImport(
  database: Queryable,
  source: string,
): Promise<ImportSummary | undefined> {
  return (await listImports(database, source)).find((entry) => !entry.isRolledBack);
}

async function requireCurrentImport(database: Queryable, source: string): Promise<ImportSummary> {
  const current = await findCurrentImport(database, source);
  if (!current) throw new ImportError(`Source "${source}" has no import. See "import history".`);
  return current;
}

async function readReplacedImport(
  database: Queryable,
  { source, kind }: SourceContent,
): Promise<StoredImport | undefined> {
  const current = await findCurrentImport(database, source);
  if (!current) return undefined;
  if (current.kind !== kind) {
    throw new ImportError(`Source "${source}" holds ${current.kind} items, not ${kind} items`);
  }
  const rows = await database
    .select({ items: itemsColumn })
    .from(infoImports)
    .where(matchVersion(current));
  return { ...current, items: rows.flatMap((row) => row.items) };
}

export async function previewImport(
  database: Queryable,
  content: SourceContent,
): Promise<ItemChanges> {
  return compareItems((await readReplacedImport(database, content))?.items ?? [], content.items);
}

/** Whether `content` is what the operator has rolled back since the source's last import. */
export async function isRolledBackContent(
  database: Queryable,
  content: SourceContent,
): Promise<boolean> {
  const history = await listImports(database, content.source);
  const currentVersion = history.find((entry) => !entry.isRolledBack)?.version ?? 0;
  const contentHash = hashSource(content);
  return history.some(
    (entry) => entry.version > currentVersion && entry.contentHash === contentHash,
  );
}

/** Replaces the source's items and raises their alerts. Unchanged content makes no new version. */
export function publishImport(
  database: Queryable,
  content: SourceContent,
  now: number,
): Promise<ImportResult> {
  const { source, kind, items, credit, quietAfterMs } = content;
  const contentHash = hashSource(content);
  const readTimes = {
    fetchedAt: toInstant(now),
    quietAt: quietAfterMs === null ? null : toInstant(now + quietAfterMs),
  };

  async function insertVersion(transaction: Queryable): Promise<number> {
    const [newest] = await listImports(transaction, source);
    const version = (newest?.version ?? 0) + 1;
    await transaction.insert(infoImports).values({
      source,
      version,
      kind,
      items,
      itemCount: items.length,
      credit,
      contentHash,
      importedAt: readTimes.fetchedAt,
      ...readTimes,
    });
    await transaction
      .delete(infoImports)
      .where(
        and(eq(infoImports.source, source), lte(infoImports.version, version - KEPT_VERSION_COUNT)),
      );
    return version;
  }

  return changeList(database, kind, now, async (transaction) => {
    const previous = await readReplacedImport(transaction, content);
    const isUnchanged = previous?.contentHash === contentHash;
    if (isUnchanged)
      await transaction.update(infoImports).set(readTimes).where(matchVersion(previous));
    const version = isUnchanged ? previous.version : await insertVersion(transaction);
    // Everything in a first import is new, but none of it is news.
    const alertCount = previous
      ? await updateAlertsForImport(transaction, previous, { source, version, items }, now)
      : 0;
    return { ...compareItems(previous?.items ?? [], items), alertCount };
  });
}

/** Returns the version now in force, or undefined after rolling back a source's first import. */
export async function rollBackImport(
  database: Queryable,
  source: string,
  now: number,
): Promise<ImportSummary | undefined> {
  const { kind } = await requireCurrentImport(database, source);
  return changeList(database, kind, now, async (transaction) => {
    const current = await requireCurrentImport(transaction, source);
    await transaction.update(infoImports).set({ isRolledBack: true }).where(matchVersion(current));
    await endAlertsOfImport(transaction, current, now);

    const history = await listImports(transaction, source);
    const restored = history.find((entry) => !entry.isRolledBack);
    if (!restored && history.at(-1)?.version !== 1) {
      throw new ImportError(`No version of "${source}" before ${current.version} is kept`);
    }
    return restored;
  });
}

/** Withdraws a source's items as a new, empty version, which can be rolled back. */
export async function clearSource(
  database: Queryable,
  source: string,
  now: number,
): Promise<ImportResult> {
  const { kind } = await requireCurrentImport(database, source);
  return publishImport(
    database,
    { source, kind, items: [], credit: null, quietAfterMs: null },
    now,
  );
}
