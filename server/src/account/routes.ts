import { Hono } from 'hono';

import type { SignedInEnv } from '../auth/sessions';
import type { ApiParts } from '../parts';

export function buildAccountRoutes(parts: ApiParts): Hono<SignedInEnv> {
  return new Hono<SignedInEnv>();
}
