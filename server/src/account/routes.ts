import { randomUUID } from 'node:crypto';

import { Hono } from 'hono';

import { feedbackSchema } from '@/core/contract/account';
import { toInstant } from '@/core/time';

import type { SignedInEnv } from '../auth/sessions';
import { readJsonBody } from '../http/validation';
import type { ApiParts } from '../parts';
import { listBanners } from './banners';
import { deleteAccount } from './deletion';
import { saveFeedback } from './feedback';
import { readSubscription } from './subscriptions';

const feedbackRequestSchema = feedbackSchema.partial({ id: true, createdAt: true });

export function buildAccountRoutes(parts: ApiParts): Hono<SignedInEnv> {
  const { database, now } = parts;
  return new Hono<SignedInEnv>()
    .get('/subscription', async (context) =>
      context.json(await readSubscription(database, context.get('session').userId, now())),
    )
    .get('/banners', async (context) =>
      context.json({ banners: await listBanners(database, now()) }),
    )
    .post('/feedback', async (context) => {
      const request = await readJsonBody(context, feedbackRequestSchema);
      const message = { id: randomUUID(), createdAt: toInstant(now()), ...request };
      await saveFeedback(database, context.get('session').userId, message, now());
      return context.json({ ok: true });
    })
    .delete('/account', async (context) => {
      await deleteAccount(parts, context.get('session').userId);
      return context.json({ ok: true });
    });
}
