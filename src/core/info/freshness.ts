import type { InfoKind } from '../contract/info';
import { DAY_MS, MINUTE_MS, SECOND_MS, toMillis, type Instant } from '../time';

const LIVE_KINDS: readonly InfoKind[] = ['traffic', 'flight', 'tunnel', 'border'];

/** Lets a scheduled refresh finish, so that the label does not flash every interval. */
const REFRESH_GRACE_MS = 10 * SECOND_MS;

const MAX_REPORT_AGE_MS = 15 * MINUTE_MS;

export type StaleReason = 'offline' | 'fetchFailed' | 'feedQuiet' | 'expired';

interface FreshnessFacts {
  isOnline: boolean;
  hasFetchFailed: boolean;
  isQuiet: boolean;
  /** The time since the backend last confirmed the copy. Negative if the clock was set back. */
  ageMs: number;
}

export function getRefreshIntervalMs(kind: InfoKind): number {
  return LIVE_KINDS.includes(kind) ? 5 * MINUTE_MS : DAY_MS;
}

/** Whether a queue or journey time measured at `reportedAt` still describes the present. */
export function isReportCurrent(reportedAt: Instant | null, now: number): boolean {
  return reportedAt !== null && now - toMillis(reportedAt) < MAX_REPORT_AGE_MS;
}

/** Why the cached copy of `kind` is stale, or null while it is fresh. */
export function getStaleReason(kind: InfoKind, facts: FreshnessFacts): StaleReason | null {
  if (!facts.isOnline) return 'offline';
  if (facts.hasFetchFailed) return 'fetchFailed';
  if (facts.isQuiet) return 'feedQuiet';
  return Math.abs(facts.ageMs) > getRefreshIntervalMs(kind) + REFRESH_GRACE_MS ? 'expired' : null;
}
