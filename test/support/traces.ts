import { INITIAL_TRACKER, readTotals, trackFix } from '@/core/trip/tracker';

import { generateDrive, offsetPosition } from '../../dev/sample/drive';
import { createSeededRandom } from '../../dev/sample/random';

export const MONG_KOK = { lat: 22.3193, lng: 114.1694 };

/** Exact fixes along legs of `{ meters, durationS, isCovered }`, due east from Mong Kok. */
export function generateEastwardDrive(legs) {
  let eastM = 0;
  return generateDrive(
    MONG_KOK,
    legs.map(({ meters = 0, ...leg }) => {
      eastM += meters;
      return { ...leg, to: offsetPosition(MONG_KOK, eastM, 0) };
    }),
  );
}

export const PARKED_TRACE = generateEastwardDrive([{ durationS: 600 }]);

export const TUNNEL_TRACE = generateEastwardDrive([
  { meters: 3000, durationS: 300 },
  { meters: 1900, durationS: 120, isCovered: true },
  { meters: 1000, durationS: 100 },
]);

export const measureTrace = (fixes) => readTotals(fixes.reduce(trackFix, INITIAL_TRACKER));

export const offsetFix = (fix, eastM, northM) => ({
  ...fix,
  ...offsetPosition(fix, eastM, northM),
});

export const replaceSpeeds = (fixes, speedMps) => fixes.map((fix) => ({ ...fix, speedMps }));

const sampleNormal = ({ nextFloat }) =>
  Math.sqrt(-2 * Math.log(1 - nextFloat())) * Math.cos(2 * Math.PI * nextFloat());

/** Adds first-order autoregressive position error. A `correlation` of 0 is white noise. */
export function addNoise(fixes, random, { sigmaM, correlation }) {
  const advance = (errorM) =>
    correlation * errorM + Math.sqrt(1 - correlation ** 2) * sigmaM * sampleNormal(random);
  let [eastM, northM] = [0, 0];
  return fixes.map((fix) => {
    [eastM, northM] = [advance(eastM), advance(northM)];
    return offsetFix(fix, eastM, northM);
  });
}

/** Twenty minutes of cruising, corners and red lights, with the true totals. */
export function simulateCityDrive(seed) {
  const { nextInt, pickOne } = createSeededRandom(seed);
  const fixes = [{ ...MONG_KOK, timeMs: 0, accuracyM: 10, speedMps: 0 }];
  const expected = { distanceM: 0, waitingS: 0 };
  let heading = 0;

  function drive(targetMps, durationS, turnRadians = 0) {
    for (let second = 0; second < durationS; second++) {
      const last = fixes.at(-1);
      const speedMps = last.speedMps + Math.max(-2, Math.min(1.3, targetMps - last.speedMps));
      const hopM = (last.speedMps + speedMps) / 2;
      heading += turnRadians / durationS;
      const moved = offsetFix(last, hopM * Math.sin(heading), hopM * Math.cos(heading));
      fixes.push({ ...moved, timeMs: last.timeMs + 1000, speedMps });
      if (hopM < 5 / 3.6) expected.waitingS += 1;
      else expected.distanceM += hopM;
    }
  }

  while (fixes.length < 1200) {
    drive(nextInt(7, 16), nextInt(20, 60));
    if (pickOne([true, false])) drive(0, nextInt(15, 70));
    drive(5, 5);
    drive(5, 5, pickOne([-Math.PI / 2, 0, Math.PI / 2]));
  }
  return { fixes, expected };
}

/** Faults of a real location service. Each takes a trace and a seeded random source. */
export const TRACE_FAULTS = {
  'a first fix 15 km away': ([first, ...rest]) => [offsetFix(first, 15_000, 0), ...rest],
  'a first fix 100 m away': ([first, ...rest]) => [offsetFix(first, 100, 0), ...rest],
  'five first fixes 800 m away': (fixes) =>
    fixes.map((fix, index) => (index < 5 ? offsetFix(fix, 0, 800) : fix)),
  'a cached first fix from ten minutes before': (fixes) => [
    { ...offsetFix(fixes[0], 3000, 0), timeMs: fixes[0].timeMs - 600_000 },
    ...fixes,
  ],
  'null speeds': (fixes) => replaceSpeeds(fixes, null),
  'speeds of -1': (fixes) => replaceSpeeds(fixes, -1),
  'speeds stuck at 0': (fixes) => replaceSpeeds(fixes, 0),
  'a third of the speeds missing': (fixes, { nextFloat, pickOne }) =>
    fixes.map((fix) => (nextFloat() < 1 / 3 ? { ...fix, speedMps: pickOne([null, -1, 0]) } : fix)),
  'every fix repeated': (fixes) => fixes.flatMap((fix) => [fix, fix]),
  'batches delivered twice': (fixes) =>
    fixes.flatMap((fix, index) =>
      index % 50 === 49 ? [fix, ...fixes.slice(index - 20, index)] : fix,
    ),
  'a tenth of the fixes late': (fixes, { nextFloat }) =>
    fixes
      .map((fix) => ({ fix, arrivalMs: fix.timeMs + (nextFloat() < 0.1 ? 2500 : 0) }))
      .sort((first, second) => first.arrivalMs - second.arrivalMs)
      .map(({ fix }) => fix),
  'every pair of fixes swapped': (fixes) => fixes.map((fix, index) => fixes[index ^ 1] ?? fix),
  'isolated jumps': (fixes, { nextFloat, nextInt }) =>
    fixes.map((fix) => (nextFloat() < 0.02 ? offsetFix(fix, nextInt(100, 2000), 0) : fix)),
  'one fix dated a day ahead': (fixes) =>
    fixes.map((fix, index) => (index === 100 ? { ...fix, timeMs: fix.timeMs + 86_400_000 } : fix)),
};

const offsetByAngle = (fix, radiusM, angle) =>
  offsetFix(fix, radiusM * Math.cos(angle), radiusM * Math.sin(angle));

/** Ways in which a parked phone's position wanders by 10 to 30 m. */
export const DRIFT_MODELS = {
  'independent 10-30 m offsets': (fixes, { nextFloat, nextInt }) =>
    fixes.map((fix) => offsetByAngle(fix, nextInt(10, 30), 2 * Math.PI * nextFloat())),
  'white noise': (fixes, random) => addNoise(fixes, random, { sigmaM: 15, correlation: 0 }),
  'a fast random walk': (fixes, random) =>
    addNoise(fixes, random, { sigmaM: 15, correlation: 0.9 }),
  'a slow random walk': (fixes, random) =>
    addNoise(fixes, random, { sigmaM: 15, correlation: 0.99 }),
  'a 30 m circle each minute': (fixes) =>
    fixes.map((fix, index) => offsetByAngle(fix, 30, (2 * Math.PI * index) / 60)),
  'a new 30 m offset every 20 s': (fixes, { nextFloat }) => {
    const angles = fixes.map(() => 2 * Math.PI * nextFloat());
    return fixes.map((fix, index) => offsetByAngle(fix, 30, angles[Math.floor(index / 20)]));
  },
};
