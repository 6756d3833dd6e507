import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/** Trusts only the `X-Forwarded-For` entries that the operator's own proxies appended. */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const forwarded = context.req.header('x-forwarded-for')?.split(',') ?? [];
  const hops = [...forwarded, getConnInfo(context).remote.address ?? 'unknown'];
  return (hops.at(-1 - trustedProxyCount) ?? hops[0] ?? '').trim();
}
