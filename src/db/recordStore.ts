import { createStore } from 'zustand/vanilla';

import { RECORD_RULES, type RecordByKind, type RecordKind } from '@/core/sync/recordKinds';
import { ensureAfter, type Instant } from '@/core/time';

import type { Checkpoint } from './checkpoint';
import { getEntryKey, toRecordKey, type Entry, type EntryOf, type UploadMark } from './entries';
import { openEntryCache } from './entryCache';
import { upgradeFormat } from './formatUpgrades';
import { orderHistory } from './historyOrder';
import { splitIntoBatches, type KeyValueStorage } from './keyValueStorage';
import { LAUNCH_WINDOW_MS } from './launchIndex';
import { dismissUnreadableRecords, listUnreadableRecords } from './quarantine';
import { applyEntries, EMPTY_RECORD_STATE, type RecordState } from './recordState';
import type { ReadableState } from './storedValue';
import { createTaskQueue } from './taskQueue';

/** Small enough that a fare logged during the history load does not wait noticeably. */
const HISTORY_BATCH_SIZE = 10;
/** Screens get the history in stages of this many records, newest first. */
const HISTORY_STAGE_SIZE = 200;

export interface RecordTransaction {
  /** The state before this transaction. */
  state: RecordState;
  /** Fields set here are stored together with the staged records. */
  checkpointChanges: Partial<Checkpoint>;
  /** Reads many records in one storage call, ahead of `get`. */
  preload(kind: RecordKind, ids: readonly string[]): Promise<void>;
  get<Kind extends RecordKind>(kind: Kind, id: string): Promise<EntryOf<Kind> | undefined>;
  /** Stages a record, marked pending unless `upload` says otherwise. */
  put<Kind extends RecordKind>(kind: Kind, record: RecordByKind[Kind], upload?: UploadMark): void;
  /** A stamp by the server's clock that is later than `previous`. */
  createStamp(previous?: Instant): Instant;
}

export interface RecordStore extends ReadableState<RecordState> {
  /** Runs `change` in the write queue, stores what it staged atomically, then publishes it. */
  transact<Result>(change: (transaction: RecordTransaction) => Promise<Result>): Promise<Result>;
  /** Loads the records that launch left out. A call after a failure tries again. */
  loadHistory(): Promise<void>;
  /** Starts that load gently: it awaits `pause` between batches, until `loadHistory` is called. */
  prefetchHistory(pause: () => Promise<void>): void;
  /** Sets `unreadableCount` to 0. The quarantined values stay on disk. */
  dismissUnreadable(): Promise<void>;
  /** Every loaded record, tombstones included. */
  listEntries(): Entry[];
  getCheckpoint(): Checkpoint;
  /** Waits for queued writes and rejects all later ones. */
  close(): Promise<void>;
}

export async function openRecordStore(
  storage: KeyValueStorage,
  now: () => number,
): Promise<RecordStore> {
  const { setState, ...readable } = createStore<RecordState>(() => ({
    ...EMPTY_RECORD_STATE,
    completeSince: now() - LAUNCH_WINDOW_MS,
  }));
  const enqueue = createTaskQueue();
  const unpublished = new Map<string, Entry>();
  const unsent = new Map<string, Entry>();
  let historyLoad: Promise<void> | undefined;
  let pauseBetweenBatches: (() => Promise<void>) | undefined;
  let endPause: (() => void) | undefined;
  let isClosed = false;

  await upgradeFormat(storage);
  const cache = await openEntryCache({
    storage,
    now,
    onEntry(key, entry) {
      unpublished.set(key, entry);
      if (entry.upload === 'uploaded') unsent.delete(key);
      else unsent.set(key, entry);
    },
  });

  function enqueueWhileOpen<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueue(() => (isClosed ? Promise.reject(new Error('Record store is closed')) : task()));
  }

  function publishEntries(): void {
    if (unpublished.size === 0) return;
    const lists = applyEntries(readable.getState(), [...unpublished.values()]);
    unpublished.clear();
    setState({ ...lists, unsentEntries: [...unsent.values()] });
  }

  async function loadMissing(keys: string[]): Promise<void> {
    if (readable.getState().history !== 'loaded') await cache.load(keys);
  }

  function beginTransaction(staged: Map<string, Entry>): RecordTransaction {
    return {
      state: readable.getState(),
      checkpointChanges: {},
      preload: (kind, ids) => loadMissing(ids.map((id) => toRecordKey(kind, id))),
      async get<Kind extends RecordKind>(kind: Kind, id: string) {
        const key = toRecordKey(kind, id);
        await loadMissing([key]);
        return (staged.get(key) ?? cache.entries.get(key)) as EntryOf<Kind> | undefined;
      },
      put(kind, record, upload = 'pending') {
        // An invalid record would be quarantined at the next launch, so it must fail now.
        if (upload === 'pending') RECORD_RULES[kind].schema.parse(record);
        staged.set(getEntryKey({ kind, record }), { kind, record, upload } as Entry);
      },
      createStamp: (previous) =>
        ensureAfter(now() + cache.getCheckpoint().clockOffsetMs, previous ?? 0),
    };
  }

  function waitBetweenBatches(): Promise<void> {
    return new Promise((resolve) => {
      endPause = resolve;
      if (pauseBetweenBatches) void pauseBetweenBatches().then(resolve);
      else resolve();
    });
  }

  async function readHistory(): Promise<void> {
    try {
      setState({ history: 'loading' });
      const order = orderHistory(await storage.getAllKeys());
      for (const stage of splitIntoBatches(order, HISTORY_STAGE_SIZE)) {
        publishEntries();
        const loadedSince = stage[0]?.startedBefore ?? Infinity;
        setState((state) => ({ completeSince: Math.min(state.completeSince, loadedSince) }));
        for (const batch of splitIntoBatches(stage, HISTORY_BATCH_SIZE)) {
          await enqueueWhileOpen(() => cache.load(batch.map((item) => item.key)));
          if (batch.at(-1) !== order.at(-1)) await waitBetweenBatches();
        }
      }
      const unreadableCount = (await listUnreadableRecords(storage)).length;
      publishEntries();
      setState({ history: 'loaded', completeSince: -Infinity, unreadableCount });
    } catch (error) {
      historyLoad = undefined;
      setState({ history: 'failed' });
      throw error;
    }
  }

  publishEntries();
  return {
    ...readable,
    transact: (change) =>
      enqueueWhileOpen(async () => {
        const staged = new Map<string, Entry>();
        const transaction = beginTransaction(staged);
        const result = await change(transaction);
        await cache.write(staged, { ...cache.getCheckpoint(), ...transaction.checkpointChanges });
        if (staged.size > 0) publishEntries();
        return result;
      }),
    loadHistory() {
      pauseBetweenBatches = undefined;
      endPause?.();
      return (historyLoad ??= readHistory());
    },
    prefetchHistory(pause) {
      if (historyLoad) return;
      pauseBetweenBatches = pause;
      historyLoad = readHistory();
      // A failure shows as `history: 'failed'`, where the screens offer a retry.
      historyLoad.catch(() => undefined);
    },
    dismissUnreadable: () =>
      enqueueWhileOpen(async () => {
        await dismissUnreadableRecords(storage);
        setState({ unreadableCount: 0 });
      }),
    listEntries: () => [...cache.entries.values()],
    getCheckpoint: cache.getCheckpoint,
    close: () =>
      enqueue(async () => {
        isClosed = true;
      }),
  };
}
