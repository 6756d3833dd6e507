import type { Command } from 'commander';

import { findTableInForce } from '@/core/fares/fareTables';
import { toMillis } from '@/core/time';

import { formatHongKongTime } from '../admin/output';
import { runWithDatabase } from '../admin/runWithDatabase';
import type { Database } from '../database/connection';
import {
  listFareTables,
  publishFareTables,
  withdrawFareTables,
  type PublishedFareTable,
} from './fareTables';
import { registerQuoteCommand } from './quoteCommand';
import { readFareTableFile } from './tableFile';

function describeStatus(table: PublishedFareTable, tables: PublishedFareTable[]): string {
  const now = Date.now();
  if (toMillis(table.effectiveFrom) > now) return 'scheduled';
  return findTableInForce(tables, table.taxiType, now) === table ? 'in force' : 'superseded';
}

async function printFareTables(database: Database): Promise<void> {
  const tables = await listFareTables(database);
  if (tables.length === 0)
    console.log('No fare table is published. The app uses its bundled ones.');
  for (const table of tables) {
    const columns = [
      table.taxiType.padEnd(10),
      describeStatus(table, tables).padEnd(10),
      `from ${formatHongKongTime(table.effectiveFrom)} HKT`,
      `version ${table.version}:`,
      `flag fall ${table.flagFallHkd}, steps ${table.step1Hkd} to ${table.thresholdHkd}, then ${table.step2Hkd}`,
    ];
    console.log(columns.join('  '));
  }
}

export function registerFareCommands(program: Command): void {
  const fares = program.command('fares').description('check, publish and list taxi fare tables');
  registerQuoteCommand(fares);
  fares
    .command('publish')
    .description('publish every table of a file, or none if one is invalid')
    .argument('<file>', 'a JSON array of fare tables')
    .action(async (filePath: string) => {
      const tables = await readFareTableFile(filePath);
      await runWithDatabase(async (database) => {
        await publishFareTables(database, tables, Date.now());
        console.log(`Fare tables published: ${tables.length}`);
        await printFareTables(database);
      });
    });
  fares
    .command('list')
    .description('list the published tables')
    .action(() => runWithDatabase(printFareTables));
  fares
    .command('withdraw')
    .description('remove the tables of one version, such as a rise that was called off')
    .argument('<version>')
    .action(async (version: string) => {
      const tableCount = await runWithDatabase((database) => withdrawFareTables(database, version));
      if (tableCount === 0) throw new Error(`No fare table has version ${version}`);
      console.log(`Fare tables withdrawn: ${tableCount}`);
    });
}
