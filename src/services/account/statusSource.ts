import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { SourceState } from '@/core/account/entitlement';
import { subscriptionStatusSchema, type SubscriptionStatus } from '@/core/contract/account';
import { HOUR_MS } from '@/core/time';
import { openStoredValue, type ReadableState } from '@/db/storedValue';

import type { DriverContext } from '../context';
import { createPoller } from '../poller';

/** A phone in a dashboard mount can go for days with no launch or resume. */
const CHECK_INTERVAL_MS = HOUR_MS;

const storedCheckSchema = subscriptionStatusSchema.extend({ checkedAt: z.number() }).nullable();

/** One source's subscription status, checked at launch and on resume, and kept across launches. */
export interface StatusSource extends ReadableState<SourceState> {
  checkNow(): Promise<void>;
  /** Takes a status that came from a purchase or a restore. */
  recordStatus(status: SubscriptionStatus): Promise<void>;
  close(): void;
}

/** `fetchStatus` resolves to null if the check failed. */
export async function openStatusSource(
  { ports, accountStorage }: DriverContext,
  storageKey: string,
  fetchStatus: () => Promise<SubscriptionStatus | null>,
): Promise<StatusSource> {
  const stored = await openStoredValue(accountStorage, storageKey, storedCheckSchema, null);
  const { setState, ...readable } = createStore<SourceState>(() => ({
    lastGoodCheck: stored.getState(),
    hasFailed: false,
  }));

  async function recordStatus(status: SubscriptionStatus): Promise<void> {
    const lastGoodCheck = { ...status, checkedAt: ports.clock.now() };
    setState({ lastGoodCheck, hasFailed: false });
    // A full disk must not make a paid purchase look failed. The next check stores it again.
    await stored.update(() => lastGoodCheck).catch(() => undefined);
  }

  const poller = createPoller(ports, CHECK_INTERVAL_MS, async () => {
    const checkAtStart = readable.getState().lastGoodCheck;
    const status = await fetchStatus();
    // A purchase that completed during this check is newer than the check's answer.
    if (readable.getState().lastGoodCheck !== checkAtStart) return true;
    if (status) await recordStatus(status);
    else setState({ hasFailed: true });
    return status !== null;
  });
  poller.watch();
  const unsubscribe = ports.lifecycle.subscribe((isActive) => {
    if (isActive) void poller.poll();
  });

  return {
    ...readable,
    checkNow: poller.pollAgain,
    recordStatus,
    close() {
      unsubscribe();
      poller.stop();
    },
  };
}
