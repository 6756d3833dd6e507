import type { Command } from 'commander';
import { z } from 'zod';

import { INFO_KINDS, type InfoKind } from '@/core/contract/info';

import { createArgumentParser, createChoiceOption, createTextParser } from '../admin/arguments';
import { DATE_ORDERS, type DateOrder } from '../feeds/csv/dateCells';
import { CSV_LAYOUTS } from '../feeds/csv/layouts';
import { parseCsv } from '../feeds/csv/parseCsv';
import { readFeed, type FeedFormat } from '../feeds/feedFormat';
import { FEED_FORMATS } from '../feeds/formats';
import { readInputFile } from '../feeds/parsing/inputFile';
import { tagLanguage } from '../feeds/parsing/text';
import { readReferenceFiles, REFERENCE_DIRECTORY } from '../feeds/reference';
import { registerHistoryCommands } from './historyCommands';
import { ImportError } from './importError';
import { completeDrafts } from './items';
import { addDryRunOptions, runImport, type DryRunOptions } from './runImport';

const MAX_CREDIT_LENGTH = 200;

interface CsvOptions {
  kind: InfoKind;
  source?: string;
  credit?: string;
  dateOrder?: DateOrder;
}

const parseSourceName = createArgumentParser(
  z.string().regex(/^[a-z0-9-]{1,40}$/),
  'up to 40 lower-case letters, digits and hyphens',
);

function describeCsvColumns(): string {
  const lines = Object.entries(CSV_LAYOUTS).map(([kind, { fields, requiredFields }]) => {
    const names = fields.map((field) => (requiredFields.includes(field) ? `${field}*` : field));
    return `  ${kind.padEnd(8)} ${names.join(' ')}`;
  });
  return `\nColumns (* is required; for two languages write title_zh and title_en):\n${lines.join('\n')}`;
}

async function importFeedFiles(
  format: FeedFormat,
  filePaths: string[],
  options: DryRunOptions,
): Promise<void> {
  const files = await Promise.all(filePaths.map(readInputFile));
  try {
    await runImport([readFeed(format, files, Date.now())], options);
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    throw new ImportError(
      `${error.message}\nNothing was imported. ${format.name} reads ${format.description}.`,
    );
  }
}

async function importCsv(filePath: string, options: CsvOptions & DryRunOptions): Promise<void> {
  const { kind, source = `csv-${kind}`, dateOrder } = options;
  const { drafts, ignoredHeaders } = parseCsv(await readInputFile(filePath), kind, dateOrder);
  if (ignoredHeaders.length > 0)
    console.error(`Ignored unknown columns: ${ignoredHeaders.join(', ')}`);
  const items = completeDrafts(source, drafts, Date.now());
  const credit = options.credit ? { name: tagLanguage(options.credit), asOf: null } : null;
  await runImport([{ source, kind, items, credit, quietAfterMs: null }], options);
}

function registerImportCommands(program: Command): void {
  const command = addDryRunOptions(program.command('import'))
    .description("replace one source's info items from files, or roll an import back")
    .configureHelp({ showGlobalOptions: true });
  for (const format of FEED_FORMATS) {
    command
      .command(`${format.name} <files...>`)
      .description(format.description)
      .action((filePaths: string[]) => importFeedFiles(format, filePaths, command.opts()));
  }
  command
    .command('csv <file>')
    .description('a spreadsheet of any kind, saved as CSV UTF-8')
    .addOption(
      createChoiceOption('--kind <kind>', 'the kind of item', INFO_KINDS).makeOptionMandatory(),
    )
    .option('--source <name>', 'the source to replace (default: csv-<kind>)', parseSourceName)
    .option(
      '--credit <name>',
      'the publisher that the app credits',
      createTextParser(MAX_CREDIT_LENGTH),
    )
    .addOption(createChoiceOption('--date-order <order>', 'how to read 1/2/2027', DATE_ORDERS))
    .addHelpText('after', describeCsvColumns)
    .action((filePath: string, options: CsvOptions) =>
      importCsv(filePath, { ...options, ...command.opts() }),
    );
  registerHistoryCommands(command);
}

export function registerInfoCommands(program: Command): void {
  registerImportCommands(program);
  const reference = program.command('reference').description('load the reference files');
  addDryRunOptions(reference.command('load'))
    .description('load tunnels, crossings, LPG stations and fleets')
    .argument('[directory]', 'the directory of index.json', REFERENCE_DIRECTORY)
    .action(async (directory: string, options: DryRunOptions) =>
      runImport(await readReferenceFiles(directory, Date.now()), options),
    );
}
