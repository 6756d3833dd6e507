import type { Command } from 'commander';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';

import { printTable } from '../admin/output';
import { runWithDatabase } from '../admin/runWithDatabase';
import { describeChanges } from '../info/reports';
import { runWorkerProcess } from '../jobs/workerProcess';
import { createLogger } from '../logging';
import { fetchFeed } from './fetchFeed';
import { FEED_FORMATS } from './formats';
import { getSettingName, readFeedSettings } from './settings';
import { findMissingHolidayYears, getSourceStatuses, type SourceStatus } from './status';

function formatAge(ageMs: number): string {
  if (ageMs < 2 * HOUR_MS) return `${Math.max(0, Math.floor(ageMs / MINUTE_MS))} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}

function describeState({ isQuiet, ageMs, lastError }: SourceStatus): string {
  if (isQuiet) return 'QUIET';
  return lastError && ageMs !== null && lastError.ageMs < ageMs ? 'failing' : 'ok';
}

async function printStatus(): Promise<void> {
  const feeds = readFeedSettings(process.env);
  await runWithDatabase(async (database) => {
    const statuses = await getSourceStatuses(database, feeds, Date.now());
    printTable(
      ['Source', 'State', 'Items', 'Last read', 'Last error'],
      statuses.map((status) => [
        status.source,
        describeState(status),
        String(status.itemCount),
        status.ageMs === null ? 'never' : formatAge(status.ageMs),
        status.lastError ? `${formatAge(status.lastError.ageMs)}: ${status.lastError.message}` : '',
      ]),
      'No source is loaded. Run "reference load", and see "feeds --help".',
    );
    const unsetNames = FEED_FORMATS.filter(
      (format) => !statuses.some((status) => status.source === format.name),
    ).map(getSettingName);
    if (unsetNames.length > 0)
      console.log(`\nNot set, and never imported: ${unsetNames.join(', ')}`);
    for (const year of await findMissingHolidayYears(database, Date.now())) {
      console.log(
        `\nThe holidays of ${year} are not loaded: in that year, drivers see both the weekday and the holiday toll.`,
      );
    }
    if (statuses.some((status) => status.isQuiet)) process.exitCode = 1;
  });
}

async function fetchFeedsOnce(): Promise<void> {
  const feeds = readFeedSettings(process.env);
  if (feeds.length === 0) throw new Error('No feed address is set. See "feeds --help".');
  await runWithDatabase(async (database) => {
    const logger = createLogger(process.stderr).child({}, { level: 'error' });
    for (const feed of feeds) {
      try {
        const result = await fetchFeed({ database, logger, now: Date.now }, feed);
        console.log(`${feed.format.name}: ${describeChanges(result)}`);
      } catch (error) {
        console.error(`${feed.format.name}: ${(error as Error).message}`);
        process.exitCode = 1;
      }
    }
  });
}

export function registerFeedCommands(program: Command): void {
  const settingNames = FEED_FORMATS.map((format) => `  ${getSettingName(format)}`).join('\n');
  const command = program
    .command('feeds')
    .description('fetch the feeds on schedule, or check them')
    .addHelpText(
      'after',
      `\nSettings, each with one or more addresses separated by spaces:\n${settingNames}`,
    );
  command
    .command('run')
    .description('run the worker until stopped: feeds, push and clean-up')
    .option('--once', 'only fetch each feed now, then exit')
    .action(({ once }: { once?: boolean }) => (once ? fetchFeedsOnce() : runWorkerProcess()));
  command
    .command('status')
    .description("show each source's age and last error; exit 1 if one has gone quiet")
    .action(printStatus);
}
