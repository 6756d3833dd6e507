import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';

export const appleIdentities = pgTable(
  'apple_identities',
  {
    /** The `sub` claim, which stays the same when the Apple Account's address changes. */
    subject: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Kept only to be revoked. Apple accepts it only with a secret signed by APPLE_PRIVATE_KEY. */
    refreshToken: text(),
  },
  (table) => [index('apple_identities_user').on(table.userId)],
);
