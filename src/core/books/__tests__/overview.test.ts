import { buildClosedShift, buildTimedFare } from '../../../../test/support/books';
import { toHongKongInstant } from '../../../../test/support/records';
import { getPeriod } from '../../periods';
import { sumShifts } from '../../shifts/totals';
import { formatIsoDate } from '../../time';
import { buildOverview, getHourlyNetHkd, getWorkingDayTime, groupShiftsByDay } from '../overview';

const toMillis = (text) => Date.parse(toHongKongInstant(text));
const NOW = toMillis('2027-02-10 20:00');
const buildOverviewAt = (shifts, unit, timeText) =>
  buildOverview(shifts, getPeriod(unit, toMillis(timeText)), NOW);

test.each([
  ['week', '2027-01-25 00:00', 1400],
  ['week', '2027-02-01 00:00', 0],
  ['month', '2027-01-01 00:00', 1400],
  ['month', '2027-02-01 00:00', 0],
])(
  'the night of Sunday 31 January gives the %s from %s a net of %d',
  (unit, timeText, expected) => {
    const shifts = [buildClosedShift('2027-01-31 17:00', { incomeHkd: 1400 })];
    expect(buildOverviewAt(shifts, unit, timeText).totals.netHkd).toBe(expected);
  },
);

test('the tax year changes at midnight in Hong Kong on 1 April', () => {
  const shifts = [
    buildClosedShift('2026-04-01 00:00', { incomeHkd: 200 }),
    buildClosedShift('2026-03-31 23:59', { incomeHkd: 100 }),
  ];
  const { totals } = buildOverviewAt(shifts, 'taxYear', '2026-03-01 00:00');
  expect(totals.netHkd).toBe(100);
});

test("a month's first week starts on the 1st", () => {
  const { subperiods } = buildOverviewAt([], 'month', '2027-01-15 00:00');
  expect(subperiods.map(({ period }) => formatIsoDate(period.startAt).slice(8))).toEqual([
    '01',
    '04',
    '11',
    '18',
    '25',
  ]);
});

test('a finished period is compared with the whole period before', () => {
  const shifts = [buildClosedShift('2027-01-31 17:00', { incomeHkd: 900 })];
  expect(buildOverviewAt(shifts, 'week', '2027-02-01 00:00').previousTotals.netHkd).toBe(900);
});

test('a period in progress is compared with the same elapsed time of the period before', () => {
  const shifts = [
    buildClosedShift('2027-02-04 17:00', { incomeHkd: 5000 }),
    buildClosedShift('2027-02-03 17:00', {
      incomeLines: [
        buildTimedFare(toHongKongInstant('2027-02-03 19:00'), 100),
        buildTimedFare(toHongKongInstant('2027-02-03 21:00'), 700),
      ],
    }),
  ];
  expect(buildOverviewAt(shifts, 'week', '2027-02-10 00:00').previousTotals).toMatchObject({
    incomeHkd: 100,
    durationMs: 3 * 3_600_000,
  });
});

test('there is no comparison with a period that has no shifts', () => {
  expect(buildOverviewAt([], 'week', '2027-02-01 00:00').previousTotals).toBeNull();
});

test.each([
  [0.01, null],
  [1.99, null],
  [2, 210],
])('a net of 420 in %d hours gives an hourly figure of %s', (hours, expected) => {
  const shift = buildClosedShift('2027-02-01 17:00', { hours, incomeHkd: 420 });
  expect(getHourlyNetHkd(sumShifts([shift], NOW))).toBe(expected);
});

test("after midnight, the working day is that of the open shift's start", () => {
  const openShift = buildClosedShift('2027-01-31 17:00', { endAt: null });
  const time = getWorkingDayTime(openShift, toMillis('2027-02-01 02:00'));
  expect(formatIsoDate(time)).toBe('2027-01-31');
});

test('a shift left open for over a day does not hold back the working day', () => {
  expect(getWorkingDayTime(buildClosedShift('2027-01-31 17:00', { endAt: null }), NOW)).toBe(NOW);
});

test('shifts are grouped by their Hong Kong start date', () => {
  const [night, day, earlier] = ['2027-02-01 17:00', '2027-02-01 05:00', '2027-01-31 17:00'].map(
    (startText) => buildClosedShift(startText),
  );
  expect(groupShiftsByDay([night, day, earlier])).toEqual([[night, day], [earlier]]);
});
