import {
  isGap,
  isUsableFix,
  MAX_SPEED_MPS,
  measureIntervalS,
  measureSpeedMps,
  type Fix,
} from './fix';

/** Also bounds the size of the smoothing window on a receiver faster than 1 Hz. */
const MIN_FIX_INTERVAL_S = 0.5;

/** This many fixes that agree with each other outvote the anchor. */
const JUMP_QUORUM = 3;

/** Drops inaccurate, repeated and disordered fixes, and isolated jumps. */
export interface FixFilter {
  /** The last accepted fix. */
  anchor: Fix | null;
  /** Fixes that agree with each other but do not directly follow the anchor. */
  candidates: Fix[];
}

interface FilterResult {
  filter: FixFilter;
  accepted: Fix[];
}

export const INITIAL_FIX_FILTER: FixFilter = { anchor: null, candidates: [] };

export function isJump(from: Fix, to: Fix): boolean {
  return measureSpeedMps(from, to) > MAX_SPEED_MPS;
}

function isContinuation(anchor: Fix, candidate: Fix | undefined, fix: Fix): boolean {
  if (isGap(anchor, fix) || isJump(anchor, fix)) return false;
  // As time passes any offset implies a legal speed, so a far better match with `candidate` wins.
  return !candidate || measureSpeedMps(candidate, fix) > measureSpeedMps(anchor, fix) / 2;
}

export function filterFix(filter: FixFilter, fix: Fix): FilterResult {
  const { anchor, candidates } = filter;
  const candidate = candidates.at(-1);
  const accept = (accepted: Fix[]): FilterResult => ({
    filter: { anchor: fix, candidates: [] },
    accepted,
  });
  const defer = (deferred: Fix[]): FilterResult => ({
    filter: { anchor, candidates: deferred },
    accepted: [],
  });

  const isLate = anchor && measureIntervalS(anchor, fix) < MIN_FIX_INTERVAL_S;
  const isRepeat = candidate && Math.abs(measureIntervalS(candidate, fix)) < MIN_FIX_INTERVAL_S;
  if (!isUsableFix(fix) || isLate || isRepeat) return { filter, accepted: [] };

  if (anchor && isContinuation(anchor, candidate, fix)) return accept([fix]);
  if (!candidate || isJump(candidate, fix)) return defer([fix]);
  // A lone first fix before a gap is typically the system's cached position from an earlier trip.
  if (!anchor) return accept(isGap(candidate, fix) ? [fix] : [candidate, fix]);

  const agreeing = [...candidates, fix];
  const needsQuorum = isJump(anchor, candidates[0] ?? fix);
  return needsQuorum && agreeing.length < JUMP_QUORUM ? defer(agreeing) : accept(agreeing);
}

/** The fix that ends a gap and that no later fix has confirmed yet, if there is one. */
export function listUnconfirmedFixes({ anchor, candidates }: FixFilter): Fix[] {
  return candidates.slice(0, 1).filter((candidate) => anchor && !isJump(anchor, candidate));
}
