import { measureDistanceM, type Coordinates } from '../geo';
import { SECOND_MS } from '../time';

const MPS_PER_KMH = 1 / 3.6;

const MAX_ACCURACY_M = 50;
export const MAX_SPEED_MPS = 150 * MPS_PER_KMH;
export const WAITING_SPEED_MPS = 5 * MPS_PER_KMH;

/** A longer interval between two fixes is a gap. */
export const MAX_FIX_INTERVAL_S = 10;

/** One reading of the phone's position. */
export interface Fix extends Coordinates {
  /** Milliseconds since the Unix epoch, by the receiver's clock. */
  timeMs: number;
  /** Null where the receiver reports none. */
  accuracyM: number | null;
  /** Null or negative where the receiver reports none. Android can also report a false 0. */
  speedMps: number | null;
}

/** iOS marks an invalid position with a negative accuracy. */
export function isUsableFix({ timeMs, lat, lng, accuracyM }: Fix): boolean {
  const isAccurate = accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M);
  return isAccurate && Number.isFinite(timeMs) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function measureIntervalS(from: Fix, to: Fix): number {
  return (to.timeMs - from.timeMs) / SECOND_MS;
}

export function isGap(from: Fix, to: Fix): boolean {
  return measureIntervalS(from, to) > MAX_FIX_INTERVAL_S;
}

/** The speed that the two positions imply. Infinite unless `to` is later than `from`. */
export function measureSpeedMps(from: Fix, to: Fix): number {
  const intervalS = measureIntervalS(from, to);
  return intervalS > 0 ? measureDistanceM(from, to) / intervalS : Infinity;
}
