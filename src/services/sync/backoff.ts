import { MINUTE_MS, SECOND_MS } from '@/core/time';

const MIN_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Exponential backoff from 2 s to 5 min. `jitter` is in [0, 1), and `failureCount` from 1. */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const baseMs = Math.min(MIN_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS / 2);
  return baseMs * (1 + jitter);
}
