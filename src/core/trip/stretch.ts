import { measureDistanceM, type Coordinates } from '../geo';
import { SECOND_MS } from '../time';
import { MAX_SPEED_MPS, measureIntervalS, WAITING_SPEED_MPS, type Fix } from './fix';

/** The smoothing window's half-width grows with position noise, between these limits. */
const MIN_HALF_WINDOW_S = 1.5;
export const MAX_HALF_WINDOW_S = 8;
const HALF_WINDOW_PER_ROOT_NOISE = 1.2;

/** How far the positions may correct a reported speed, which reads low among tall buildings. */
export const REPORTED_SPEED_TOLERANCE = 0.5;

const PULL_AWAY_ACCELERATION_MPS2 = 1;

const MIN_DRIFT_RADIUS_M = 80;
const DRIFT_RADIUS_PER_ACCURACY = 5;

/** The car's motion between two consecutive fixes. */
export interface Stretch {
  durationS: number;
  /** 0 while the car is waiting. */
  distanceM: number;
  /** The distance by the reported speed alone. 0 without one, and while the car is waiting. */
  reportedM: number;
  /** How long the car had already been moving while the receiver held its speed at 0. */
  heldS: number;
  position: Coordinates;
  /** How far `position` may wander while the car stands still. */
  driftRadiusM: number;
}

export function getDriftRadiusM({ accuracyM }: Fix): number {
  return Math.max(MIN_DRIFT_RADIUS_M, (accuracyM ?? 0) * DRIFT_RADIUS_PER_ACCURACY);
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** The median distance of a fix from the point that its two neighbours predict. */
function measureNoiseM(fixes: readonly Fix[]): number {
  const residualsM = fixes.flatMap((fix, index) => {
    const previous = fixes[index - 1];
    const next = fixes[index + 1];
    if (!previous || !next) return [];
    const fraction = measureIntervalS(previous, fix) / measureIntervalS(previous, next);
    return measureDistanceM(fix, {
      lat: previous.lat + (next.lat - previous.lat) * fraction,
      lng: previous.lng + (next.lng - previous.lng) * fraction,
    });
  });
  residualsM.sort((first, second) => first - second);
  return residualsM[Math.floor(residualsM.length / 2)] ?? 0;
}

/** A least-squares line through the positions around `centerMs`, with triangular weights. */
function fitMotion(
  fixes: readonly Fix[],
  centerMs: number,
  halfWindowS: number,
): { position: Coordinates; speedMps: number } {
  const samples = fixes.map(({ timeMs, lat, lng }) => {
    const timeS = (timeMs - centerMs) / SECOND_MS;
    return { timeS, lat, lng, weight: Math.max(0, halfWindowS - Math.abs(timeS)) };
  });
  const totalWeight = samples.reduce((total, { weight }) => total + weight, 0);
  const computeMean = (getValue: (sample: (typeof samples)[number]) => number): number =>
    samples.reduce((total, sample) => total + sample.weight * getValue(sample), 0) / totalWeight;

  const meanTimeS = computeMean(({ timeS }) => timeS);
  const timeVariance = computeMean(({ timeS }) => (timeS - meanTimeS) ** 2);
  const position = { lat: computeMean(({ lat }) => lat), lng: computeMean(({ lng }) => lng) };
  const computeSlope = (axis: keyof Coordinates): number =>
    computeMean((sample) => (sample.timeS - meanTimeS) * (sample[axis] - position[axis])) /
    timeVariance;
  const speedMps = measureDistanceM(position, {
    lat: position.lat + computeSlope('lat'),
    lng: position.lng + computeSlope('lng'),
  });
  return { position, speedMps };
}

function isValidSpeed(speedMps: number | null): speedMps is number {
  return speedMps !== null && speedMps >= 0 && speedMps <= MAX_SPEED_MPS;
}

/**
 * An exact 0 counts only beside a low speed. Android also sends 0 for "unknown", and some receivers
 * hold it for several seconds after the car has started.
 */
export function readReportedSpeedMps(from: Fix, to: Fix): number | null {
  const speeds = [from.speedMps, to.speedMps].filter(isValidSpeed);
  const isCreeping = speeds.some((speed) => speed > 0 && speed < WAITING_SPEED_MPS);
  if (speeds.length === 0 || (speeds.includes(0) && !isCreeping)) return null;
  return speeds.reduce((total, speed) => total + speed) / speeds.length;
}

/** A held position catches up in one hop, whose excess was driven at about half the new speed. */
function estimateHeldS(from: Fix, to: Fix): number {
  const { speedMps } = to;
  if (from.speedMps !== 0 || !isValidSpeed(speedMps) || speedMps < WAITING_SPEED_MPS) return 0;
  const excessM = measureDistanceM(from, to) - speedMps * measureIntervalS(from, to);
  const maxHeldS = (speedMps - WAITING_SPEED_MPS) / PULL_AWAY_ACCELERATION_MPS2;
  return clamp(excessM / (speedMps / 2), 0, maxHeldS);
}

/** Measures the stretch between `from` and `to`, two consecutive members of `fixes`. */
export function measureStretch(from: Fix, to: Fix, fixes: readonly Fix[]): Stretch {
  const durationS = measureIntervalS(from, to);
  const noiseWindowS =
    MIN_HALF_WINDOW_S + HALF_WINDOW_PER_ROOT_NOISE * Math.sqrt(measureNoiseM(fixes));
  const halfWindowS = Math.max(Math.min(noiseWindowS, MAX_HALF_WINDOW_S), durationS);
  const fitted = fitMotion(fixes, (from.timeMs + to.timeMs) / 2, halfWindowS);

  const reportedMps = readReportedSpeedMps(from, to);
  const referenceMps = reportedMps ?? fitted.speedMps;
  const speedMps = clamp(
    fitted.speedMps,
    referenceMps * (1 - REPORTED_SPEED_TOLERANCE),
    referenceMps * (1 + REPORTED_SPEED_TOLERANCE),
  );
  const movingS = referenceMps < WAITING_SPEED_MPS ? 0 : durationS;
  return {
    durationS,
    distanceM: speedMps * movingS,
    reportedM: (reportedMps ?? 0) * movingS,
    heldS: estimateHeldS(from, to),
    position: fitted.position,
    driftRadiusM: getDriftRadiusM(to),
  };
}
