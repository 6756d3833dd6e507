import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** The last change number given to one of this user's records. */
  changeCounter: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted: the token then answers 410 until it expires. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: instant().notNull(),
    revokedAt: instant(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  addressHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});
