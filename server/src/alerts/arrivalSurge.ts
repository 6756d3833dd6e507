import type { InfoItem } from '@/core/contract/info';
import { formatClockTime, HOUR_MS, toInstant, toMillis } from '@/core/time';

import type { AlertDraft } from './alerts';

const HALF_HOUR_MS = HOUR_MS / 2;
const LOOKAHEAD_HALF_HOURS = 4;
const MIN_ARRIVAL_COUNT = 15;
const MIN_RATIO_TO_AVERAGE = 1.5;
const AVERAGE_HOURS_BEFORE = 6;
const AVERAGE_HOURS_AFTER = 18;

/** An alert for the busiest hour that starts within two hours, if it is well above the average. */
export function findArrivalSurge(items: InfoItem[], now: number): AlertDraft | undefined {
  const arrivalTimes = items
    .filter((item) => item.kind === 'flight')
    .filter((flight) => flight.status !== 'cancelled')
    .map((flight) => toMillis(flight.estimatedAt ?? flight.scheduledAt));
  const countArrivals = (from: number, to: number): number =>
    arrivalTimes.filter((time) => time >= from && time < to).length;

  const firstStart = Math.ceil(now / HALF_HOUR_MS) * HALF_HOUR_MS;
  const { start, count } = Array.from({ length: LOOKAHEAD_HALF_HOURS }, (_, index) => {
    const start = firstStart + index * HALF_HOUR_MS;
    return { start, count: countArrivals(start, start + HOUR_MS) };
  }).reduce((busiest, hour) => (hour.count > busiest.count ? hour : busiest));

  const hourlyAverage =
    countArrivals(now - AVERAGE_HOURS_BEFORE * HOUR_MS, now + AVERAGE_HOURS_AFTER * HOUR_MS) /
    (AVERAGE_HOURS_BEFORE + AVERAGE_HOURS_AFTER);
  if (count < MIN_ARRIVAL_COUNT || count < hourlyAverage * MIN_RATIO_TO_AVERAGE) return undefined;

  const period = `${formatClockTime(start)}–${formatClockTime(start + HOUR_MS)}`;
  return {
    subjectKey: 'arrival surge',
    topic: 'airport',
    title: { zh: `機場抵港高峰 ${period}`, en: `Airport arrivals peak ${period}` },
    body: {
      zh: `該小時預計有 ${count} 班客機抵港。`,
      en: `${count} passenger flights are due in that hour.`,
    },
    expiresAt: toInstant(start + HOUR_MS),
  };
}
