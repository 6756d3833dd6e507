import { addHours, buildTimedFare } from '../../../../test/support/books';
import { buildIncome, buildShift, toHongKongInstant } from '../../../../test/support/records';
import { findBestHours } from '../bestHours';

const FRIDAY_NIGHT_SLOTS = [
  { weekdayIndex: 4, hour: 22, hourlyIncomeHkd: 200 },
  { weekdayIndex: 5, hour: 0, hourlyIncomeHkd: 150 },
  { weekdayIndex: 4, hour: 23, hourlyIncomeHkd: 0 },
];

/** Fridays from 22:30 to 01:00, latest first, with 100 in the first half hour and 150 after midnight. */
function buildFridayNights(count, changeShift = (shift) => shift) {
  return Array.from({ length: count }, (_, index) => {
    const startAt = addHours(toHongKongInstant('2027-01-08 22:30'), -7 * 24 * index);
    const incomeLines = [
      buildTimedFare(addHours(startAt, 0.25), 100),
      buildTimedFare(addHours(startAt, 1.75), 50),
      buildTimedFare(addHours(startAt, 2), 100),
    ];
    return changeShift(buildShift({ startAt, endAt: addHours(startAt, 2.5), incomeLines }), index);
  });
}

function addTotal(shift, at) {
  const total = buildIncome({ amountHkd: 5000, at, updatedAt: addHours(at, 10 / 3600) });
  return { ...shift, incomeLines: [...shift.incomeLines, total] };
}

test('income is divided by the time worked in each Hong Kong weekday and hour', () => {
  expect(findBestHours(buildFridayNights(10))).toEqual({
    shiftCount: 10,
    slots: FRIDAY_NIGHT_SLOTS,
  });
});

test('nine shifts are too few', () => {
  expect(findBestHours(buildFridayNights(9))).toEqual({ shiftCount: 9, slots: [] });
});

test.each([
  ['a total added after Stop', (shift) => addTotal(shift, shift.endAt)],
  [
    'a total added after Stop, with the end then moved later',
    (shift) => addTotal(shift, addHours(shift.endAt, -0.25)),
  ],
  [
    'a deleted fare',
    (shift) => ({
      ...shift,
      incomeLines: [
        { ...buildTimedFare(shift.startAt, 900), deletedAt: shift.endAt },
        ...shift.incomeLines,
      ],
    }),
  ],
  [
    'a phone clock that is an hour behind the server',
    (shift) => ({
      ...shift,
      incomeLines: shift.incomeLines.map((line) => ({ ...line, updatedAt: addHours(line.at, 1) })),
    }),
  ],
  [
    'a fare that was corrected after the shift',
    ({ incomeLines: [first, ...others], ...shift }) => ({
      ...shift,
      incomeLines: [{ ...first, updatedAt: shift.endAt }, ...others],
    }),
  ],
  [
    'an hour that was worked only once',
    (shift, index) => (index === 0 ? { ...shift, endAt: addHours(shift.endAt, 1) } : shift),
  ],
])('the rates are not changed by %s', (_description, changeShift) => {
  expect(findBestHours(buildFridayNights(10, changeShift)).slots).toEqual(FRIDAY_NIGHT_SLOTS);
});

test.each([
  ['has only a total', (shift) => addTotal({ ...shift, incomeLines: [] }, shift.endAt)],
  [
    'has only totals, typed just before Stop',
    (shift) => ({
      ...shift,
      incomeLines: [-0.02, -0.01].map((hours) => buildTimedFare(addHours(shift.endAt, hours), 800)),
    }),
  ],
  ['was left open for over a day', (shift) => ({ ...shift, endAt: addHours(shift.startAt, 25) })],
  ['is still open', (shift) => ({ ...shift, endAt: null })],
  [
    'was moved to another date',
    (shift) => ({
      ...shift,
      startAt: addHours(shift.startAt, 24),
      endAt: addHours(shift.endAt, 24),
    }),
  ],
])('a shift that %s is not counted', (_description, changeShift) => {
  expect(findBestHours(buildFridayNights(10, changeShift)).shiftCount).toBe(0);
});

test('only the latest 150 shifts are used', () => {
  const shifts = buildFridayNights(200, (shift, index) =>
    index < 150 ? shift : { ...shift, incomeLines: shift.incomeLines.slice(0, 2) },
  );
  expect(findBestHours(shifts)).toEqual({ shiftCount: 150, slots: FRIDAY_NIGHT_SLOTS });
});
