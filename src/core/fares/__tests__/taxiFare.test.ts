import * as fc from 'fast-check';

import { TARIFF_EXAMPLES } from '../../../../test/support/fares';
import { TAXI_TYPES } from '../../contract/vehicle';
import { BUNDLED_FARE_TABLES } from '../fareTables';
import { parseDistanceM, parseWaitingS } from '../inputs';
import { calculateTaxiFare } from '../taxiFare';

const URBAN = BUNDLED_FARE_TABLES.urbanTaxi;

/** Ticks as each 200 m or minute begins. The flag fall prepays the ticks of its distance. */
function simulateMeterCents(table, distanceM, waitingS) {
  const toCents = (amountHkd) => Math.round(amountHkd * 100);
  let cents = toCents(table.flagFallHkd);
  let prepaidTicks = (table.flagKm * 1000) / table.stepMeters;
  function tick() {
    if (prepaidTicks > 0) prepaidTicks -= 1;
    else cents += toCents(cents < toCents(table.thresholdHkd) ? table.step1Hkd : table.step2Hkd);
  }
  for (let meters = 0; meters < distanceM; meters += table.stepMeters) tick();
  for (let seconds = 0; seconds < waitingS; seconds += table.waitStepMin * 60) tick();
  return cents;
}

const journeyArbitrary = fc.record({
  distanceM: fc.oneof(fc.nat(200_000), fc.nat(12_000)),
  waitingS: fc.oneof(fc.nat(180 * 60), fc.nat(900)),
});

function expectMeterFare(table, journey) {
  const expectedCents = simulateMeterCents(table, journey.distanceM, journey.waitingS);
  expect(calculateTaxiFare(table, journey).totalHkd).toBe(expectedCents / 100);
}

test.each(TARIFF_EXAMPLES)('%s, %d km and %d min cost %d', (taxiType, km, minutes, expectedHkd) => {
  const journey = { distanceM: parseDistanceM(String(km)).value, waitingS: minutes * 60 };
  expect(calculateTaxiFare(BUNDLED_FARE_TABLES[taxiType], journey).totalHkd).toBe(expectedHkd);
});

test.each(TAXI_TYPES)(
  '%s agrees with a step-by-step meter up to 200 km and 180 min',
  async (taxiType) => {
    await fc.assert(
      fc.property(journeyArbitrary, (journey) =>
        expectMeterFare(BUNDLED_FARE_TABLES[taxiType], journey),
      ),
      { numRuns: 2000 },
    );
  },
);

test('every typed tenth of a kilometre agrees with a step-by-step meter', () => {
  for (let tenths = 0; tenths <= 2000; tenths++) {
    const journey = { distanceM: parseDistanceM((tenths / 10).toFixed(1)).value, waitingS: 0 };
    expect(calculateTaxiFare(URBAN, journey).totalHkd).toBe(
      simulateMeterCents(URBAN, tenths * 100, 0) / 100,
    );
  }
});

test('a table whose threshold falls between two steps agrees with a step-by-step meter', async () => {
  const table = { ...URBAN, flagFallHkd: 30, step1Hkd: 2.3, stepMeters: 250, waitStepMin: 2 };
  await fc.assert(fc.property(journeyArbitrary, (journey) => expectMeterFare(table, journey)));
});

test('extras are itemised and do not count towards the threshold', () => {
  const trip = {
    distanceM: 9200,
    waitingS: 180,
    baggageCount: 2,
    animalCount: 1,
    isBooked: true,
    tollsHkd: 50,
  };
  const fare = calculateTaxiFare(URBAN, trip);
  expect(fare.items.map(({ kind, count, amountHkd }) => [kind, count, amountHkd])).toEqual([
    ['flagFall', 1, 29],
    ['step1', 35, 73.5],
    ['step2', 4, 5.6],
    ['baggage', 2, 12],
    ['animals', 1, 5],
    ['booking', 1, 5],
    ['tolls', 1, 50],
  ]);
  expect(fare.totalHkd).toBe(180.1);
});

test.each(['2.2', '２．２', '2。2', '2,2', ' 2.20 ', '2.200'])(
  'the distance "%s" is 2,200 m',
  (text) => {
    expect(parseDistanceM(text)).toEqual({ ok: true, value: 2200 });
  },
);

test.each(['200.001', '-1', '1,200'])('the distance "%s" is out of range', (text) => {
  expect(parseDistanceM(text)).toEqual({ ok: false, problem: 'distanceRange' });
});

test.each(['180.01', '-0.5'])('the waiting time "%s" is out of range', (text) => {
  expect(parseWaitingS(text)).toEqual({ ok: false, problem: 'waitingRange' });
});
