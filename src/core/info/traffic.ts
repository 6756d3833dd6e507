import type { InfoItemOf } from '../contract/info';
import { toMillis } from '../time';
import { sortByKeys } from './sorting';

export type TrafficItem = InfoItemOf<'traffic'>;

/** Incidents before notices; among them full closures, then major roads, then the latest. */
export function listCurrentTraffic(items: readonly TrafficItem[], now: number): TrafficItem[] {
  const current = items.filter(
    ({ status, validTo }) => status !== 'cleared' && (validTo === null || toMillis(validTo) > now),
  );
  return sortByKeys(current, (item) => [
    item.status === 'incident' ? 0 : 1,
    item.closure === 'full' ? 0 : 1,
    item.isMajorRoad ? 0 : 1,
    -toMillis(item.validFrom ?? 0),
  ]);
}
