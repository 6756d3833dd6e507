import { Hono } from 'hono';
import { z } from 'zod';

import { ALERT_TOPICS } from '@/core/contract/alerts';
import { HOUR_MS, toInstant } from '@/core/time';
import { raiseAlert } from '@server/alerts/alerts';
import { createErrorHandler } from '@server/http/errors';
import { readJsonBody } from '@server/http/validation';
import type { ApiParts } from '@server/parts';

const SAMPLE_ALERTS = {
  traffic: {
    title: {
      zh: '全線封閉：海底隧道(往香港方向)',
      en: 'Closed: Cross-Harbour Tunnel (Hong Kong bound)',
    },
    body: {
      zh: '因交通意外，請改用東隧或西隧。',
      en: 'After an accident, use the Eastern or Western crossing.',
    },
  },
  airport: {
    title: { zh: '機場抵港高峰', en: 'Airport arrivals peak' },
    body: {
      zh: '未來一小時預計有 38 班客機抵港。',
      en: '38 passenger flights are due in the next hour.',
    },
  },
};

/** `POST /alerts {topic}` raises a sample alert for the workbench, and answers with it. */
export function buildSampleAlertRoutes({ database, logger, now }: ApiParts): Hono {
  return new Hono().onError(createErrorHandler(logger)).post('/alerts', async (context) => {
    const { topic } = await readJsonBody(context, z.object({ topic: z.enum(ALERT_TOPICS) }));
    const draft = { topic, ...SAMPLE_ALERTS[topic], expiresAt: toInstant(now() + HOUR_MS) };
    return context.json({ ...(await raiseAlert(database, draft, now())), isPushed: false });
  });
}
