import { createStore } from 'zustand/vanilla';

import { MINUTE_MS } from '@/core/time';
import type { RecordStore } from '@/db/recordStore';
import type { ReadableState } from '@/db/storedValue';

import type { Backend } from '../backend/backend';
import type { DevicePorts, Unsubscribe } from '../ports';
import { getRetryDelayMs } from './backoff';
import { downloadChanges, downloadRecent } from './download';
import { restoreLastRepeats } from './repeatedIncome';
import { requeueEntries } from './requeue';
import { listPendingEntries, uploadPending, type SyncOutcome } from './upload';

const POLL_INTERVAL_MS = MINUTE_MS;
/** Lets the screen draw a saved fare before its upload is prepared. */
const UPLOAD_DELAY_MS = 200;

interface UploadState {
  isSyncing: boolean;
  /** True while this phone may lack records: on a new phone, and after a quarantine. */
  isRestoring: boolean;
  hasFailed: boolean;
  lastSyncedAt: number | null;
}

export interface Sync extends ReadableState<UploadState> {
  /** Syncs at once, and from then on after writes, on reconnect, on resume and every minute. */
  start(): void;
  stop(): void;
  /** Uploads and downloads without waiting for the backoff. Never rejects. */
  syncNow(): Promise<void>;
  /** Queues the refused records again, then syncs. */
  retryRefused(): Promise<void>;
}

interface SyncParts {
  records: RecordStore;
  backend: Backend;
  ports: Pick<DevicePorts, 'clock' | 'random' | 'network' | 'lifecycle'>;
}

export function createSync({ records, backend, ports }: SyncParts): Sync {
  const { clock, random, network, lifecycle } = ports;
  const { setState, ...readable } = createStore<UploadState>(() => ({
    isSyncing: false,
    isRestoring: !records.getCheckpoint().isRestored,
    hasFailed: false,
    lastSyncedAt: null,
  }));
  let subscriptions: Unsubscribe[] = [];
  let cancelTimer: Unsubscribe | undefined;
  let failureCount = 0;
  let currentRun = Promise.resolve();
  let queuedRun: Promise<void> | undefined;

  async function exchangeRecords(): Promise<SyncOutcome> {
    const { isRestored, cursor } = records.getCheckpoint();
    if (!isRestored && cursor === 0) {
      const outcome = await downloadRecent(records, backend);
      if (outcome !== 'ok') return outcome;
    }
    const uploadOutcome = await uploadPending(records, backend);
    if (uploadOutcome !== 'ok' && uploadOutcome !== 'serverError') return uploadOutcome;
    const downloadOutcome = await downloadChanges(records, backend, clock);
    if (downloadOutcome !== 'ok') return downloadOutcome;
    // An old record that is pending is not known until the history has loaded.
    if (records.getState().history === 'failed') await records.loadHistory();
    await restoreLastRepeats(records);
    return uploadOutcome;
  }

  function scheduleRun(delayMs: number): void {
    cancelTimer?.();
    if (subscriptions.length > 0) cancelTimer = clock.schedule(() => void syncNow(), delayMs);
  }

  function scheduleNextRun(): void {
    if (failureCount > 0) scheduleRun(getRetryDelayMs(failureCount, random()));
    else if (listPendingEntries(records).length > 0) scheduleRun(UPLOAD_DELAY_MS);
    else if (lifecycle.isActive()) scheduleRun(POLL_INTERVAL_MS);
  }

  async function runOnce(): Promise<void> {
    queuedRun = undefined;
    setState({ isSyncing: true, isRestoring: !records.getCheckpoint().isRestored });
    // A rejection is a failed disk access. The records stay pending, so a retry is safe.
    const hasFailed = (await exchangeRecords().catch(() => null)) !== 'ok';
    failureCount = hasFailed ? failureCount + 1 : 0;
    setState(({ lastSyncedAt }) => ({
      isSyncing: false,
      isRestoring: !records.getCheckpoint().isRestored,
      hasFailed,
      lastSyncedAt: hasFailed ? lastSyncedAt : clock.now(),
    }));
    scheduleNextRun();
  }

  function syncNow(): Promise<void> {
    queuedRun ??= currentRun.then(runOnce);
    currentRun = queuedRun;
    return currentRun;
  }

  return {
    ...readable,
    syncNow,
    start() {
      subscriptions = [
        network.subscribe((isOnline) => {
          if (isOnline) void syncNow();
        }),
        // Timers stop in the background, so leaving the app is the last chance to upload.
        lifecycle.subscribe((isActive) => {
          if (isActive || listPendingEntries(records).length > 0) void syncNow();
        }),
        records.subscribe((state, previous) => {
          if (state.unreadableCount > previous.unreadableCount) void syncNow();
          const isIdle = failureCount === 0 && !readable.getState().isSyncing;
          if (isIdle && listPendingEntries(records).length > 0) scheduleRun(UPLOAD_DELAY_MS);
        }),
      ];
      void syncNow();
    },
    stop() {
      cancelTimer?.();
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    },
    async retryRefused() {
      await requeueEntries(records, records.getState().unsentEntries);
      await syncNow();
    },
  };
}
