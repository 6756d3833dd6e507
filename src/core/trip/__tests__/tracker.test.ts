import * as fc from 'fast-check';

import { createSeededRandom } from '../../../../dev/sample/random';
import {
  addNoise,
  DRIFT_MODELS,
  generateEastwardDrive,
  measureTrace,
  MONG_KOK,
  offsetFix,
  PARKED_TRACE,
  replaceSpeeds,
  simulateCityDrive,
  TRACE_FAULTS,
  TUNNEL_TRACE,
} from '../../../../test/support/traces';
import { INITIAL_TRACKER, trackFix } from '../tracker';

const SEEDS = [101, 102, 103];
const CRUISE = generateEastwardDrive([{ meters: 3000, durationS: 300 }]);

const computeRelativeError = (actual, expected) => Math.abs(actual / expected - 1);

const NOISY_DRIVES = SEEDS.map((seed) => {
  const { fixes, expected } = simulateCityDrive(seed);
  return {
    seed,
    expected,
    fixes: addNoise(fixes, createSeededRandom(seed), { sigmaM: 6, correlation: 0.95 }),
  };
});

describe.each([0, null, 0.8])('ten minutes parked, with a reported speed of %s', (speedMps) => {
  test.each(Object.entries(DRIFT_MODELS))('is all waiting under %s', (_name, addDrift) => {
    for (const seed of SEEDS) {
      const totals = measureTrace(
        addDrift(replaceSpeeds(PARKED_TRACE, speedMps), createSeededRandom(seed)),
      );
      expect(totals.distanceM).toBeLessThanOrEqual(10);
      expect(totals.waitingS).toBeGreaterThanOrEqual(595);
    }
  });
});

test.each(NOISY_DRIVES)('city drive $seed is within 1% and 10 s', ({ fixes, expected }) => {
  const totals = measureTrace(fixes);
  expect(computeRelativeError(totals.distanceM, expected.distanceM)).toBeLessThan(0.01);
  expect(Math.abs(totals.waitingS - expected.waitingS)).toBeLessThanOrEqual(10);
});

test.each(Object.entries(TRACE_FAULTS))('distance stays within 2%% with %s', (_name, addFault) => {
  for (const { seed, fixes, expected } of NOISY_DRIVES) {
    const totals = measureTrace(addFault(fixes, createSeededRandom(seed)));
    expect(computeRelativeError(totals.distanceM, expected.distanceM)).toBeLessThan(0.02);
  }
});

test.each([
  ['with speeds', TUNNEL_TRACE],
  ['without speeds', replaceSpeeds(TUNNEL_TRACE, null)],
])('a gap counts as its straight line and is marked as estimated, %s', (_name, fixes) => {
  expect(measureTrace(fixes)).toEqual({ distanceM: 5900, waitingS: 0, estimatedM: 1900 });
});

test('a trip stopped on the first fix after a gap includes the gap', () => {
  expect(measureTrace(TUNNEL_TRACE.slice(0, 302)).distanceM).toBe(4900);
});

test('a gap in which the car went nowhere is waiting', () => {
  const fixes = PARKED_TRACE.filter((_fix, index) => index < 100 || index > 400);
  expect(measureTrace(fixes)).toEqual({ distanceM: 0, waitingS: 600, estimatedM: 0 });
});

test('an outlier as the first fix after a gap is not charged', () => {
  const fixes = [
    ...PARKED_TRACE.slice(0, 100),
    offsetFix(PARKED_TRACE[400], 2000, 0),
    ...PARKED_TRACE.slice(401),
  ];
  expect(measureTrace(fixes).distanceM).toBe(0);
});

test.each([
  [4.9, { distanceM: 0, waitingS: 360 }],
  [5.1, { distanceM: 510, waitingS: 0 }],
])('six minutes at %d km/h are %j', (speedKmh, expected) => {
  expect(
    measureTrace(generateEastwardDrive([{ meters: speedKmh * 100, durationS: 360 }])),
  ).toMatchObject(expected);
});

test.each([
  [50, 3000],
  [50.1, 0],
  [-1, 0],
])('fixes with an accuracy of %d m measure %d m', (accuracyM, expectedM) => {
  expect(measureTrace(CRUISE.map((fix) => ({ ...fix, accuracyM }))).distanceM).toBe(expectedM);
});

test.each([
  [149, 14_900],
  [151, 0],
])('six minutes at an implied %d km/h measure %d m', (speedKmh, expectedM) => {
  const fixes = generateEastwardDrive([{ meters: speedKmh * 100, durationS: 360 }]);
  expect(measureTrace(replaceSpeeds(fixes, null)).distanceM).toBe(expectedM);
});

test('jumps that agree with each other move the anchor without being charged', () => {
  const fixes = CRUISE.map((fix, index) => (index > 150 ? offsetFix(fix, 0, 2000) : fix));
  expect(measureTrace(fixes)).toEqual({ distanceM: 3000, waitingS: 0, estimatedM: 0 });
});

test('a queue that edges forward one car length at a time keeps its distance', () => {
  const queue = Array.from({ length: 40 }, () => [
    { durationS: 15 },
    { meters: 7, durationS: 4 },
  ]).flat();
  const totals = measureTrace(generateEastwardDrive([...queue, { meters: 720, durationS: 72 }]));
  expect(computeRelativeError(totals.distanceM, 1000)).toBeLessThan(0.01);
});

test('a receiver that holds position and speed as the car starts adds no waiting for it', () => {
  const fixes = generateEastwardDrive([
    { durationS: 60 },
    { meters: 12, durationS: 4 },
    { meters: 600, durationS: 100 },
  ]);
  const held = fixes.map((fix, index) =>
    index <= 64 ? { ...fix, ...MONG_KOK, speedMps: 0 } : fix,
  );
  expect(measureTrace(held)).toMatchObject({ distanceM: 612, waitingS: 60 });
});

test('the state does not grow with the length of the trip', () => {
  const fixes = generateEastwardDrive([{ meters: 36_000, durationS: 3600 }]);
  const measureStateSize = (fixCount) =>
    JSON.stringify(fixes.slice(0, fixCount).reduce(trackFix, INITIAL_TRACKER)).length;
  expect(measureStateSize(3600) / measureStateSize(60)).toBeLessThan(1.1);
});

test('arbitrary fixes give finite totals within what the elapsed time allows', async () => {
  const stepArbitrary = fc.record({
    intervalMs: fc.constantFrom(-2000, 0, 100, 1000, 1000, 1000, 5000, 10_000, 60_000),
    eastM: fc.constantFrom(0, 0, 3, 30, 100, 5000, NaN),
    speedMps: fc.constantFrom(null, -1, 0, 1, 12, 500, NaN),
    accuracyM: fc.constantFrom(null, 5, 50, 500),
  });
  await fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), (steps) => {
      let timeMs = 0;
      const fixes = steps.map(({ intervalMs, eastM, ...reported }) => {
        timeMs += intervalMs;
        return offsetFix({ ...MONG_KOK, ...reported, timeMs }, eastM, 0);
      });
      const maxElapsedS = steps.reduce(
        (total, step) => total + Math.max(0, step.intervalMs) / 1000,
        1,
      );
      const { distanceM, waitingS } = measureTrace(fixes);
      expect(distanceM).toBeLessThanOrEqual((maxElapsedS * 150) / 3.6);
      expect(waitingS).toBeLessThanOrEqual(maxElapsedS);
    }),
  );
});
