import { buildInfoItem, parseHongKongTime } from '../../../../test/support/infoItems';
import { DAY_MS, MINUTE_MS, toInstant } from '../../time';
import { listCrossings } from '../border';
import { listEvents } from '../events';
import { getStaleReason } from '../freshness';
import { findFastestJourneys, listJourneyBoards } from '../journeys';
import { listCurrentTraffic } from '../traffic';

const NOW = parseHongKongTime('2027-01-07 23:00');
const listIds = (items) => items.map(({ id }) => id);

test.each([
  ['traffic', {}, null],
  ['traffic', { isOnline: false }, 'offline'],
  ['traffic', { hasFetchFailed: true }, 'fetchFailed'],
  ['traffic', { isQuiet: true }, 'feedQuiet'],
  ['border', { ageMs: 6 * MINUTE_MS }, 'expired'],
  ['border', { ageMs: -DAY_MS }, 'expired'],
  ['toilet', { ageMs: DAY_MS }, null],
  ['toilet', { ageMs: DAY_MS + MINUTE_MS }, 'expired'],
])('a %s copy with %j has the stale reason %s', (kind, facts, expectedReason) => {
  const fresh = { isOnline: true, hasFetchFailed: false, isQuiet: false, ageMs: 0 };
  expect(getStaleReason(kind, { ...fresh, ...facts })).toBe(expectedReason);
});

test('traffic lists closures, incidents, then notices, and drops what is over', () => {
  const items = [
    { id: 'notice', status: 'notice', closure: 'full' },
    { id: 'cleared', status: 'cleared' },
    { id: 'expired', validTo: toInstant(NOW) },
    { id: 'incident' },
    { id: 'closure', closure: 'full' },
  ].map((fields) => buildInfoItem('traffic', fields));
  expect(listIds(listCurrentTraffic(items, NOW))).toEqual(['closure', 'incident', 'notice']);
});

describe('border crossings', () => {
  const crossing = buildInfoItem('border', {
    type: 'crossing',
    code: 'HYW',
    hours: [{ from: '07:00', to: '22:00' }],
  });
  const buildQueue = (code, level) =>
    buildInfoItem('border', { type: 'queue', code, arrival: level, departure: level });

  test.each([
    ['busy', '12:00', 5, 'open'],
    ['closed', '12:00', 5, 'closed'],
    ['closed', '12:00', 15, 'open'],
    ['busy', '23:00', 5, 'closed'],
  ])('reported %s at %s, %d minutes ago, a daytime crossing is %s', (level, time, age, status) => {
    const now = parseHongKongTime(`2027-01-07 ${time}`);
    const crossings = listCrossings(
      [crossing, buildQueue('HYW', level)],
      now,
      toInstant(now - age * MINUTE_MS),
    );
    expect(crossings).toMatchObject([{ openState: { status } }]);
  });

  test('a crossing that only the feed knows is listed', () => {
    const queue = buildQueue('NEW', 'normal');
    expect(listIds(listCrossings([crossing, queue], NOW, toInstant(NOW)))).toEqual([
      queue.id,
      crossing.id,
    ]);
  });
});

describe('events', () => {
  const buildEvent = (id, venueSeats, ...occurrences) =>
    buildInfoItem('event', { id, venueSeats, occurrences });

  test('big venues come first, and past events go', () => {
    const events = [
      buildEvent('class', null, { date: '2027-01-07' }),
      buildEvent('past', 12_500, { date: '2027-01-06' }),
      buildEvent('tomorrow', 50_000, { date: '2027-01-08' }),
      buildEvent('hall', 2000, { date: '2027-01-07' }),
      buildEvent('coliseum', 12_500, { date: '2027-01-06' }, { date: '2027-01-07' }),
    ];
    expect(listIds(listEvents(events, NOW))).toEqual(['coliseum', 'hall', 'tomorrow', 'class']);
  });

  test.each([
    ['2027-01-08 00:14', ['bigToday']],
    ['2027-01-08 00:15', []],
  ])('a show that ended at 23:45 is at %s in %j', (time, expectedGroups) => {
    const show = buildEvent('show', 12_500, {
      date: '2027-01-07',
      endAt: '2027-01-07T23:45:00+08:00',
    });
    const listings = listEvents([show], parseHongKongTime(time));
    expect(listings.map(({ group }) => group)).toEqual(expectedGroups);
  });

  test('an event with only a period of validity ends with it', () => {
    const period = { validFrom: toInstant(NOW - MINUTE_MS), validTo: toInstant(NOW + MINUTE_MS) };
    expect(listEvents([buildInfoItem('event', period)], NOW)[0].occurrences).toEqual([
      { date: '2027-01-07', startAt: period.validFrom, endAt: period.validTo },
    ]);
  });
});

describe('journey times', () => {
  const items = [
    ['H1', 'CH', 3],
    ['H1', 'EH', 4],
    ['H2', 'CH', null],
    ['H2', 'EH', 9],
    ['H2', 'WH', 12],
    ['K7', 'WH', 5],
  ].map(([originCode, destinationCode, minutes]) =>
    buildInfoItem('tunnel', {
      id: `${originCode}-${destinationCode}`,
      type: 'journey',
      origin: {},
      originCode,
      destinationCode,
      minutes,
      status: minutes === null ? 'closed' : 'timed',
      capturedAt: toInstant(NOW),
    }),
  );
  const { harbourBoards, otherBoards } = listJourneyBoards(items);

  test('crossings are compared only from one starting point', () => {
    expect(harbourBoards.map(({ journeys }) => listIds(journeys))).toEqual([
      ['H2-WH', 'H2-CH', 'H2-EH'],
      ['H1-CH', 'H1-EH'],
    ]);
    expect(otherBoards.map(({ originCode }) => originCode)).toEqual(['K7']);
  });

  test('a closed crossing is never the fastest', () => {
    expect(listIds(findFastestJourneys(harbourBoards[0]))).toEqual(['H2-EH']);
  });
});
