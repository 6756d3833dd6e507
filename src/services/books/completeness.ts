import { toMillis, type Time } from '@/core/time';
import type { RecordStore } from '@/db/recordStore';

import type { Sync } from '../sync/sync';

/** Resolves once the state holds every shift from `since` on. By default, every record. */
export async function loadHistorySince(
  records: RecordStore,
  since: Time = -Infinity,
): Promise<void> {
  const isLoaded = (): boolean => records.getState().completeSince <= toMillis(since);
  if (isLoaded()) return;
  let unsubscribe: (() => void) | undefined;
  const periodLoad = new Promise<void>((resolve) => {
    unsubscribe = records.subscribe(() => {
      if (isLoaded()) resolve();
    });
  });
  await Promise.race([records.loadHistory(), periodLoad]).finally(unsubscribe);
}

/**
 * Loads the history from `since` on, and downloads any records that this phone is known to lack.
 * Resolves to false if some may still be missing, and rejects if the history cannot be read.
 */
export async function loadAllRecords(
  records: RecordStore,
  sync: Sync,
  since?: Time,
): Promise<boolean> {
  // A damaged shift is read in its own month's turn, which clears `isRestored`.
  await loadHistorySince(records, since);
  if (records.getCheckpoint().isRestored) return true;
  await sync.syncNow();
  return !sync.getState().hasFailed;
}
