import { SECOND_MS } from '../time';
import { MAX_FIX_INTERVAL_S } from './fix';

const GOOD_ACCURACY_M = 20;

export type SignalQuality = 'searching' | 'good' | 'weak' | 'lost';

export interface LastUsableFix {
  /** By the phone's clock. */
  receivedAtMs: number;
  accuracyM: number | null;
}

export function rateSignal(lastFix: LastUsableFix | null, nowMs: number): SignalQuality {
  if (!lastFix) return 'searching';
  if (nowMs - lastFix.receivedAtMs > MAX_FIX_INTERVAL_S * SECOND_MS) return 'lost';
  return (lastFix.accuracyM ?? 0) <= GOOD_ACCURACY_M ? 'good' : 'weak';
}
