import * as fc from 'fast-check';

import { buildBooking, toHongKongInstant } from '../../../../test/support/records';
import { MINUTE_MS, toInstant, toMillis } from '../../time';
import {
  findBookedFlight,
  findInitialArrival,
  hasArrivingFlight,
  proposePickupMove,
  rebaseArrival,
} from '../flight';

const SCHEDULED_MS = toMillis(toHongKongInstant('2027-01-07 23:30'));
const addMinutes = (minutes) => toInstant(SCHEDULED_MS + minutes * MINUTE_MS);
const buildFlight = (delayMinutes, fields) => ({
  flightNos: ['CX505', 'JL7045'],
  scheduledAt: addMinutes(0),
  estimatedAt: addMinutes(delayMinutes),
  status: 'estimated',
  ...fields,
});
const BOOKING = buildBooking({ flightNo: 'CX505', pickupAt: addMinutes(40) });
const NEXT_DAY_FLIGHT = buildFlight(0, { scheduledAt: addMinutes(1440), estimatedAt: null });

test('a pickup after midnight matches the arrival before midnight', () => {
  const flight = buildFlight(0);
  expect(findBookedFlight([NEXT_DAY_FLIGHT, flight], BOOKING)).toBe(flight);
});

test('the arrival of another day never matches', () => {
  expect(findBookedFlight([NEXT_DAY_FLIGHT], BOOKING)).toBeUndefined();
});

test('a code share matches', () => {
  const flight = buildFlight(0);
  expect(findBookedFlight([flight], { ...BOOKING, flightNo: 'jl 7045' })).toBe(flight);
});

test.each([
  [14, undefined],
  [15, addMinutes(55)],
  [-20, addMinutes(20)],
])('an arrival that moves by %d minutes proposes %s', (delayMinutes, expected) => {
  expect(proposePickupMove(BOOKING, buildFlight(delayMinutes))?.pickupAt).toBe(expected);
});

test('a cancelled flight proposes no move', () => {
  expect(proposePickupMove(BOOKING, buildFlight(60, { status: 'cancelled' }))).toBeNull();
});

test('after any series of accepted moves, the pickup keeps its distance from the arrival', async () => {
  await fc.assert(
    fc.property(fc.array(fc.integer({ min: -60, max: 700 }), { minLength: 1 }), (delays) => {
      let booking = BOOKING;
      for (const delay of delays) {
        const flight = findBookedFlight([buildFlight(delay), NEXT_DAY_FLIGHT], booking);
        booking = { ...booking, ...proposePickupMove(booking, flight) };
      }
      const errorMs = toMillis(booking.pickupAt) - toMillis(addMinutes(delays.at(-1) + 40));
      expect(Math.abs(errorMs)).toBeLessThan(15 * MINUTE_MS);
    }),
  );
});

test.each([
  [{ pickupAt: addMinutes(120) }, { flightArrivalAt: addMinutes(90) }],
  [{ flightNo: 'CX507' }, { flightArrivalAt: null }],
  [{ note: 'Two suitcases' }, {}],
])('the edit %j changes the arrival allowed for to %j', (changes, expected) => {
  expect(rebaseArrival(BOOKING, changes, [buildFlight(90)])).toEqual(expected);
});

test.each([
  [120, undefined],
  [40, addMinutes(130)],
])(
  'a new pickup %d minutes after the schedule of a flight 90 minutes late moves to %s',
  (minutes, expected) => {
    const flight = buildFlight(90);
    const entered = { flightNo: 'CX505', pickupAt: addMinutes(minutes) };
    const booking = { ...entered, flightArrivalAt: findInitialArrival(entered, [flight]) };
    expect(proposePickupMove(booking, flight)?.pickupAt).toBe(expected);
  },
);

test.each([
  ['機場', '太古城', true],
  ['Hall A', null, true],
  ['Airport T1', 'Regal Airport Hotel', true],
  ['太古城', '香港国际机场', false],
  ['Central', 'Airport', false],
])(
  'a flight on a trip from %s to %s is an arrival: %s',
  (pickupAddress, dropoffAddress, expected) => {
    expect(hasArrivingFlight({ ...BOOKING, pickupAddress, dropoffAddress })).toBe(expected);
  },
);
