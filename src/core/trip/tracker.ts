import { measureDistanceM, type Coordinates } from '../geo';
import { isGap, measureIntervalS, measureSpeedMps, WAITING_SPEED_MPS, type Fix } from './fix';
import {
  filterFix,
  INITIAL_FIX_FILTER,
  isJump,
  listUnconfirmedFixes,
  type FixFilter,
} from './fixFilter';
import { addStretch, INITIAL_ODOMETER, readOdometer, skipJump, type Odometer } from './odometer';
import {
  getDriftRadiusM,
  MAX_HALF_WINDOW_S,
  measureStretch,
  readReportedSpeedMps,
} from './stretch';

/** In whole metres and seconds. */
export interface TripTotals {
  distanceM: number;
  waitingS: number;
  /** The part of `distanceM` that is straight lines across gaps. */
  estimatedM: number;
}

export const ZERO_TOTALS: TripTotals = { distanceM: 0, waitingS: 0, estimatedM: 0 };

export interface Gap {
  from: Coordinates;
  to: Coordinates;
}

/** Turns fixes into totals. It holds only the last seconds of fixes, so each costs the same. */
export interface Tracker {
  filter: FixFilter;
  odometer: Odometer;
  /** The recent accepted fixes since the last gap or jump. */
  recentFixes: Fix[];
  /** The stretches up to this time are in `odometer`. Later ones wait for their smoothing window. */
  measuredUntilMs: number;
  estimatedM: number;
  lastGap: Gap | null;
}

export const INITIAL_TRACKER: Tracker = {
  filter: INITIAL_FIX_FILTER,
  odometer: INITIAL_ODOMETER,
  recentFixes: [],
  measuredUntilMs: -Infinity,
  estimatedM: 0,
  lastGap: null,
};

/** Measures the stretches that end at least `lagS` before `latest`. */
function measureStretches(tracker: Tracker, latest: Fix, lagS: number): Tracker {
  const { recentFixes } = tracker;
  let { odometer, measuredUntilMs } = tracker;
  recentFixes.forEach((to, index) => {
    const from = recentFixes[index - 1];
    if (!from || to.timeMs <= measuredUntilMs || measureIntervalS(to, latest) < lagS) return;
    odometer = addStretch(odometer, measureStretch(from, to, recentFixes));
    measuredUntilMs = to.timeMs;
  });
  return { ...tracker, odometer, measuredUntilMs };
}

function crossGap(tracker: Tracker, from: Fix, to: Fix): Tracker {
  const distanceM = measureSpeedMps(from, to) < WAITING_SPEED_MPS ? 0 : measureDistanceM(from, to);
  const durationS = measureIntervalS(from, to);
  const driftRadiusM = getDriftRadiusM(to);
  const stretch = { distanceM, reportedM: 0, durationS, heldS: 0, position: to, driftRadiusM };
  return {
    ...tracker,
    odometer: addStretch(tracker.odometer, stretch),
    estimatedM: tracker.estimatedM + (distanceM < driftRadiusM ? 0 : distanceM),
    lastGap: { from, to },
  };
}

function addAcceptedFix(tracker: Tracker, fix: Fix): Tracker {
  const previous = tracker.recentFixes.at(-1);
  if (!previous) return { ...tracker, recentFixes: [fix] };

  if (!isGap(previous, fix) && !isJump(previous, fix)) {
    const retained = tracker.recentFixes.filter(
      (recent) => measureIntervalS(recent, previous) <= 3 * MAX_HALF_WINDOW_S,
    );
    return measureStretches(
      { ...tracker, recentFixes: [...retained, fix] },
      fix,
      MAX_HALF_WINDOW_S,
    );
  }

  const flushed = { ...measureStretches(tracker, previous, 0), recentFixes: [fix] };
  if (!isJump(previous, fix)) return crossGap(flushed, previous, fix);
  const durationS = isGap(previous, fix) ? 0 : measureIntervalS(previous, fix);
  const reportedMps = readReportedSpeedMps(previous, fix) ?? 0;
  return { ...flushed, odometer: skipJump(flushed.odometer, previous, durationS, reportedMps) };
}

export function trackFix(tracker: Tracker, fix: Fix): Tracker {
  const { filter, accepted } = filterFix(tracker.filter, fix);
  return accepted.reduce(addAcceptedFix, { ...tracker, filter });
}

/** The totals if the trip ended now. Later fixes can revise the last few seconds. */
export function readTotals(tracker: Tracker): TripTotals {
  const completed = listUnconfirmedFixes(tracker.filter).reduce(addAcceptedFix, tracker);
  const latest = completed.recentFixes.at(-1);
  if (!latest) return ZERO_TOTALS;
  const { odometer, estimatedM } = measureStretches(completed, latest, 0);
  const { distanceM, waitingS } = readOdometer(odometer, latest);
  return {
    distanceM: Math.round(distanceM),
    waitingS: Math.round(waitingS),
    estimatedM: Math.round(estimatedM),
  };
}
