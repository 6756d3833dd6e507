import { Hono } from 'hono';

import type { ApiParts } from '../parts';

export function buildAppleRoutes(parts: ApiParts): Hono {
  return new Hono();
}
