import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import { fromDrizzle, type PgBoss } from 'pg-boss';

import { SECOND_MS } from '@/core/time';

import { sendPushBatch, takePushBatches, type PushBatch } from '../alerts/fanOut';
import type { PushRelay } from '../alerts/relay';
import { consumeQueue, type WorkerParts } from './queue';

const QUEUE = 'push-batch';
const DISPATCH_INTERVAL_MS = SECOND_MS;

function dispatchAlerts(boss: PgBoss, { database, now }: WorkerParts): Promise<void> {
  return database.transaction(async (transaction) => {
    const jobs = (await takePushBatches(transaction, now())).map((data) => ({ data }));
    if (jobs.length > 0) await boss.insert(QUEUE, jobs, { db: fromDrizzle(transaction, sql) });
  });
}

/** Turns each new alert into batch jobs, and sends them. Returns a function that stops dispatch. */
export async function startPushJobs(
  boss: PgBoss,
  parts: WorkerParts,
  relay: PushRelay,
): Promise<() => Promise<void>> {
  const { database, logger, now } = parts;
  await boss.createQueue(QUEUE, {
    retryLimit: 10,
    retryDelay: 2,
    retryBackoff: true,
    retryDelayMax: 300,
    expireInSeconds: 120,
    deleteAfterSeconds: 3600,
  });
  await consumeQueue<PushBatch>(
    boss,
    logger,
    { queue: QUEUE, localConcurrency: 4, pollingIntervalSeconds: 0.5 },
    (batch) => sendPushBatch(database, relay, batch, now()),
  );

  let isStopped = false;
  async function dispatchUntilStopped(): Promise<void> {
    while (!isStopped) {
      await dispatchAlerts(boss, parts).catch((error: unknown) =>
        logger.error({ error }, 'alert dispatch failed'),
      );
      await sleep(DISPATCH_INTERVAL_MS);
    }
  }
  const dispatchLoop = dispatchUntilStopped();
  return () => {
    isStopped = true;
    return dispatchLoop;
  };
}
