import { Hono } from 'hono';

import type { SignedInEnv } from '../auth/sessions';
import type { ApiParts } from '../parts';
import { listFareTables } from './fareTables';

export function buildFareRoutes({ database }: ApiParts): Hono<SignedInEnv> {
  const routes = new Hono<SignedInEnv>();
  routes.get('/fare-tables', async (context) => context.json(await listFareTables(database)));
  return routes;
}
