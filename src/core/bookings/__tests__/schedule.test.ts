import * as fc from 'fast-check';

import { buildBooking, toHongKongInstant } from '../../../../test/support/records';
import { HOUR_MS, MINUTE_MS, toInstant, toMillis } from '../../time';
import { buildListRows } from '../listRows';
import { findClash, findNextBooking, fitReminderLead, getBookingStatus } from '../schedule';

const NOW = toMillis(toHongKongInstant('2027-01-07 22:00'));
const buildAhead = (minutes, fields) =>
  buildBooking({ pickupAt: toInstant(NOW + minutes * MINUTE_MS), ...fields });

test.each([
  ['upcoming', 6 * HOUR_MS - 1, 'upcoming'],
  ['upcoming', 6 * HOUR_MS, 'done'],
  ['cancelled', 6 * HOUR_MS, 'cancelled'],
  ['done', -HOUR_MS, 'done'],
])('a booking stored as %s reads, %d ms after pickup, as %s', (status, elapsedMs, expected) => {
  expect(getBookingStatus(buildAhead(0, { status }), NOW + elapsedMs)).toBe(expected);
});

test('the next booking skips cancelled ones and those 30 minutes past', () => {
  const bookings = [buildAhead(-30), buildAhead(-29, { status: 'cancelled' }), buildAhead(-28)];
  expect(findNextBooking(bookings, NOW)).toBe(bookings[2]);
});

test.each([
  [59, 'upcoming', true],
  [-59, 'upcoming', true],
  [60, 'upcoming', false],
  [10, 'cancelled', false],
])('a booking %d minutes away that is %s clashes: %s', (minutes, status, isClash) => {
  const booking = buildAhead(120);
  const other = buildAhead(120 + minutes, { status });
  expect(findClash([booking, other], booking, NOW)).toBe(isClash ? other : undefined);
});

test('the list has upcoming bookings by Hong Kong day, then past ones latest first', () => {
  const bookings = [
    buildAhead(-600, { id: 'old' }),
    buildAhead(100, { id: 'tonight' }),
    buildAhead(130, { id: 'after-midnight' }),
    buildAhead(200, { id: 'cancelled', status: 'cancelled' }),
  ];
  expect(buildListRows(bookings, NOW).map((row) => row.key)).toEqual([
    '2027-01-07',
    'tonight',
    '2027-01-08',
    'after-midnight',
    'past',
    'cancelled',
    'old',
  ]);
});

test('every booking is in the list exactly once', async () => {
  const bookingArbitrary = fc
    .tuple(fc.integer({ min: -3000, max: 3000 }), fc.constantFrom('upcoming', 'done', 'cancelled'))
    .map(([minutes, status]) => buildAhead(minutes, { status }));
  await fc.assert(
    fc.property(fc.array(bookingArbitrary), (bookings) => {
      const listedIds = buildListRows(bookings, NOW).flatMap((row) => row.booking?.id ?? []);
      expect(listedIds.sort()).toEqual(bookings.map(({ id }) => id).sort());
    }),
  );
});

test.each([
  [40, 30, 30],
  [90, 15, 15],
  [30, 30, 15],
  [10, 60, 0],
  [-5, 30, 30],
])('a pickup in %d minutes fits a lead of %d to %d', (minutes, reminderMin, expected) => {
  expect(fitReminderLead(buildAhead(minutes, { reminderMin }), NOW)).toBe(expected);
});
