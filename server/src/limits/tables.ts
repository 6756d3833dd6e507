import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';

/** Fixed-window counters, shared by every API process. */
export const rateCounters = pgTable('rate_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
