import type { Hono } from 'hono';

import { createAppleClient } from '@server/apple/client';
import type { ApiParts } from '@server/parts';

import { createAppleIssuer } from './appleIssuer';
import { buildStoreRoutes } from './store';

/** Adds the stand-in store and Apple issuer to `standIns`, and returns the API's parts for them. */
export async function mountAccountStandIns(
  standIns: Hono,
  standInsUrl: string,
  now: () => number,
): Promise<Pick<ApiParts, 'apple'>> {
  const appleIssuer = createAppleIssuer(`${standInsUrl}/apple`, now);
  standIns.route('/apple', appleIssuer.routes);
  standIns.route('/store', buildStoreRoutes(now));
  return { apple: createAppleClient(appleIssuer.clientSettings, now) };
}
