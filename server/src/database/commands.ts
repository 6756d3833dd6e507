import type { Command } from 'commander';
import { sql } from 'drizzle-orm';

import { runWithDatabase } from '../admin/runWithDatabase';
import { databaseEpoch } from './tables';

export function registerDatabaseCommands(program: Command): void {
  const command = program
    .command('database')
    .description('migrate the database, or finish a restore');
  command
    .command('migrate')
    .description('apply pending migrations')
    .action(() => runWithDatabase(async () => console.log('The database is up to date.')));
  command
    .command('renew-epoch')
    .description('after restoring a backup: make every phone upload its records again')
    .action(() =>
      runWithDatabase(async (database) => {
        await database.update(databaseEpoch).set({ epoch: sql`gen_random_uuid()` });
        console.log('Renewed the epoch. Each phone will upload its records when it next connects.');
      }),
    );
}
