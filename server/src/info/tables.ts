import { boolean, integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import type { InfoCredit, InfoItem, InfoKind } from '@/core/contract/info';

import { instant } from '../database/columns';

/** The recent versions of each source. The newest that is not rolled back is in force. */
export const infoImports = pgTable(
  'info_imports',
  {
    source: text().notNull(),
    version: integer().notNull(),
    kind: text().$type<InfoKind>().notNull(),
    items: json().$type<InfoItem[]>().notNull(),
    itemCount: integer().notNull(),
    credit: json().$type<InfoCredit>(),
    contentHash: text().notNull(),
    importedAt: instant().notNull(),
    /** The last time that the source gave this content. */
    fetchedAt: instant().notNull(),
    /** When the source counts as quiet unless it is read again. Null is never. */
    quietAt: instant(),
    isRolledBack: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.source, table.version] })],
);

/** What phones are served: the current items of all of a kind's sources. */
export const infoLists = pgTable('info_lists', {
  kind: text().$type<InfoKind>().primaryKey(),
  content: json().$type<{ items: InfoItem[]; credits: InfoCredit[] }>().notNull(),
  contentHash: text().notNull(),
  updatedAt: instant().notNull(),
  fetchedAt: instant(),
  quietAt: instant(),
});
