import { MINUTE_MS } from '@/core/time';

import { buildDocument, buildElement, formatFeedTime } from './xml';

const INCIDENT_INTERVAL_MS = 10 * MINUTE_MS;
const OPEN_INCIDENT_COUNT = 4;

/** Road, direction and landmark, in Chinese and then in English. */
const LOCATIONS = [
  ['獅子山隧道', '九龍', '沙田入口', 'Lion Rock Tunnel', 'Kowloon', 'the Sha Tin portal'],
  ['彌敦道', '尖沙咀', '亞皆老街', 'Nathan Road', 'Tsim Sha Tsui', 'Argyle Street'],
  ['英皇道', '銅鑼灣', '糖水道', "King's Road", 'Causeway Bay', 'Tong Shui Road'],
  ['吐露港公路', '大埔', '科學園', 'Tolo Highway', 'Tai Po', 'Science Park'],
  ['長沙灣道', '美孚', '欽州街', 'Cheung Sha Wan Road', 'Mei Foo', 'Yen Chow Street'],
  ['皇后大道東', '跑馬地', '合和中心', "Queen's Road East", 'Happy Valley', 'Hopewell Centre'],
  ['觀塘繞道', '油塘', '九龍灣', 'Kwun Tong Bypass', 'Yau Tong', 'Kowloon Bay'],
  ['馬頭圍道', '紅磡', '落山道', 'Ma Tau Wai Road', 'Hung Hom', 'Lok Shan Road'],
] as const;

/** Every ten minutes one incident begins and the oldest is cleared. */
export function generateTraffic(now: number): string {
  const newestSlot = Math.floor(now / INCIDENT_INTERVAL_MS);
  const messages = LOCATIONS.flatMap(
    ([roadZh, boundZh, nearZh, roadEn, boundEn, nearEn], index) => {
      const age = (newestSlot - index) % LOCATIONS.length;
      if (age > OPEN_INCIDENT_COUNT) return [];
      const cause =
        index % 2
          ? { zh: '水管緊急維修', en: 'watermain emergency works' }
          : { zh: '交通意外', en: 'traffic accident' };
      const lanes =
        index % 4
          ? { zh: '慢線', en: 'the slow lane', verb: 'is' }
          : { zh: '全線', en: 'all lanes', verb: 'are' };
      return buildElement('message', {
        INCIDENT_NUMBER: `IN-${newestSlot - age}`,
        INCIDENT_STATUS_EN: age === OPEN_INCIDENT_COUNT ? 'CLOSED' : 'NEW',
        ANNOUNCEMENT_DATE: formatFeedTime((newestSlot - age) * INCIDENT_INTERVAL_MS),
        LOCATION_CN: roadZh,
        LOCATION_EN: roadEn,
        DIRECTION_CN: boundZh,
        DIRECTION_EN: boundEn,
        CONTENT_CN: `因${cause.zh}，${roadZh}(往${boundZh}方向)近${nearZh}的${lanes.zh}現已封閉。`,
        CONTENT_EN: `Due to ${cause.en}, ${lanes.en} of ${roadEn} (${boundEn} bound) near ${nearEn} ${lanes.verb} closed.`,
      });
    },
  );
  return buildDocument('list', messages);
}
