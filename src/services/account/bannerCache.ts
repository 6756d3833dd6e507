import { bannerListSchema, type BannerList } from '@/core/contract/account';
import { HOUR_MS } from '@/core/time';
import { openStoredValue, type ReadableState } from '@/db/storedValue';

import type { DriverContext } from '../context';
import { createPoller } from '../poller';

const FETCH_INTERVAL_MS = HOUR_MS;

export interface BannerCache extends ReadableState<BannerList> {
  close(): void;
}

export async function openBannerCache(context: DriverContext): Promise<BannerCache> {
  const { ports, phoneStorage, backend } = context;
  const { update, ...readable } = await openStoredValue(phoneStorage, 'banners', bannerListSchema, {
    banners: [],
  });

  const poller = createPoller(ports, FETCH_INTERVAL_MS, async () => {
    const reply = await backend.send({
      method: 'GET',
      path: '/banners',
      replySchema: bannerListSchema,
    });
    if (reply.kind === 'ok') await update(() => reply.value);
    return reply.kind === 'ok';
  });
  poller.watch();

  return { ...readable, close: poller.stop };
}
