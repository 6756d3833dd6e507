import { fareTablesSchema, type FareTable } from '@/core/contract/fareTable';
import { HOUR_MS } from '@/core/time';
import { openStoredValue, type ReadableState } from '@/db/storedValue';

import type { DriverContext } from '../context';

const MAX_AGE_ON_RESUME_MS = HOUR_MS;

export interface FareTableCache extends ReadableState<FareTable[]> {
  /** Fetches the tables unless a fetch succeeded within `maxAgeMs`. A failure keeps the cached ones. */
  refresh(maxAgeMs: number): Promise<void>;
  close(): void;
}

/** The published tables, fetched at launch, on resume and when the network returns. */
export async function openFareTableCache({
  ports,
  phoneStorage,
  backend,
}: DriverContext): Promise<FareTableCache> {
  const { clock, lifecycle, network } = ports;
  const { update, ...tables } = await openStoredValue(
    phoneStorage,
    'fareTables',
    fareTablesSchema,
    [],
  );
  let fetchedAtMs = -Infinity;

  async function refresh(maxAgeMs: number): Promise<void> {
    if (Math.abs(clock.now() - fetchedAtMs) < maxAgeMs) return;
    const reply = await backend.send({
      method: 'GET',
      path: '/fare-tables',
      replySchema: fareTablesSchema,
    });
    if (reply.kind !== 'ok') return;
    try {
      await update(() => reply.value);
      fetchedAtMs = clock.now();
    } catch {
      // `fetchedAtMs` is unchanged, so the next trigger fetches and stores again.
    }
  }

  const subscriptions = [lifecycle, network].map((source) =>
    source.subscribe((isAvailable) => {
      if (isAvailable) void refresh(MAX_AGE_ON_RESUME_MS);
    }),
  );
  void refresh(0);

  return { ...tables, refresh, close: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
}
