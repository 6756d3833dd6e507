import { deleteExpiredData } from './cleanUp';
import { startFeedJobs } from './feedJobs';
import { startPushJobs } from './pushJobs';
import { consumeQueue, openQueue, type WorkerParts } from './queue';

const CLEAN_UP_QUEUE = 'clean-up';

export interface Worker {
  /** Lets running jobs finish. */
  close(): Promise<void>;
}

/** Any number of workers can share one database: the queue gives each job to one of them. */
export async function startWorker(parts: WorkerParts): Promise<Worker> {
  const boss = await openQueue(parts);
  await startFeedJobs(boss, parts);
  const stopDispatch = parts.relay && (await startPushJobs(boss, parts, parts.relay));

  await boss.createQueue(CLEAN_UP_QUEUE, { policy: 'exclusive' });
  await boss.schedule(CLEAN_UP_QUEUE, '0 * * * *');
  await boss.send(CLEAN_UP_QUEUE);
  await consumeQueue(boss, parts.logger, { queue: CLEAN_UP_QUEUE }, () =>
    deleteExpiredData(parts.database, parts.now()),
  );

  return {
    async close() {
      await stopDispatch?.();
      await boss.stop();
    },
  };
}
