import type { Banner } from '../contract/account';
import { MINUTE_MS, toMillis } from '../time';

/** Slow, because a change on a dashboard phone draws the driver's eye. */
const ROTATION_INTERVAL_MS = 10 * MINUTE_MS;

/** The unexpired banner whose turn it is, or undefined if there is none. */
export function selectBanner(banners: readonly Banner[], now: number): Banner | undefined {
  const unexpired = banners.filter(({ expiresAt }) => !expiresAt || toMillis(expiresAt) > now);
  return unexpired[Math.floor(now / ROTATION_INTERVAL_MS) % unexpired.length];
}
