import { isUsableFix } from '@/core/trip/fix';
import type { LastUsableFix } from '@/core/trip/signal';
import {
  INITIAL_TRACKER,
  readTotals,
  trackFix,
  type Gap,
  type TripTotals,
} from '@/core/trip/tracker';
import { addTotals } from '@/core/trip/trip';

import type { PhoneContext } from '../context';
import type { Unsubscribe } from '../ports';
import { openFixStream } from './fixStream';

interface TrackingListener {
  onProgress(totals: TripTotals, lastFix: LastUsableFix): void;
  onGap(gap: Gap): void;
  /** Nothing is measured from now until the app is on screen again. */
  onPause(): void;
}

/** Measures onwards from `initialTotals`. Positions stay in this closure, and only for seconds. */
export function startTracking(
  context: PhoneContext,
  initialTotals: TripTotals,
  listener: TrackingListener,
): Promise<Unsubscribe> {
  const { clock } = context.ports;
  let earlierTotals = initialTotals;
  let tracker = INITIAL_TRACKER;

  return openFixStream(context, {
    onFix(fix) {
      if (!isUsableFix(fix)) return;
      const previousGap = tracker.lastGap;
      tracker = trackFix(tracker, fix);
      listener.onProgress(addTotals(earlierTotals, readTotals(tracker)), {
        receivedAtMs: clock.now(),
        accuracyM: fix.accuracyM,
      });
      if (tracker.lastGap && tracker.lastGap !== previousGap) listener.onGap(tracker.lastGap);
    },
    onPause() {
      earlierTotals = addTotals(earlierTotals, readTotals(tracker));
      tracker = INITIAL_TRACKER;
      listener.onPause();
    },
  });
}
