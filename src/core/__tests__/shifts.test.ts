import { buildIncome, buildShift, toHongKongInstant } from '../../../test/support/records';
import { getPeriod } from '../periods';
import { moveEndClockTime } from '../shifts/shiftTimes';
import { selectShiftsInPeriod, selectTodayShifts, sumShifts } from '../shifts/totals';
import { formatIsoDate } from '../time';

test.each([
  ['04:30', '2027-01-07 04:30'],
  ['23:30', '2027-01-06 23:30'],
])('changing the end of a 17:00–05:00 shift to %s ends it at %s', (clockTime, expected) => {
  const [startAt, endAt] = ['2027-01-06 17:00', '2027-01-07 05:00'].map(toHongKongInstant);
  expect(moveEndClockTime(startAt, endAt, clockTime)).toBe(toHongKongInstant(expected));
});

test("today's income keeps the open shift's fares after midnight", () => {
  const shift = buildShift({
    startAt: toHongKongInstant('2027-01-06 17:00'),
    incomeLines: [buildIncome({ amountHkd: 800 }), buildIncome({ amountHkd: 600 })],
  });
  const now = Date.parse(toHongKongInstant('2027-01-07 02:00'));
  expect(sumShifts(selectTodayShifts([shift], now), now).incomeHkd).toBe(1400);
});

test.each([
  ['week', '2027-01-25 00:00', 1],
  ['week', '2027-02-01 00:00', 0],
  ['month', '2027-01-15 12:00', 1],
  ['month', '2027-02-01 00:00', 0],
])(
  'a shift from Sunday 31 January into Monday is in the %s of %s %d times',
  (unit, time, count) => {
    const shift = buildShift({
      startAt: toHongKongInstant('2027-01-31 17:00'),
      endAt: toHongKongInstant('2027-02-01 05:00'),
    });
    expect(selectShiftsInPeriod([shift], getPeriod(unit, toHongKongInstant(time)))).toHaveLength(
      count,
    );
  },
);

test('06:00 on 1 February in Hong Kong is 1 February, although it is January in UTC', () => {
  expect(formatIsoDate('2027-01-31T22:00:00.000Z')).toBe('2027-02-01');
});

test.each([
  ['2027-03-31 23:59', '2026-04-01 00:00'],
  ['2027-04-01 00:00', '2027-04-01 00:00'],
])('the tax year of %s starts at %s', (time, expected) => {
  expect(getPeriod('taxYear', toHongKongInstant(time)).startAt).toBe(toHongKongInstant(expected));
});
