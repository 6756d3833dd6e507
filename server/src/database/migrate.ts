import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { describeFailure } from '../admin/describeFailure';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { SettingsError } from '../settings';
import type { Database } from './connection';
import { databaseEpoch } from './tables';

/** An advisory lock serialises processes that start together. */
async function applyMigrations(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('flagfall migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await database.insert(databaseEpoch).values({}).onConflictDoNothing();
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}

/** Applies pending migrations. This is every process's first use of the database. */
export function migrateDatabase(database: Database): Promise<void> {
  return applyMigrations(database).catch((error: unknown) => {
    throw new SettingsError(
      `Cannot use the database that DATABASE_URL names: ${describeFailure(error)}`,
    );
  });
}
