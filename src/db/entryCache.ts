import isEqual from 'fast-deep-equal';

import {
  CHECKPOINT_KEY,
  checkpointSchema,
  INITIAL_CHECKPOINT,
  type Checkpoint,
} from './checkpoint';
import { entrySchema, isRecordKey, type Entry } from './entries';
import { getMonthMarkerKey } from './historyOrder';
import { MAX_KEYS_PER_CALL, splitIntoBatches, type KeyValueStorage } from './keyValueStorage';
import { LAUNCH_INDEX_KEY, readLaunchIndex, updateLaunchIndex } from './launchIndex';
import { decodeStoredText, quarantineValue, readOrQuarantine } from './quarantine';

/** The in-memory copy of an account's stored records. Callers serialise `load` and `write`. */
export interface EntryCache {
  entries: ReadonlyMap<string, Entry>;
  getCheckpoint(): Checkpoint;
  /** Reads those of `keys` that are not in memory yet. */
  load(keys: readonly string[]): Promise<void>;
  /** Stores records and checkpoint atomically, and only then changes the memory. */
  write(changed: ReadonlyMap<string, Entry>, nextCheckpoint: Checkpoint): Promise<void>;
}

interface EntryCacheParts {
  storage: KeyValueStorage;
  now(): number;
  onEntry(key: string, entry: Entry): void;
}

export async function openEntryCache({
  storage,
  now,
  onEntry,
}: EntryCacheParts): Promise<EntryCache> {
  const entries = new Map<string, Entry>();
  let checkpoint =
    (await readOrQuarantine(storage, CHECKPOINT_KEY, checkpointSchema)) ?? INITIAL_CHECKPOINT;
  let launchIndex = await readLaunchIndex(storage, now());

  function cacheEntry(key: string, entry: Entry): void {
    entries.set(key, entry);
    onEntry(key, entry);
  }

  async function quarantineRecord(key: string, text: string): Promise<void> {
    // A download from cursor 0 brings back the server's copy of the record.
    const rewound = { ...checkpoint, cursor: 0, isRestored: false };
    await storage.setMany({ [CHECKPOINT_KEY]: JSON.stringify(rewound) });
    checkpoint = rewound;
    await quarantineValue(storage, key, text);
  }

  async function load(keys: readonly string[]): Promise<void> {
    const missingKeys = keys.filter((key) => !entries.has(key));
    for (const batch of splitIntoBatches(missingKeys, MAX_KEYS_PER_CALL)) {
      for (const [key, text] of Object.entries(await storage.getMany(batch))) {
        if (text === null) continue;
        const entry = decodeStoredText(text, entrySchema);
        if (entry) cacheEntry(key, entry);
        else await quarantineRecord(key, text);
      }
    }
  }

  await load(launchIndex?.keys ?? (await storage.getAllKeys()).filter(isRecordKey));

  return {
    entries,
    getCheckpoint: () => checkpoint,
    load,
    async write(changed, nextCheckpoint) {
      const nextIndex = updateLaunchIndex(launchIndex, entries, changed, now());
      const values: Record<string, string> = {};
      for (const [key, entry] of changed) {
        values[key] = JSON.stringify(entry);
        const markerKey = getMonthMarkerKey(entry);
        if (markerKey && markerKey !== getMonthMarkerKey(entries.get(key))) values[markerKey] = '';
      }
      if (nextIndex !== launchIndex) values[LAUNCH_INDEX_KEY] = JSON.stringify(nextIndex);
      if (!isEqual(nextCheckpoint, checkpoint))
        values[CHECKPOINT_KEY] = JSON.stringify(nextCheckpoint);
      if (Object.keys(values).length > 0) await storage.setMany(values);

      launchIndex = nextIndex;
      checkpoint = nextCheckpoint;
      for (const [key, entry] of changed) cacheEntry(key, entry);
    },
  };
}
