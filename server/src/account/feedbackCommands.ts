import { writeFile } from 'node:fs/promises';

import type { Command } from 'commander';

import { FEEDBACK_CATEGORIES } from '@/core/contract/account';
import { formatCsv } from '@/core/csv';

import { createChoiceOption, parseDayStart } from '../admin/arguments';
import { formatHongKongTime } from '../admin/output';
import { runWithDatabase } from '../admin/runWithDatabase';
import { resolveOperatorPath } from '../feeds/parsing/inputFile';
import { listFeedback, type FeedbackFilter, type ReceivedFeedback } from './feedback';

function describeFeedback(message: ReceivedFeedback): string {
  const { receivedAt, category, email, appVersion, text } = message;
  const heading = [formatHongKongTime(receivedAt), category, email, appVersion].join('  ');
  // A terminal would act on the control characters in a driver's text.
  return [heading, ...text.split('\n')].map((line) => line.replace(/\p{Cc}/gu, ' ')).join('\n  ');
}

function formatFeedbackCsv(messages: ReceivedFeedback[]): string {
  return formatCsv([
    ['Received', 'Written', 'Category', 'E-mail', 'App version', 'Text'],
    ...messages.map((message) => [
      formatHongKongTime(message.receivedAt),
      formatHongKongTime(message.createdAt),
      message.category,
      message.email,
      message.appVersion,
      message.text,
    ]),
  ]);
}

function addFilterOptions(command: Command): Command {
  return command
    .addOption(createChoiceOption('--category <name>', 'only this category', FEEDBACK_CATEGORIES))
    .option('--since <date>', 'received on or after this day, in Hong Kong', parseDayStart);
}

export function registerFeedbackCommands(program: Command): void {
  const command = program.command('feedback').description("list and export drivers' feedback");
  addFilterOptions(command.command('list'))
    .description('print feedback, newest first')
    .action(async (filter: FeedbackFilter) => {
      const messages = await runWithDatabase((database) => listFeedback(database, filter));
      console.log(messages.map(describeFeedback).join('\n\n') || 'No feedback.');
    });
  addFilterOptions(command.command('export'))
    .description('write feedback as CSV, newest first')
    .argument('[file]', 'the output path (default: standard output)')
    .action(async (file: string | undefined, filter: FeedbackFilter) => {
      const messages = await runWithDatabase((database) => listFeedback(database, filter));
      if (file === undefined) {
        process.stdout.write(formatFeedbackCsv(messages));
        return;
      }
      // The file holds drivers' addresses.
      await writeFile(resolveOperatorPath(file), formatFeedbackCsv(messages), { mode: 0o600 });
      console.log(`Messages written to ${file}: ${messages.length}`);
    });
}
