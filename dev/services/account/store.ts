import { Hono } from 'hono';

import { NO_SUBSCRIPTION, type SubscriptionStatus } from '@/core/contract/account';
import { DAY_MS, toInstant } from '@/core/time';
import type { Plan, PurchaseResult } from '@/services/account/ports';

export type StoreOutcome = PurchaseResult['outcome'] | 'declined';

const PLAN: Plan = { productId: 'no_ads_monthly', displayPrice: 'HK$28', period: 'month' };

/** A store with one customer. Its purchase outlives a reinstall, until the dev server stops. */
export function buildStoreRoutes(now: () => number): Hono {
  let status: SubscriptionStatus = NO_SUBSCRIPTION;
  let outcome: StoreOutcome = 'purchased';

  return new Hono()
    .get('/plan', (context) => context.json(PLAN))
    .get('/subscription', (context) => context.json(status))
    .delete('/subscription', (context) => {
      status = NO_SUBSCRIPTION;
      return context.json(status);
    })
    .post('/purchases', async (context) => {
      const { productId } = await context.req.json<{ productId: string }>();
      if (productId !== PLAN.productId) return context.json({ error: 'unknown_product' }, 404);
      if (outcome === 'declined') return context.json({ error: 'payment_declined' }, 402);
      if (outcome === 'purchased') {
        status = { active: true, productId, expiresAt: toInstant(now() + 30 * DAY_MS) };
      }
      return context.json({ outcome, status });
    })
    .get('/outcome', (context) => context.json({ outcome }))
    .put('/outcome', async (context) => {
      ({ outcome } = await context.req.json<{ outcome: StoreOutcome }>());
      return context.json({ outcome });
    });
}
