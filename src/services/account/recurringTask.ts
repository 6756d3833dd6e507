import { HOUR_MS } from '@/core/time';
import { createTaskQueue } from '@/db/taskQueue';

import type { DevicePorts, Unsubscribe } from '../ports';
import { getRetryDelayMs } from '../sync/backoff';

/** A phone in a dashboard mount can stay in the foreground for days. */
const REPEAT_INTERVAL_MS = HOUR_MS;

export interface RecurringTask {
  /** Resolves once a run that started after this call has ended. Never rejects. */
  runNow(): Promise<void>;
  stop(): void;
}

/** Runs `task` at once, on resume, on reconnect and hourly, and with backoff after a rejection. */
export function startRecurringTask(
  { clock, random, network, lifecycle }: DevicePorts,
  task: () => Promise<void>,
): RecurringTask {
  const enqueue = createTaskQueue();
  let queuedRun: Promise<void> | undefined;
  let cancelTimer: Unsubscribe | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function runOnce(): Promise<void> {
    queuedRun = undefined;
    cancelTimer?.();
    if (isStopped) return;
    failureCount = await task().then(
      () => 0,
      () => failureCount + 1,
    );
    const delayMs = failureCount > 0 ? getRetryDelayMs(failureCount, random()) : REPEAT_INTERVAL_MS;
    if (!isStopped) cancelTimer = clock.schedule(() => void runNow(), delayMs);
  }

  function runNow(): Promise<void> {
    queuedRun ??= enqueue(runOnce);
    return queuedRun;
  }

  const subscriptions = [network, lifecycle].map((source) =>
    source.subscribe((isAvailable) => {
      if (isAvailable) void runNow();
    }),
  );
  void runNow();

  return {
    runNow,
    stop() {
      isStopped = true;
      cancelTimer?.();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
