import { randomUUID } from 'node:crypto';

import type { Command } from 'commander';

import {
  bannerTextSchema,
  bannerUrlSchema,
  MAX_BANNER_LENGTH,
  type Banner,
} from '@/core/contract/account';
import { idSchema } from '@/core/contract/fields';
import type { Instant } from '@/core/time';

import { createArgumentParser, createUntilOption } from '../admin/arguments';
import { describeExpiry } from '../admin/output';
import { runWithDatabase } from '../admin/runWithDatabase';
import { listBanners, publishBanner, retireBanner } from './banners';

interface PublishOptions {
  zh: string;
  en: string;
  url?: string;
  until?: Instant;
}

const parseText = createArgumentParser(bannerTextSchema, `1 to ${MAX_BANNER_LENGTH} characters`);
const parseUrl = createArgumentParser(bannerUrlSchema, 'an https:// address with no user name');
const parseId = createArgumentParser(idSchema, 'an id from "banners list"');

function describeBanner({ id, text, url, expiresAt }: Banner): string {
  return [`${id} ${describeExpiry(expiresAt)}`, text.zh, text.en, url ?? 'no link'].join('\n  ');
}

export function registerBannerCommands(program: Command): void {
  const command = program.command('banners').description('publish, list and retire banner ads');
  command
    .command('publish')
    .description('show a banner to drivers who have no subscription')
    .requiredOption('--zh <text>', 'the Chinese text', parseText)
    .requiredOption('--en <text>', 'the English text', parseText)
    .option('--url <address>', 'the https page that a tap opens', parseUrl)
    .addOption(createUntilOption())
    .action(async ({ zh, en, url, until }: PublishOptions) => {
      const id = randomUUID();
      const banner: Banner = { id, text: { zh, en }, url: url ?? null, expiresAt: until ?? null };
      await runWithDatabase((database) => publishBanner(database, banner, Date.now()));
      console.log(`Published ${describeBanner(banner)}`);
    });
  command
    .command('list')
    .description('list the banners that are showing')
    .action(async () => {
      const banners = await runWithDatabase((database) => listBanners(database, Date.now()));
      console.log(banners.map(describeBanner).join('\n') || 'No banner is published.');
    });
  command
    .command('retire')
    .description('stop showing a banner')
    .argument('<id>', "the banner's id", parseId)
    .action(async (id: string) => {
      const isRetired = await runWithDatabase((database) => retireBanner(database, id, Date.now()));
      if (!isRetired) throw new Error(`No published banner has the id ${id}.`);
      console.log(`Retired ${id}.`);
    });
}
