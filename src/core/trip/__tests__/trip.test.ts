import { buildFareTable } from '../../../../test/support/fares';
import { NO_EXTRAS } from '../../fares/estimate';
import { changeExtras } from '../trip';

const TABLE = buildFareTable({ bookingHkd: 5 });
const TWO_BAGS = { ...NO_EXTRAS, baggageCount: 2 };

function getCorrectionAfter(correctionText, previousExtras, extras) {
  const trip = { totals: { distanceM: 5000, waitingS: 0 }, extras: previousExtras, correctionText };
  return changeExtras(trip, extras, TABLE, []).correctionText;
}

test('an extra added after a correction is added to the corrected fare', () => {
  expect(getCorrectionAfter('62.6', NO_EXTRAS, TWO_BAGS)).toBe('74.6');
});

test('an extra removed after a correction is taken off the corrected fare', () => {
  expect(getCorrectionAfter('74.6', TWO_BAGS, NO_EXTRAS)).toBe('62.6');
});

test.each([null, '', 'abc'])('a correction of %p is left as it is', (correctionText) => {
  expect(getCorrectionAfter(correctionText, NO_EXTRAS, TWO_BAGS)).toBe(correctionText);
});
