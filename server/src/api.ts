import { sql } from 'drizzle-orm';
import { Hono } from 'hono';

import { buildAccountRoutes } from './account/routes';
import { buildAlertRoutes } from './alerts/routes';
import { buildAppleRoutes } from './apple/routes';
import { buildSessionRoutes, buildSignInRoutes } from './auth/routes';
import { requireSession } from './auth/sessions';
import { buildFareRoutes } from './fares/routes';
import { limitBodySize } from './http/bodySize';
import { ApiError, createErrorHandler } from './http/errors';
import { logRequests } from './http/requestLog';
import { buildInfoRoutes } from './info/routes';
import { limitSessionRequests } from './limits/sessionRequests';
import type { ApiParts } from './parts';
import { buildRecordRoutes } from './records/routes';

export function buildApi(parts: ApiParts): Hono {
  const api = new Hono();
  api.onError(createErrorHandler(parts.logger));
  api.notFound((context) => context.json({ error: 'not_found' }, 404));
  api.use(logRequests(parts.logger));
  api.use((context, next) => {
    // A phone's HTTP cache would keep a driver's records after the app has erased them.
    context.header('Cache-Control', 'no-store');
    return next();
  });
  api.on(['POST', 'PUT'], '*', limitBodySize);

  api.get('/health', async (context) => {
    await parts.database.execute(sql`select 1`).catch(() => {
      throw new ApiError(503, 'database_unavailable');
    });
    return context.json({ ok: true });
  });
  api.route('/', buildSignInRoutes(parts));
  api.route('/', buildAppleRoutes(parts));

  // Every route below this line needs a session.
  api.use(requireSession(parts), limitSessionRequests(parts));
  api.route('/', buildSessionRoutes(parts));
  api.route('/', buildRecordRoutes(parts));
  api.route('/', buildAccountRoutes(parts));
  api.route('/', buildFareRoutes(parts));
  api.route('/', buildInfoRoutes(parts));
  api.route('/', buildAlertRoutes(parts));
  return api;
}
