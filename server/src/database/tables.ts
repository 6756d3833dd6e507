import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';

/** One row. A new epoch tells the phones that the database was restored from a backup. */
export const databaseEpoch = pgTable('database_epoch', {
  singleton: boolean().primaryKey().default(true),
  epoch: uuid().notNull().defaultRandom(),
});
