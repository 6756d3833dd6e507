import { connectDatabase, type Database } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logging';
import { databaseSettingsSchema, readSettings } from '../settings';

/** Runs a command's work on the migrated database that DATABASE_URL names. */
export async function runWithDatabase<Result>(
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const settings = readSettings(databaseSettingsSchema, process.env);
  const database = connectDatabase(settings.DATABASE_URL, createLogger(process.stderr));
  try {
    await migrateDatabase(database);
    return await work(database);
  } finally {
    await database.$client.end();
  }
}
