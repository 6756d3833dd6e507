import { buildBooking, toHongKongInstant } from '../../../../test/support/records';
import { toMillis } from '../../time';
import { findNextOccurrence, toBookingDraft, validateBookingDraft } from '../bookingForm';

const NOW = toMillis(toHongKongInstant('2027-01-07 22:00'));
const validateNew = (edits) =>
  validateBookingDraft({ ...toBookingDraft(buildBooking()), ...edits }, NOW);

test('a stored booking passes through the form unchanged', () => {
  const booking = buildBooking({ passengerPhone: '+8613800138000', flightNo: 'CX505' });
  expect(booking).toMatchObject(validateBookingDraft(toBookingDraft(booking)).values);
});

test.each([
  [{ pickupAt: null }, 'timeRequired'],
  [{ pickupAt: toHongKongInstant('2027-01-07 22:00') }, 'pickupInPast'],
  [{ pickupAddress: '  ' }, 'required'],
  [{ passengerName: 'x'.repeat(81) }, 'tooLong'],
  [{ passengerPhone: '9123' }, 'invalidPhone'],
  [{ priceHkd: '-5' }, 'negative'],
  [{ flightNo: 'Cathay' }, 'invalidFlight'],
])('%j is refused as %s', (edits, problem) => {
  expect(validateNew(edits).problems).toEqual({ [Object.keys(edits)[0]]: problem });
});

test.each([
  [{ flightNo: 'ｃｘ 0505' }, { flightNo: 'CX505' }],
  [{ passengerPhone: '9123-4567' }, { passengerPhone: '+85291234567' }],
  [{ priceHkd: '$1,200' }, { priceHkd: 1200, priceMode: 'fixed' }],
  [{ priceHkd: '' }, { priceHkd: null, priceMode: 'none' }],
  [{ passengerName: ' ' }, { passengerName: '' }],
])('%j is saved as %j', (edits, expected) => {
  expect(validateNew(edits).values).toMatchObject(expected);
});

test('an edit may keep a pickup in the past', () => {
  const booking = buildBooking({ pickupAt: toHongKongInstant('2020-01-01 09:00') });
  expect(validateBookingDraft(toBookingDraft(booking)).ok).toBe(true);
});

test.each([
  ['23:40', '2027-01-07 23:40'],
  ['06:30', '2027-01-08 06:30'],
])('%s, picked at 22:00, means %s', (clockTime, expected) => {
  expect(findNextOccurrence(clockTime, NOW)).toBe(toHongKongInstant(expected));
});
