import { pickText } from '@/core/contract/bilingual';
import type { InfoItem, InfoItemOf } from '@/core/contract/info';
import { HOUR_MS, toInstant } from '@/core/time';

import { hashContent } from '../info/items';
import type { AlertDraft } from './alerts';

const ALERT_LIFETIME_MS = 2 * HOUR_MS;
const MAX_ALERTS_PER_IMPORT = 3;

type Traffic = InfoItemOf<'traffic'>;

function listMajorClosures(items: InfoItem[]): Traffic[] {
  return items
    .filter((item) => item.kind === 'traffic')
    .filter((item) => item.status === 'incident' && item.isMajorRoad && item.closure !== null);
}

/** The older feed has no lasting id for an incident, so the road and direction also identify it. */
function isSameIncident(left: Traffic, right: Traffic): boolean {
  return left.id === right.id || pickText(left.title, 'en') === pickText(right.title, 'en');
}

function getSubjectKey(item: Traffic): string {
  return `${item.closure} closure ${hashContent(pickText(item.title, 'en'))}`;
}

function buildAlert(item: Traffic, now: number): AlertDraft {
  const isFull = item.closure === 'full';
  return {
    subjectKey: getSubjectKey(item),
    topic: 'traffic',
    title: {
      zh: `${isFull ? '全線封閉' : '部分行車線封閉'}：${pickText(item.title, 'zh-Hant')}`,
      en: `${isFull ? 'Closed' : 'Lane closure'}: ${pickText(item.title, 'en')}`,
    },
    body: item.body,
    itemId: item.id,
    expiresAt: toInstant(now + ALERT_LIFETIME_MS),
  };
}

/** Alerts for closures that are new, or have grown from some lanes to all. Full ones come first. */
export function findNewClosures(previous: InfoItem[], next: InfoItem[], now: number): AlertDraft[] {
  const known = listMajorClosures(previous);
  const isKnown = (item: Traffic): boolean =>
    known.some(
      (earlier) =>
        isSameIncident(earlier, item) && (earlier.closure === 'full' || item.closure === 'partial'),
    );
  return listMajorClosures(next)
    .filter((item) => !isKnown(item))
    .sort((left, right) => Number(right.closure === 'full') - Number(left.closure === 'full'))
    .slice(0, MAX_ALERTS_PER_IMPORT)
    .map((item) => buildAlert(item, now));
}

/** The subject keys of closures in `previous` that are over, or no longer as described, in `next`. */
export function findEndedClosures(previous: InfoItem[], next: InfoItem[]): string[] {
  const current = listMajorClosures(next);
  return listMajorClosures(previous)
    .filter(
      (earlier) =>
        !current.some((item) => isSameIncident(earlier, item) && item.closure === earlier.closure),
    )
    .map(getSubjectKey);
}
