import { Hono } from 'hono';

import type { SignedInEnv } from '../auth/sessions';
import type { ApiParts } from '../parts';

export function buildFareRoutes(parts: ApiParts): Hono<SignedInEnv> {
  return new Hono<SignedInEnv>();
}
