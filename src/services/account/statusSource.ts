import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { SourceState } from '@/core/account/entitlement';
import { subscriptionStatusSchema, type SubscriptionStatus } from '@/core/contract/account';
import { openStoredValue, type ReadableState } from '@/db/storedValue';

import type { DriverContext } from '../context';
import { startRecurringTask } from './recurringTask';

const storedCheckSchema = subscriptionStatusSchema.extend({ checkedAt: z.number() }).nullable();

/** One source's subscription status, checked in the background and kept across launches. */
export interface StatusSource extends ReadableState<SourceState> {
  checkNow(): Promise<void>;
  /** Takes a status that came from a purchase or a restore. */
  recordStatus(status: SubscriptionStatus): Promise<void>;
  close(): void;
}

export async function openStatusSource(
  { ports, accountStorage }: DriverContext,
  storageKey: string,
  fetchStatus: () => Promise<SubscriptionStatus>,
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

  const checks = startRecurringTask(ports, async () => {
    const checkAtStart = readable.getState().lastGoodCheck;
    const status = await fetchStatus().catch((error: unknown) => {
      setState({ hasFailed: true });
      throw error;
    });
    // A purchase that completed during this check is newer than the check's answer.
    if (readable.getState().lastGoodCheck === checkAtStart) await recordStatus(status);
  });

  return { ...readable, checkNow: checks.runNow, recordStatus, close: checks.stop };
}
