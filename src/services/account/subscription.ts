import { NO_SUBSCRIPTION, subscriptionStatusSchema } from '@/core/contract/account';

import type { DriverContext } from '../context';
import { openStatusSource, type StatusSource } from './statusSource';

export type StoreProblem =
  'cancelled' | 'pending' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed';

export interface Subscription {
  /** What the phone's store says. */
  storeSource: StatusSource;
  /** What the operator has granted on the server. */
  grantSource: StatusSource;
  /** Checks both sources. Never rejects. */
  checkNow(): Promise<void>;
  /** Resolves to null once the subscription is active. */
  purchasePlan(productId: string): Promise<StoreProblem | null>;
  /** Resolves to null once the subscription is active. */
  restorePurchase(): Promise<StoreProblem | null>;
  close(): void;
}

export async function openSubscription(context: DriverContext): Promise<Subscription> {
  const { billing } = context.ports;
  const [storeSource, grantSource] = await Promise.all([
    openStatusSource(context, 'storeSubscription', async () =>
      billing ? billing.getStatus().catch(() => null) : NO_SUBSCRIPTION,
    ),
    openStatusSource(context, 'grantedSubscription', async () => {
      const reply = await context.backend.send({
        method: 'GET',
        path: '/subscription',
        replySchema: subscriptionStatusSchema,
      });
      return reply.kind === 'ok' ? reply.value : null;
    }),
  ]);

  return {
    storeSource,
    grantSource,
    async checkNow() {
      await Promise.all([storeSource.checkNow(), grantSource.checkNow()]);
    },
    async purchasePlan(productId) {
      const result = await billing?.purchase(productId).catch(() => undefined);
      if (result?.outcome !== 'purchased') return result?.outcome ?? 'purchaseFailed';
      await storeSource.recordStatus(result.status);
      return null;
    },
    async restorePurchase() {
      const status = await billing?.restore().catch(() => undefined);
      if (!status) return 'restoreFailed';
      await storeSource.recordStatus(status);
      return status.active ? null : 'nothingToRestore';
    },
    close() {
      storeSource.close();
      grantSource.close();
    },
  };
}
