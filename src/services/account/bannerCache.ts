import { bannerListSchema, type BannerList } from '@/core/contract/account';
import { MINUTE_MS } from '@/core/time';
import { openStoredValue, type ReadableState } from '@/db/storedValue';

import type { DriverContext } from '../context';
import { startRecurringTask } from './recurringTask';
import { sendOrThrow } from './sendOrThrow';

/** A driver resumes the app at every fare, which is too often to fetch banners. */
const MIN_FETCH_INTERVAL_MS = 30 * MINUTE_MS;

export interface BannerCache extends ReadableState<BannerList> {
  close(): void;
}

export async function openBannerCache(context: DriverContext): Promise<BannerCache> {
  const { ports, phoneStorage, backend } = context;
  const { update, ...readable } = await openStoredValue(phoneStorage, 'banners', bannerListSchema, {
    banners: [],
  });
  let fetchedAt = -Infinity;

  const fetches = startRecurringTask(ports, async () => {
    if (Math.abs(ports.clock.now() - fetchedAt) < MIN_FETCH_INTERVAL_MS) return;
    const list = await sendOrThrow(backend, {
      method: 'GET',
      path: '/banners',
      replySchema: bannerListSchema,
    });
    await update(() => list);
    fetchedAt = ports.clock.now();
  });

  return { ...readable, close: fetches.stop };
}
