import type { Command } from 'commander';

import { runWithDatabase } from '../admin/runWithDatabase';
import type { Database } from '../database/connection';
import { previewImport, publishImport, type SourceContent } from './imports';
import type { ItemChanges } from './items';
import { selectCurrentItems } from './lists';
import { describeChanges, printChangedItems } from './reports';

export const DRY_RUN_NOTICE = 'Dry run: nothing was changed.';

export interface DryRunOptions {
  dryRun?: boolean;
  json?: boolean;
}

export function addDryRunOptions(command: Command): Command {
  return command
    .option('--dry-run', 'show what would change, and change nothing')
    .option('--json', 'with --dry-run: print every parsed item as JSON, without a database');
}

function describeImport({ source, kind, items }: SourceContent, changes: ItemChanges): string {
  const hiddenCount = items.length - selectCurrentItems(items, Date.now()).length;
  const hidden =
    hiddenCount > 0 ? ` Not shown to drivers, as over or not yet due: ${hiddenCount}.` : '';
  return `${source}: ${items.length} ${kind} items (${describeChanges(changes)}).${hidden}`;
}

async function printPreviews(database: Database, contents: SourceContent[]): Promise<void> {
  for (const content of contents) {
    const changes = await previewImport(database, content);
    console.log(describeImport(content, changes));
    printChangedItems(changes);
  }
  console.log(DRY_RUN_NOTICE);
}

async function publishAll(database: Database, contents: SourceContent[]): Promise<void> {
  const lines: string[] = [];
  await database.transaction(async (transaction) => {
    for (const content of contents) {
      const result = await publishImport(transaction, content, Date.now());
      lines.push(`Imported ${describeImport(content, result)}`);
      if (result.alertCount > 0) lines.push(`Alerts raised: ${result.alertCount}.`);
    }
  });
  console.log(lines.join('\n'));
}

/** Publishes all of `contents` in one transaction, or shows them as the options ask. */
export async function runImport(
  contents: SourceContent[],
  { dryRun, json }: DryRunOptions,
): Promise<void> {
  if (json && !dryRun) throw new Error('--json needs --dry-run');
  if (json)
    console.log(
      JSON.stringify(
        contents.flatMap((content) => content.items),
        null,
        2,
      ),
    );
  else
    await runWithDatabase((database) => (dryRun ? printPreviews : publishAll)(database, contents));
}
