import { NO_SUBSCRIPTION, subscriptionStatusSchema } from '@/core/contract/account';

import type { DriverContext } from '../context';
import type { PurchaseResult } from './ports';
import { sendOrThrow } from './sendOrThrow';
import { openStatusSource, type StatusSource } from './statusSource';

export type PurchaseOutcome = PurchaseResult['outcome'] | 'purchaseFailed';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed';

export interface Subscription {
  /** What the phone's store says. */
  storeSource: StatusSource;
  /** What the operator has granted on the server. */
  grantSource: StatusSource;
  purchasePlan(productId: string): Promise<PurchaseOutcome>;
  restorePurchase(): Promise<RestoreOutcome>;
  close(): void;
}

export async function openSubscription(context: DriverContext): Promise<Subscription> {
  const { billing } = context.ports;
  const [storeSource, grantSource] = await Promise.all([
    openStatusSource(
      context,
      'storeSubscription',
      async () => billing?.getStatus() ?? NO_SUBSCRIPTION,
    ),
    openStatusSource(context, 'grantedSubscription', () =>
      sendOrThrow(context.backend, {
        method: 'GET',
        path: '/subscription',
        replySchema: subscriptionStatusSchema,
      }),
    ),
  ]);

  return {
    storeSource,
    grantSource,
    async purchasePlan(productId) {
      const result = await billing?.purchase(productId).catch(() => undefined);
      if (result?.outcome === 'purchased') await storeSource.recordStatus(result.status);
      return result?.outcome ?? 'purchaseFailed';
    },
    async restorePurchase() {
      const status = await billing?.restore().catch(() => undefined);
      if (!status) return 'restoreFailed';
      await storeSource.recordStatus(status);
      return status.active ? 'restored' : 'nothingToRestore';
    },
    close() {
      storeSource.close();
      grantSource.close();
    },
  };
}
