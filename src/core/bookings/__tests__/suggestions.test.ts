import { buildBooking } from '../../../../test/support/records';
import { findSuggestions, indexAddresses, indexPassengers } from '../suggestions';

const BOOKINGS = [
  buildBooking({ passengerName: '陳生', passengerPhone: '+85291234567', pickupAddress: 'Tai Po' }),
  buildBooking({ passengerName: '陳生', passengerPhone: '+85261234567', pickupAddress: 'Taikoo' }),
  buildBooking({ passengerName: '', pickupAddress: 'TAI PO', dropoffAddress: null }),
];
const suggestAddresses = (typedText) =>
  findSuggestions(indexAddresses(BOOKINGS), typedText).map(({ text }) => text);

test('addresses match in any case or width, once each, the latest first', () => {
  expect(suggestAddresses('ｔａｉ')).toEqual(['TAI PO', 'Taikoo']);
});

test('an address that is typed in full is not offered', () => {
  expect(suggestAddresses('airport')).toEqual([]);
});

test('passengers of the same name are offered with their own phones', () => {
  const suggestions = findSuggestions(indexPassengers(BOOKINGS), '陳');
  expect(suggestions.map(({ phone }) => phone)).toEqual(['+85261234567', '+85291234567']);
});
