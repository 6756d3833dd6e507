import { infoItemSchema } from '@/core/contract/info';

import { toHongKongInstant } from './records';

let nextId = 0;

/** Milliseconds since the epoch for a Hong Kong `YYYY-MM-DD HH:mm`. */
export const parseHongKongTime = (text) => Date.parse(toHongKongInstant(text));

/** A valid InfoItem. `fields` needs only those of the kind's own fields that have no default. */
export function buildInfoItem(kind, fields = {}) {
  nextId += 1;
  return infoItemSchema.parse({
    kind,
    id: `item-${nextId}`,
    title: { en: `Item ${nextId}` },
    fetchedAt: '2027-01-07T00:00:00.000Z',
    ...fields,
  });
}

/** An `http` port that answers `GET /info` from `itemsByKind`, and has no other route. */
export function createInfoHttp(itemsByKind) {
  const http = {
    itemsByKind,
    updatedAt: '2027-01-07T00:00:00.000Z',
    isReachable: true,
    queries: [],
    async request({ url, params }) {
      if (url === '/info') http.queries.push(params);
      if (url !== '/info' || !http.isReachable) throw new Error('No network');
      const { kind, since } = params;
      const { updatedAt } = http;
      const list = since === updatedAt ? {} : { items: http.itemsByKind[kind] ?? [], credits: [] };
      return {
        status: 200,
        data: { kind, updatedAt, fetchedAt: updatedAt, isQuiet: false, ...list },
      };
    },
  };
  return http;
}
