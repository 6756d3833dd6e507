import { z } from 'zod';

import { createGorushRelay, type PushRelay } from '../alerts/relay';
import { connectDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { httpUrlSchema, readFeedSettings } from '../feeds/settings';
import { runProcess } from '../process';
import { databaseSettingsSchema, readSettings } from '../settings';
import { startWorker } from './startWorker';

const relaySettingsSchema = z.object({
  PUSH_RELAY_URL: httpUrlSchema,
  PUSH_IOS_BUNDLE_ID: z.string(),
});

function createRelayFromSettings(): PushRelay | undefined {
  if (!process.env.PUSH_RELAY_URL) return undefined;
  const settings = readSettings(relaySettingsSchema, process.env);
  return createGorushRelay(settings.PUSH_RELAY_URL, settings.PUSH_IOS_BUNDLE_ID);
}

/** Runs the worker that the environment describes until a stop signal. */
export function runWorkerProcess(): Promise<void> {
  return runProcess(async (logger) => {
    const databaseUrl = readSettings(databaseSettingsSchema, process.env).DATABASE_URL;
    const feeds = readFeedSettings(process.env);
    const relay = createRelayFromSettings();
    const database = connectDatabase(databaseUrl, logger);
    await migrateDatabase(database);
    const worker = await startWorker({
      database,
      databaseUrl,
      logger,
      now: Date.now,
      feeds,
      relay,
    });
    const sources = feeds.map((feed) => feed.format.name);
    logger.info({ sources, hasRelay: relay !== undefined }, 'started');

    return async () => {
      await worker.close();
      await database.$client.end();
    };
  });
}
