import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { AlertTopic, PushPlatform } from '@/core/contract/alerts';
import type { Bilingual } from '@/core/contract/bilingual';
import type { Locale } from '@/core/contract/profile';

import { sessions, users } from '../auth/tables';
import { instant } from '../database/columns';

export const alerts = pgTable('alerts', {
  id: uuid().primaryKey().defaultRandom(),
  /** What the alert is about. No second alert is raised while a row holds the key. */
  subjectKey: text().unique('alerts_subject_key'),
  topic: text().$type<AlertTopic>().notNull(),
  title: json().$type<Bilingual>().notNull(),
  body: json().$type<Bilingual>().notNull(),
  path: text().notNull(),
  itemId: text(),
  /** The import that raised the alert. Null for the operator's own. */
  source: text(),
  sourceVersion: integer(),
  createdAt: instant().notNull(),
  expiresAt: instant().notNull(),
  /** A worker has queued the push batches. */
  isDispatched: boolean().notNull().default(false),
});

export const pushTokens = pgTable(
  'push_tokens',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    sessionHash: text()
      .notNull()
      .unique('push_tokens_session')
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    token: text().notNull().unique(),
    platform: text().$type<PushPlatform>().notNull(),
    topics: text().array().$type<AlertTopic[]>().notNull(),
    locale: text().$type<Locale>(),
  },
  (table) => [index('push_tokens_user').on(table.userId)],
);

/** Whichever of the relay and the phone's own poll inserts the row first delivers the alert. */
export const alertDeliveries = pgTable(
  'alert_deliveries',
  {
    pushTokenId: bigint({ mode: 'number' })
      .notNull()
      .references(() => pushTokens.id, { onDelete: 'cascade' }),
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: 'cascade' }),
    isPushed: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pushTokenId, table.alertId] }),
    index('alert_deliveries_alert').on(table.alertId),
  ],
);
