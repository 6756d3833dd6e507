import type { DevicePorts, Unsubscribe } from './ports';
import { getRetryDelayMs } from './sync/backoff';

export interface Poller {
  /** Runs the task now, or joins the run in progress. Never rejects. */
  poll(): Promise<void>;
  /** Runs the task after the run in progress, which may have read outdated input. */
  pollAgain(): Promise<void>;
  /** Runs the task unless the last run succeeded within `maxAgeMs`. */
  pollIfOlderThan(maxAgeMs: number): Promise<void>;
  /** Polls at the interval while the app is active, until the returned function is called. */
  watch(): Unsubscribe;
  stop(): void;
}

/** `task` resolves to whether it succeeded. While watched, a failure is retried with backoff. */
export function createPoller(
  { clock, lifecycle, network, random }: DevicePorts,
  intervalMs: number,
  task: () => Promise<boolean>,
): Poller {
  let watcherCount = 0;
  let failureCount = 0;
  let finishedAt = -Infinity;
  let isStopped = false;
  let currentRun: Promise<void> | null = null;
  let cancelTimer: Unsubscribe | undefined;

  const getAgeMs = (): number => Math.abs(clock.now() - finishedAt);

  function scheduleNextRun(): void {
    cancelTimer?.();
    if (isStopped || watcherCount === 0 || !lifecycle.isActive()) return;
    const waitMs = failureCount > 0 ? getRetryDelayMs(failureCount, random()) : intervalMs;
    const remainingMs = waitMs - getAgeMs();
    if (remainingMs <= 0) void poll();
    else cancelTimer = clock.schedule(() => void poll(), remainingMs);
  }

  async function runTask(): Promise<void> {
    const hasSucceeded = await task().catch(() => false);
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    finishedAt = clock.now();
    currentRun = null;
    scheduleNextRun();
  }

  async function poll(): Promise<void> {
    if (!isStopped) await (currentRun ??= runTask());
  }

  /** A new watcher, a resume or a reconnection ends the backoff. */
  function reschedule(): void {
    if (failureCount > 0) finishedAt = -Infinity;
    scheduleNextRun();
  }

  const subscriptions = [lifecycle.subscribe(reschedule), network.subscribe(reschedule)];

  return {
    poll,
    async pollAgain() {
      await currentRun;
      await poll();
    },
    async pollIfOlderThan(maxAgeMs) {
      if (failureCount > 0 || getAgeMs() >= maxAgeMs) await poll();
    },
    watch() {
      watcherCount += 1;
      reschedule();
      return () => {
        watcherCount -= 1;
        scheduleNextRun();
      };
    },
    stop() {
      isStopped = true;
      cancelTimer?.();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
