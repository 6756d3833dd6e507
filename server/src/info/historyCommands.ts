import type { Command } from 'commander';
import { TransactionRollbackError } from 'drizzle-orm';

import { formatHongKongTime, printTable } from '../admin/output';
import { runWithDatabase } from '../admin/runWithDatabase';
import type { Database, Queryable } from '../database/connection';
import { clearSource, listImports, rollBackImport, type ImportSummary } from './imports';
import { describeChanges } from './reports';
import { DRY_RUN_NOTICE, type DryRunOptions } from './runImport';

async function printHistory(database: Database, source: string | undefined): Promise<void> {
  const history = await listImports(database, source);
  const describeState = (entry: ImportSummary): string => {
    if (entry.isRolledBack) return 'rolled back';
    const current = history.find((other) => other.source === entry.source && !other.isRolledBack);
    return entry === current ? 'in force' : '';
  };
  printTable(
    ['Source', 'Version', 'Kind', 'Items', 'Imported (Hong Kong)', 'State'],
    history.map((entry) => [
      entry.source,
      String(entry.version),
      entry.kind,
      String(entry.itemCount),
      formatHongKongTime(entry.importedAt),
      describeState(entry),
    ]),
    'No import is kept.',
  );
}

async function rollBackSource(transaction: Queryable, source: string): Promise<string> {
  const restored = await rollBackImport(transaction, source, Date.now());
  return restored
    ? `${source}: back to version ${restored.version}, with ${restored.itemCount} items.`
    : `${source}: back to before its first import, with no items.`;
}

async function withdrawSource(transaction: Queryable, source: string): Promise<string> {
  return `${source}: ${describeChanges(await clearSource(transaction, source, Date.now()))}.`;
}

/** Prints what `change` reports. A dry run makes the change in a transaction that it abandons. */
async function applyChange(
  database: Database,
  change: (transaction: Queryable) => Promise<string>,
  { dryRun }: DryRunOptions,
): Promise<void> {
  if (!dryRun) return console.log(await change(database));
  try {
    await database.transaction(async (transaction) => {
      console.log(`${await change(transaction)}\n${DRY_RUN_NOTICE}`);
      transaction.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
}

export function registerHistoryCommands(importCommand: Command): void {
  const createAction = (change: typeof rollBackSource) => (source: string) =>
    runWithDatabase((database) =>
      applyChange(database, (transaction) => change(transaction, source), importCommand.opts()),
    );
  importCommand
    .command('history [source]')
    .description('list the kept versions of one source or of all')
    .action((source?: string) => runWithDatabase((database) => printHistory(database, source)));
  importCommand
    .command('rollback <source>')
    .description("undo a source's last import")
    .action(createAction(rollBackSource));
  importCommand
    .command('clear <source>')
    .description("withdraw all of a source's items; a rollback brings them back")
    .action(createAction(withdrawSource));
}
