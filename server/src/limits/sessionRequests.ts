import type { MiddlewareHandler } from 'hono';

import { MINUTE_MS } from '@/core/time';

import type { SignedInEnv } from '../auth/sessions';
import { ApiError } from '../http/errors';
import type { ApiParts } from '../parts';
import { incrementCounter, type RateLimit } from './rateCounters';

/** Above what a phone reaches when it uploads ten years of shifts again after a restore. */
export const MAX_REQUESTS_PER_MINUTE = 6000;

/** Each process reports to the shared counter once per batch, so ordinary use never writes to it. */
export const REQUEST_BATCH_SIZE = 100;

const REQUEST_BATCHES: RateLimit = {
  name: 'request-batches',
  maxCount: MAX_REQUESTS_PER_MINUTE / REQUEST_BATCH_SIZE,
  windowMs: MINUTE_MS,
};

export function limitSessionRequests({ database, now }: ApiParts): MiddlewareHandler<SignedInEnv> {
  const usageByToken = new Map<string, { requestCount: number; isOverLimit: boolean }>();
  let windowEnd = 0;

  return async (context, next) => {
    const time = now();
    if (time >= windowEnd) {
      usageByToken.clear();
      windowEnd = time + MINUTE_MS;
    }
    const { tokenHash } = context.get('session');
    const usage = usageByToken.get(tokenHash) ?? { requestCount: 0, isOverLimit: false };
    usageByToken.set(tokenHash, usage);
    usage.requestCount += 1;
    if (usage.requestCount % REQUEST_BATCH_SIZE === 0) {
      const batchCount = await incrementCounter(database, REQUEST_BATCHES, tokenHash, time);
      usage.isOverLimit = batchCount > REQUEST_BATCHES.maxCount;
    }
    if (usage.isOverLimit) throw new ApiError(429, 'rate_limited');
    await next();
  };
}
