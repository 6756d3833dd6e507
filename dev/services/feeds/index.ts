import { fetchFeed } from '@server/feeds/fetchFeed';
import { startWorker, type Worker } from '@server/jobs/startWorker';
import type { ApiParts } from '@server/parts';

import { startFeedServer } from './feedServer';
import { loadReferenceData } from './referenceData';

/** Loads the reference data, then runs the production worker against a stand-in feed server. */
export async function startDevFeeds(parts: ApiParts, databaseUrl: string): Promise<Worker> {
  await loadReferenceData(parts);
  const feedServer = await startFeedServer(parts.now);
  // The worker would do this within seconds. Waiting for it fills the cards before the app opens.
  await Promise.allSettled(feedServer.feeds.map((feed) => fetchFeed(parts, feed)));
  const worker = await startWorker({ ...parts, databaseUrl, feeds: feedServer.feeds });
  return {
    async close() {
      await worker.close();
      await feedServer.close();
    },
  };
}
