import { pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';

/** The last failed fetch of each feed. */
export const feedErrors = pgTable('feed_errors', {
  source: text().primaryKey(),
  message: text().notNull(),
  occurredAt: instant().notNull(),
});
