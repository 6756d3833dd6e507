import { Hono } from 'hono';

import type { SignedInEnv } from '../auth/sessions';
import type { ApiParts } from '../parts';

export function buildInfoRoutes(parts: ApiParts): Hono<SignedInEnv> {
  return new Hono<SignedInEnv>();
}
