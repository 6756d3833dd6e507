import { createStore } from 'zustand/vanilla';

import { findNextBooking, getLockScreenSpan, selectUpcoming } from '@/core/bookings/schedule';
import type { Booking } from '@/core/contract/booking';
import { HOUR_MS } from '@/core/time';
import type { ReadableState } from '@/db/storedValue';
import { createTaskQueue } from '@/db/taskQueue';

import type { DriverContext } from '../context';
import type { NotificationAccess } from '../notifications/access';
import type { Unsubscribe } from '../ports';
import { openLockScreen } from './lockScreen';
import { createReminders } from './reminders';

/** A run at least this often refills the pending reminders as earlier ones fire. */
const MAX_RUN_INTERVAL_MS = HOUR_MS;

/** Keeps the system's reminders and the lock screen equal to what the bookings call for. */
export interface Reconciler extends ReadableState<{ haveRemindersFailed: boolean }> {
  /** Resolves after a run that began no earlier than this call. It never rejects. */
  reconcile(): Promise<void>;
  scheduleTestReminder(): Promise<void>;
  /** Removes every reminder, and ends the live activity. */
  close(): Promise<void>;
}

/** The time until the lock screen must change, or until the next periodic run. */
function getNextRunDelay(nextBooking: Booking, now: number): number {
  const { startMs, endMs } = getLockScreenSpan(nextBooking);
  return Math.min((now < startMs ? startMs : endMs) - now, MAX_RUN_INTERVAL_MS);
}

export async function startReconciler(
  context: DriverContext,
  access: NotificationAccess,
  areRemindersOn: ReadableState<boolean>,
): Promise<Reconciler> {
  const { records, i18n } = context;
  const { clock, lifecycle } = context.ports;
  const reminders = createReminders(context, access);
  const lockScreen = await openLockScreen(context);
  const { setState, ...readable } = createStore(() => ({ haveRemindersFailed: false }));
  const enqueue = createTaskQueue();
  let queuedRun: Promise<void> | undefined;
  let cancelTimer: Unsubscribe | undefined;
  let isClosed = false;

  async function reconcileReminders(bookings: readonly Booking[]): Promise<void> {
    await access.refresh();
    const isPermissionNeeded =
      access.getState().permission === 'undetermined' && findNextBooking(bookings, clock.now());
    // Not awaited, since the question can stay open for long. Its answer starts another run.
    if (isPermissionNeeded && lifecycle.isActive()) {
      access.requestPermission().catch(() => setState({ haveRemindersFailed: true }));
    }
    await reminders.reconcile(selectUpcoming(bookings, clock.now()));
  }

  async function runOnce(): Promise<void> {
    queuedRun = undefined;
    const bookings = isClosed ? [] : records.getState().bookings;
    const nextBooking = findNextBooking(bookings, clock.now());
    cancelTimer?.();
    if (nextBooking) {
      cancelTimer = clock.schedule(reconcile, getNextRunDelay(nextBooking, clock.now()));
    }
    // A lock screen that fails is skipped without comment.
    const [remindersResult] = await Promise.allSettled([
      reconcileReminders(areRemindersOn.getState() ? bookings : []),
      lockScreen.reconcile(nextBooking),
    ]);
    setState({ haveRemindersFailed: remindersResult.status === 'rejected' });
  }

  function reconcile(): Promise<void> {
    return (queuedRun ??= enqueue(runOnce));
  }

  i18n.on('languageChanged', reconcile);
  const subscriptions: Unsubscribe[] = [
    () => i18n.off('languageChanged', reconcile),
    records.subscribe((state, previous) => state.bookings !== previous.bookings && reconcile()),
    lifecycle.subscribe((isActive) => isActive && reconcile()),
    areRemindersOn.subscribe(reconcile),
    access.subscribe(reconcile),
  ];
  void reconcile();

  return {
    ...readable,
    reconcile,
    scheduleTestReminder: reminders.scheduleTest,
    close() {
      isClosed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      return reconcile();
    },
  };
}
