import { boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { FEEDBACK_CATEGORIES } from '@/core/contract/account';

import { users } from '../auth/tables';
import { instant } from '../database/columns';

export const subscriptions = pgTable('subscriptions', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** False once revoked. An active row also ends at `expiresAt`. */
  active: boolean().notNull(),
  productId: text().notNull(),
  expiresAt: instant(),
});

export const feedback = pgTable(
  'feedback',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    category: text({ enum: FEEDBACK_CATEGORIES }).notNull(),
    text: text().notNull(),
    appVersion: text(),
    /** When the driver wrote it, by the phone's clock. */
    createdAt: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const banners = pgTable('banners', {
  id: uuid().primaryKey(),
  textZh: text().notNull(),
  textEn: text().notNull(),
  url: text(),
  publishedAt: instant().notNull(),
  /** Retiring a banner sets this to the current time. */
  expiresAt: instant(),
});
