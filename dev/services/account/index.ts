import type { Hono } from 'hono';

import type { ApiParts } from '@server/parts';

/** Adds the stand-in store and Apple issuer to `standIns`, and returns the API's parts for them. */
export async function mountAccountStandIns(
  standIns: Hono,
  standInsUrl: string,
  now: () => number,
): Promise<Pick<ApiParts, never>> {
  return {};
}
