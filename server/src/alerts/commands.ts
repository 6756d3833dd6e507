import type { Command } from 'commander';
import { and, desc, eq, gt } from 'drizzle-orm';
import { z } from 'zod';

import { ALERT_TOPICS, type AlertTopic } from '@/core/contract/alerts';
import { pickText } from '@/core/contract/bilingual';
import { idSchema } from '@/core/contract/fields';
import { CARD_KINDS, type CardKind } from '@/core/contract/info';
import { MINUTE_MS, toInstant } from '@/core/time';

import { createArgumentParser, createChoiceOption, createTextParser } from '../admin/arguments';
import { formatHongKongTime, printTable } from '../admin/output';
import { runWithDatabase } from '../admin/runWithDatabase';
import type { Database } from '../database/connection';
import { toBilingual } from '../feeds/parsing/text';
import { endAlerts, raiseAlert } from './alerts';
import { MAX_PUSH_BODY_LENGTH, MAX_PUSH_TITLE_LENGTH } from './relay';
import { alertDeliveries, alerts } from './tables';

const MAX_LIFETIME_MINUTES = 24 * 60;

interface SendOptions {
  topic: AlertTopic;
  titleZh?: string;
  titleEn?: string;
  bodyZh?: string;
  bodyEn?: string;
  minutes: number;
  opens?: CardKind;
}

const parseMinutes = createArgumentParser(
  z.coerce.number().int().min(1).max(MAX_LIFETIME_MINUTES),
  `a whole number from 1 to ${MAX_LIFETIME_MINUTES}`,
);

async function sendAlert(options: SendOptions): Promise<void> {
  if (!options.titleZh && !options.titleEn) throw new Error('Give --title-zh, --title-en or both.');
  const expiresAt = toInstant(Date.now() + options.minutes * MINUTE_MS);
  const draft = {
    topic: options.topic,
    title: toBilingual(options.titleZh, options.titleEn),
    body: toBilingual(options.bodyZh, options.bodyEn),
    kind: options.opens,
    expiresAt,
  };
  const alert = await runWithDatabase((database) => raiseAlert(database, draft, Date.now()));
  console.log(`Raised alert ${alert?.id}, until ${formatHongKongTime(expiresAt)} in Hong Kong.`);
}

async function printAlerts(database: Database): Promise<void> {
  const pushCount = database.$count(
    alertDeliveries,
    and(eq(alertDeliveries.alertId, alerts.id), eq(alertDeliveries.isPushed, true)),
  );
  const rows = await database
    .select({ alert: alerts, pushCount })
    .from(alerts)
    .where(gt(alerts.expiresAt, toInstant(Date.now())))
    .orderBy(desc(alerts.createdAt));
  printTable(
    ['Id', 'Topic', 'Raised by', 'Until (Hong Kong)', 'Pushes', 'Title'],
    rows.map((row) => [
      row.alert.id,
      row.alert.topic,
      row.alert.source ?? 'operator',
      formatHongKongTime(row.alert.expiresAt),
      String(row.pushCount),
      pickText(row.alert.title, 'en'),
    ]),
    'No alert is running.',
  );
}

async function endAlert(database: Database, id: string): Promise<void> {
  if ((await endAlerts(database, eq(alerts.id, id), Date.now())) === 0) {
    throw new Error(`No running alert has the id "${id}". See "alerts list".`);
  }
  console.log(`Ended alert ${id}.`);
}

export function registerAlertCommands(program: Command): void {
  const parseTitle = createTextParser(MAX_PUSH_TITLE_LENGTH);
  const parseBody = createTextParser(MAX_PUSH_BODY_LENGTH);
  const command = program
    .command('alerts')
    .description('send, list or end traffic and airport alerts');
  command
    .command('send')
    .description("send an alert to a topic's subscribers")
    .addOption(
      createChoiceOption('--topic <topic>', 'who receives it', ALERT_TOPICS).makeOptionMandatory(),
    )
    .option('--title-zh <text>', 'the title in Chinese', parseTitle)
    .option('--title-en <text>', 'the title in English', parseTitle)
    .option('--body-zh <text>', 'the message in Chinese', parseBody)
    .option('--body-en <text>', 'the message in English', parseBody)
    .option('--minutes <count>', 'how long until it expires', parseMinutes, 120)
    .addOption(
      createChoiceOption(
        '--opens <kind>',
        "the list that a tap opens, if not the topic's",
        CARD_KINDS,
      ),
    )
    .action(sendAlert);
  command
    .command('list')
    .description('list the running alerts')
    .action(() => runWithDatabase(printAlerts));
  command
    .command('end')
    .description('end an alert early')
    .argument('<id>', "the alert's id", createArgumentParser(idSchema, 'an id from "alerts list"'))
    .action((id: string) => runWithDatabase((database) => endAlert(database, id)));
}
