import type { Coordinates } from '../geo';

/** One reading of the phone's position. */
export interface Fix extends Coordinates {
  /** Milliseconds since the Unix epoch, by the receiver's clock. */
  timeMs: number;
  /** Null where the receiver reports none. */
  accuracyM: number | null;
  /** Null or negative where the receiver reports none. Android can also report a false 0. */
  speedMps: number | null;
}
