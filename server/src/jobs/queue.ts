import { PgBoss, type WorkOptions } from 'pg-boss';
import type { Logger } from 'pino';

import type { PushRelay } from '../alerts/relay';
import type { Feed } from '../feeds/settings';
import { ImportError } from '../info/importError';
import type { ApiParts } from '../parts';

const QUEUE_CONNECTION_COUNT = 4;

/** What an entry point hands to `startWorker`. */
export interface WorkerParts extends Pick<ApiParts, 'database' | 'logger' | 'now'> {
  databaseUrl: string;
  feeds: Feed[];
  /** Without a relay, alerts reach only the phones that poll. */
  relay?: PushRelay;
}

export function openQueue({ databaseUrl, logger }: WorkerParts): Promise<PgBoss> {
  const boss = new PgBoss({ connectionString: databaseUrl, max: QUEUE_CONNECTION_COUNT });
  boss.on('error', (error) => logger.error({ error }, 'job queue failed'));
  return boss.start();
}

/** Runs `handleJob` for each job of a queue. pg-boss retries a failed job but does not log it. */
export async function consumeQueue<Data>(
  boss: PgBoss,
  logger: Logger,
  { queue, ...options }: WorkOptions & { queue: string },
  handleJob: (data: Data) => Promise<void>,
): Promise<void> {
  await boss.work<Data>(queue, options, async (jobs: { data: Data }[]) => {
    try {
      for (const job of jobs) await handleJob(job.data);
    } catch (error) {
      // `fetchFeed` has logged a refused feed with its cause.
      if (!(error instanceof ImportError)) logger.error({ queue, error }, 'job failed');
      throw error;
    }
  });
}
