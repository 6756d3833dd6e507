import type { Command } from 'commander';

import { runWithDatabase } from '../admin/runWithDatabase';
import type { Database } from '../database/connection';
import { clearSource, listImports, rollBackImport, type ImportSummary } from './imports';
import { formatHongKongTime, printColumns } from './reports';

async function printHistory(database: Database, source: string | undefined): Promise<void> {
  const history = await listImports(database, source);
  const describeState = (entry: ImportSummary): string => {
    if (entry.isRolledBack) return 'rolled back';
    const current = history.find((other) => other.source === entry.source && !other.isRolledBack);
    return entry === current ? 'in force' : '';
  };
  printColumns([
    ['Source', 'Version', 'Kind', 'Items', 'Imported (Hong Kong)', 'State'],
    ...history.map((entry) => [
      entry.source,
      String(entry.version),
      entry.kind,
      String(entry.itemCount),
      formatHongKongTime(entry.importedAt),
      describeState(entry),
    ]),
  ]);
}

export function registerHistoryCommands(importCommand: Command): void {
  importCommand
    .command('history [source]')
    .description('list the kept versions of one source or of all')
    .action((source?: string) => runWithDatabase((database) => printHistory(database, source)));
  importCommand
    .command('rollback <source>')
    .description("undo a source's last import")
    .action(async (source: string) => {
      const restored = await runWithDatabase((database) =>
        rollBackImport(database, source, Date.now()),
      );
      console.log(
        restored
          ? `Rolled ${source} back to version ${restored.version}, with ${restored.itemCount} items.`
          : `Rolled back the first import of ${source}, which now has no items.`,
      );
    });
  importCommand
    .command('clear <source>')
    .description("withdraw all of a source's items")
    .action(async (source: string) => {
      await runWithDatabase((database) => clearSource(database, source, Date.now()));
      console.log(`Cleared ${source}. To undo this, run "import rollback ${source}".`);
    });
}
