import type { SubscriptionStatus } from '../contract/account';
import { DAY_MS } from '../time';

const STATUS_LIFETIME_MS = 7 * DAY_MS;

interface StatusCheck extends SubscriptionStatus {
  checkedAt: number;
}

/** What the phone knows from one source of subscriptions: the store, or the operator's grants. */
export interface SourceState {
  lastGoodCheck: StatusCheck | null;
  /** Whether the latest check since launch failed. */
  hasFailed: boolean;
}

/** `unknown` lasts until a check ends. It shows no ad, so none flashes at a subscriber. */
export type Entitlement = 'active' | 'inactive' | 'unknown';

export function getSourceEntitlement(source: SourceState, now: number): Entitlement {
  const { lastGoodCheck, hasFailed } = source;
  if (lastGoodCheck?.active === false) return 'inactive';
  // The absolute value keeps a clock that was set back from extending the status without limit.
  if (lastGoodCheck && Math.abs(now - lastGoodCheck.checkedAt) <= STATUS_LIFETIME_MS) {
    return 'active';
  }
  return hasFailed ? 'inactive' : 'unknown';
}

/** Any one source removes ads. */
export function getEntitlement(sources: readonly SourceState[], now: number): Entitlement {
  const entitlements = sources.map((source) => getSourceEntitlement(source, now));
  if (entitlements.includes('active')) return 'active';
  return entitlements.includes('unknown') ? 'unknown' : 'inactive';
}
