import { MINUTE_MS, toWallClock } from '@/core/time';

import { createSeededRandom } from '../../sample/random';
import { buildDocument, buildElement, formatFeedTime } from './xml';

const READING_INTERVAL_MS = 2 * MINUTE_MS;

/** Minutes in free-flowing traffic, by origin and route. */
const JOURNEY_MINUTES = {
  H1: { CH: 5, EH: 9 },
  H2: { CH: 6, EH: 9, WH: 11 },
  H3: { CH: 7, WH: 10 },
  K02: { CH: 5, EH: 12 },
  K03: { CH: 7, EH: 13, WH: 10 },
  SJ1: { LRT: 8, SMT: 10, TSCA: 11 },
  SJ2: { TCT: 7, LRT: 10 },
  SJ4: { TKTL: 11, TKTM: 24 },
};

/** The hours from and to which each crossing reports a queue. */
const CROSSING_HOURS: Record<string, [number, number]> = {
  HGP: [0, 24],
  HZM: [0, 24],
  HYW: [7, 22],
  MKT: [7, 22],
  LSC: [6.5, 22.5],
  LWS: [6.5, 24],
  SBC: [6.5, 24],
  STK: [0, 0],
};
const OPEN_QUEUE_CODES = [0, 0, 0, 0, 1, 1, 2];
const CLOSED_QUEUE_CODE = 99;

export function generateJourneyTimes(now: number): string {
  const random = createSeededRandom(Math.floor(now / READING_INTERVAL_MS));
  const rows = Object.entries(JOURNEY_MINUTES).flatMap(([origin, routes]) =>
    Object.entries(routes).map(([route, minutes]) => {
      const delayMinutes = random.pickOne([0, 0, 1, 1, 2, 3, 6, 8, 14]);
      return buildElement('jtis_journey_time', {
        LOCATION_ID: origin,
        DESTINATION_ID: route,
        CAPTURE_DATE: formatFeedTime(now),
        JOURNEY_TYPE: 1,
        JOURNEY_DATA: minutes + delayMinutes,
        COLOUR_ID: 3 - Math.floor(delayMinutes / 5),
      });
    }),
  );
  return buildDocument('jtis_journey_list', rows);
}

export function generateQueues(now: number): string {
  const random = createSeededRandom(Math.floor(now / (5 * READING_INTERVAL_MS)));
  const hour = toWallClock(now).hour() + toWallClock(now).minute() / 60;
  const queues = Object.entries(CROSSING_HOURS).map(([code, [opens, closes]]) => {
    const pickCode = (): number =>
      hour >= opens && hour < closes ? random.pickOne(OPEN_QUEUE_CODES) : CLOSED_QUEUE_CODE;
    return [code, { arrQueue: pickCode(), depQueue: pickCode() }];
  });
  return JSON.stringify(Object.fromEntries(queues));
}
