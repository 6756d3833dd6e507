import { useStore } from 'zustand';

import {
  getEntitlement,
  getSourceEntitlement,
  type Entitlement,
  type SourceState,
} from '@/core/account/entitlement';
import type { SubscriptionStatus } from '@/core/contract/account';
import { MINUTE_MS } from '@/core/time';
import { useNow } from '@/hooks/useNow';
import { useDriver } from '@/hooks/useServices';

export interface SubscriptionView {
  entitlement: Entitlement;
  activePurchase: SubscriptionStatus | null;
  activeGrant: SubscriptionStatus | null;
  /** Ads show only because an active status is too old. */
  isUnconfirmed: boolean;
}

export function useSubscription(): SubscriptionView {
  const { storeSource, grantSource } = useDriver().account.subscription;
  const now = useNow(MINUTE_MS);
  const store = useStore(storeSource);
  const grant = useStore(grantSource);
  const entitlement = getEntitlement([store, grant], now);
  const getActiveStatus = (source: SourceState): SubscriptionStatus | null =>
    getSourceEntitlement(source, now) === 'active' ? source.lastGoodCheck : null;
  return {
    entitlement,
    activePurchase: getActiveStatus(store),
    activeGrant: getActiveStatus(grant),
    isUnconfirmed:
      entitlement === 'inactive' && [store, grant].some((source) => source.lastGoodCheck?.active),
  };
}
