import type { RecordStore } from '@/db/recordStore';

import type { Sync } from '../sync/sync';

/**
 * Loads the history, and downloads any records that this phone is known to lack. Resolves to
 * false if some may still be missing, and rejects if the history cannot be read.
 *
 * Even a short period waits for the whole history, because only then is every damaged record found.
 */
export async function loadAllRecords(records: RecordStore, sync: Sync): Promise<boolean> {
  await records.loadHistory();
  if (records.getCheckpoint().isRestored) return true;
  await sync.syncNow();
  return !sync.getState().hasFailed;
}
