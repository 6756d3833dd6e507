import { buildInfoItem, parseHongKongTime } from '../../../../test/support/infoItems';
import { MINUTE_MS, toInstant } from '../../time';
import { countArrivalsByHalfHour, getEffectiveStatus, searchFlights } from '../flights';

const NOW = parseHongKongTime('2027-01-07 22:10');
const addMinutes = (minutes) => toInstant(NOW + minutes * MINUTE_MS);
const buildFlight = (minutesAhead, fields) =>
  buildInfoItem('flight', { flightNos: ['CX1'], scheduledAt: addMinutes(minutesAhead), ...fields });

const FLIGHTS = [
  buildFlight(10, { flightNos: ['CX505', 'JL7049'], title: { en: 'Tokyo', zh: '東京' } }),
  buildFlight(20, { flightNos: ['CX5'], originCodes: ['SYD'], title: { en: 'Sydney' } }),
  buildFlight(30, { flightNos: ['5J110'], title: { en: 'Manila' } }),
];

test.each([
  ['cx5', ['CX5']],
  ['CX 005', ['CX5']],
  ['ｃｘ－５０５', ['CX505']],
  ['jl 7049', ['CX505']],
  ['505', ['CX505']],
  ['005', ['CX5']],
  ['50', ['CX505']],
  ['cx50', ['CX505']],
  ['cx 00', ['CX505', 'CX5']],
  ['cx', ['CX505', 'CX5']],
  ['5j110', ['5J110']],
  ['東京', ['CX505']],
  ['syd', ['CX5']],
  ['UO1', []],
])('the query %s finds %j', (query, expectedNumbers) => {
  const matches = searchFlights(FLIGHTS, query, NOW);
  expect(matches.map(({ flightNos }) => flightNos[0])).toEqual(expectedNumbers);
});

test("a search lists the flight that just landed before tomorrow's and yesterday's", () => {
  const [yesterday, today, tomorrow] = [-1470, -30, 1410].map((minutes) => buildFlight(minutes));
  expect(searchFlights([yesterday, tomorrow, today], 'CX1', NOW)).toEqual([
    today,
    tomorrow,
    yesterday,
  ]);
});

test('a flight counts in the half hour of its latest time', () => {
  const flights = [
    buildFlight(-1),
    buildFlight(29),
    buildFlight(30),
    buildFlight(5, { estimatedAt: addMinutes(45) }),
  ];
  expect(countArrivalsByHalfHour(flights, NOW, 2)).toEqual([
    { startAt: addMinutes(0), endAt: addMinutes(30), arrivalCount: 1 },
    { startAt: addMinutes(30), endAt: addMinutes(60), arrivalCount: 2 },
  ]);
});

test.each(['cancelled', 'delayed'])('a %s flight with no new time is not counted', (status) => {
  expect(countArrivalsByHalfHour([buildFlight(5, { status })], NOW, 1)[0].arrivalCount).toBe(0);
});

test.each([
  [14, 'estimated'],
  [15, 'delayed'],
])('an estimate %d minutes late is %s', (minutes, expectedStatus) => {
  const flight = buildFlight(0, { status: 'estimated', estimatedAt: addMinutes(minutes) });
  expect(getEffectiveStatus(flight)).toBe(expectedStatus);
});

test("the start of a number finds that airline's own flights before code shares", () => {
  const codeShare = buildFlight(5, { flightNos: ['UO781', 'CX5781'] });
  const operated = buildFlight(30, { flightNos: ['CX567'] });
  expect(searchFlights([codeShare, operated], 'cx5', NOW)).toEqual([operated]);
});
