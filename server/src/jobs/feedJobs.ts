import { notInArray } from 'drizzle-orm';
import type { PgBoss } from 'pg-boss';

import { toMillis } from '@/core/time';

import { CADENCES } from '../feeds/feedFormat';
import { fetchFeed } from '../feeds/fetchFeed';
import { FEED_FORMATS } from '../feeds/formats';
import { feedErrors } from '../feeds/tables';
import { findCurrentImport } from '../info/imports';
import { consumeQueue, type WorkerParts } from './queue';

const QUEUE = 'fetch-feed';

interface FeedJob {
  source: string;
}

async function fetchFeedIfDue(parts: WorkerParts, { source }: FeedJob): Promise<void> {
  const feed = parts.feeds.find(({ format }) => format.name === source);
  if (!feed) return;
  const current = await findCurrentImport(parts.database, source);
  const ageMs = current ? parts.now() - toMillis(current.fetchedAt) : Infinity;
  if (ageMs >= CADENCES[feed.format.cadence].minAgeMs) await fetchFeed(parts, feed);
}

/** Schedules the feeds in the settings, fetches those that are due, and forgets all others. */
export async function startFeedJobs(boss: PgBoss, parts: WorkerParts): Promise<void> {
  // The exclusive policy allows one waiting or running job for each singleton key.
  await boss.createQueue(QUEUE, {
    policy: 'exclusive',
    retryLimit: 2,
    retryDelay: 10,
    retryBackoff: true,
    expireInSeconds: 120,
    deleteAfterSeconds: 3600,
  });

  const sources = parts.feeds.map(({ format }) => format.name);
  await parts.database.delete(feedErrors).where(notInArray(feedErrors.source, sources));
  for (const { name: source, cadence } of FEED_FORMATS) {
    if (sources.includes(source)) {
      await boss.schedule(
        QUEUE,
        CADENCES[cadence].cron,
        { source },
        { key: source, singletonKey: source },
      );
      await boss.send(QUEUE, { source }, { singletonKey: source });
    } else {
      await boss.unschedule(QUEUE, source);
    }
  }

  await consumeQueue<FeedJob>(boss, parts.logger, { queue: QUEUE, localConcurrency: 4 }, (job) =>
    fetchFeedIfDue(parts, job),
  );
}
