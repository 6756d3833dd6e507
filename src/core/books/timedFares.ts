import type { IncomeLine, Shift } from '../contract/shift';
import { excludeDeleted } from '../shifts/totals';
import { SECOND_MS, toMillis, type Instant } from '../time';

/** Less than it takes to stop a shift and type a total. */
const SAVE_DELAY_TOLERANCE_MS = 2 * SECOND_MS;

export interface TimedFare extends Pick<IncomeLine, 'amountHkd'> {
  atMs: number;
}

/** False for a line added to a closed shift, whose `at` is the shift's end. */
export function isDuringShift(at: Instant, shift: Shift): boolean {
  return at >= shift.startAt && (shift.endAt === null || at < shift.endAt);
}

/**
 * The fares that were logged as they happened, earliest first.
 *
 * A total added after Stop falls inside the shift if the end is later moved forward. It then
 * follows every real fare, and its `updatedAt` is later than its `at`, so trailing lines with a
 * save delay are dropped. The median delay is the baseline, because `at` is by the phone's clock
 * and `updatedAt` by the server's.
 */
export function selectTimedFares(shift: Shift): TimedFare[] {
  const fares = excludeDeleted(shift.incomeLines)
    .filter((line) => isDuringShift(line.at, shift))
    .map(({ amountHkd, at, updatedAt }) => {
      const atMs = toMillis(at);
      return { amountHkd, atMs, saveDelayMs: toMillis(updatedAt) - atMs };
    })
    .sort((first, second) => first.atMs - second.atMs);

  const delaysMs = fares.map((fare) => fare.saveDelayMs).sort((first, second) => first - second);
  const medianDelayMs = delaysMs[Math.floor((delaysMs.length - 1) / 2)] ?? 0;
  const lastIndex = fares.findLastIndex(
    (fare) => fare.saveDelayMs <= medianDelayMs + SAVE_DELAY_TOLERANCE_MS,
  );
  return fares.slice(0, lastIndex + 1);
}
