import {
  combineDateAndTime,
  formatClockTime,
  formatIsoDate,
  HOUR_MS,
  MINUTE_MS,
  toMillis,
  toWallClock,
} from '@/core/time';

import { createSeededRandom } from '../../sample/random';

const ARRIVALS_BY_HOUR = [
  9, 5, 3, 2, 4, 12, 16, 14, 12, 14, 18, 22, 26, 28, 36, 26, 24, 24, 26, 28, 30, 38, 28, 18,
];
const AIRLINES = ['CX', 'CX', 'CX', 'UO', 'UO', 'HX', 'HB', 'MU', 'CI', '5J'];
const CODE_SHARE_AIRLINES = ['JL', 'BA', 'QF', 'QR', 'AC'];
const ORIGINS =
  'TPE PVG PEK NRT HND KIX ICN SIN BKK MNL KUL SGN HGH TFU XMN SYD MEL LHR CDG DXB SFO YVR'.split(
    ' ',
  );
const DELAY_MINUTES = [-20, -12, -6, -3, 0, 2, 5, 9, 16, 45];

function describeStatus(index: number, date: string, arrivesAt: number, now: number): string {
  if (index % 97 === 96) return 'Cancelled';
  if (arrivesAt - now > 5 * HOUR_MS) return '';
  if (arrivesAt > now && index % 41 === 40) return 'Delayed';
  const suffix =
    formatIsoDate(arrivesAt) === date ? '' : toWallClock(arrivesAt).format(' (DD/MM/YYYY)');
  const time = formatClockTime(arrivesAt) + suffix;
  if (arrivesAt > now) return `Est at ${time}`;
  return now - arrivesAt < 10 * MINUTE_MS ? `Landed ${time}` : `At gate ${time}`;
}

/** The same timetable on every `date`, with each flight's status as of `now`. */
export function generateArrivals(now: number, date: string): string {
  const random = createSeededRandom(1);
  const midnight = toMillis(combineDateAndTime(date, '00:00'));
  const list = ARRIVALS_BY_HOUR.flatMap((count, hour) =>
    Array.from(
      { length: count },
      () => midnight + hour * HOUR_MS + random.nextInt(0, 11) * 5 * MINUTE_MS,
    ),
  )
    .sort((left, right) => left - right)
    .map((scheduledAt, index) => {
      const arrivesAt = scheduledAt + random.pickOne(DELAY_MINUTES) * MINUTE_MS;
      const flight = [
        { no: `${random.pickOne(AIRLINES)} ${String(index * 2 + 1).padStart(3, '0')}` },
      ];
      if (index % 3 === 0)
        flight.push({ no: `${random.pickOne(CODE_SHARE_AIRLINES)} ${7000 + index}` });
      const belt = random.nextInt(2, 16);
      const hasBelt = arrivesAt - now < 2 * HOUR_MS;
      const hall = belt < 10 ? 'A' : 'B';
      return {
        time: formatClockTime(scheduledAt),
        flight,
        status: describeStatus(index, date, arrivesAt, now),
        origin: [random.pickOne(ORIGINS)],
        baggage: hasBelt ? String(belt) : '',
        hall: hasBelt ? hall : '',
      };
    });
  return JSON.stringify([{ date, arrival: true, cargo: false, list }]);
}
