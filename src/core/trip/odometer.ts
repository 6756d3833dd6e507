import { measureDistanceM, type Coordinates } from '../geo';
import { REPORTED_SPEED_TOLERANCE, type Stretch } from './stretch';

/** A parked phone's reported speed can also exceed 5 km/h, but not reach both of these. */
const MIN_CONFIRMING_SPEED_MPS = 2;
const MIN_REPORTED_RUN_M = 10;

/** A path longer than this multiple of its displacement is drift, not a corner or a U-turn. */
const MAX_DETOUR_RATIO = 2;

type Movement = Pick<Stretch, 'distanceM' | 'reportedM' | 'durationS'>;

const NO_MOVEMENT: Movement = { distanceM: 0, reportedM: 0, durationS: 0 };

/** Adds up stretches. All time is waiting unless it belongs to confirmed movement. */
export interface Odometer {
  elapsedS: number;
  confirmed: Movement;
  /** Where the confirmed movement ends. */
  origin: Coordinates | null;
  /** What confirmed the movement in progress. Null once the car has waited. */
  evidence: 'speed' | 'displacement' | null;
  /** Unconfirmed movement since the last waiting stretch. */
  currentRun: Movement;
  /** Unconfirmed movement before that: either drift, or a queue edging forward. */
  earlierRuns: Movement;
}

export const INITIAL_ODOMETER: Odometer = {
  elapsedS: 0,
  confirmed: NO_MOVEMENT,
  origin: null,
  evidence: null,
  currentRun: NO_MOVEMENT,
  earlierRuns: NO_MOVEMENT,
};

function addMovements(first: Movement, second: Movement): Movement {
  return {
    distanceM: first.distanceM + second.distanceM,
    reportedM: first.reportedM + second.reportedM,
    durationS: first.durationS + second.durationS,
  };
}

function limitMovement(movement: Movement, maxDistanceM: number): Movement {
  if (maxDistanceM <= 0) return NO_MOVEMENT;
  if (movement.distanceM <= maxDistanceM) return movement;
  const durationS = (movement.durationS * maxDistanceM) / movement.distanceM;
  return { ...movement, distanceM: maxDistanceM, durationS };
}

/** Confirms as much of the unconfirmed movement as `displacementM` can account for. */
function confirmMovement(odometer: Odometer, displacementM: number): Odometer {
  const { confirmed, currentRun, earlierRuns } = odometer;
  const isDirect = currentRun.distanceM <= displacementM * MAX_DETOUR_RATIO;
  const run = isDirect ? currentRun : limitMovement(currentRun, displacementM);
  // A receiver that reports speeds would have reported them in the queue too.
  const maxQueueingM =
    currentRun.reportedM > 0 ? earlierRuns.reportedM * (1 + REPORTED_SPEED_TOLERANCE) : Infinity;
  const queueing = limitMovement(
    earlierRuns,
    Math.min(displacementM - run.distanceM, maxQueueingM),
  );
  return {
    ...odometer,
    confirmed: addMovements(confirmed, addMovements(run, queueing)),
    currentRun: NO_MOVEMENT,
    earlierRuns: NO_MOVEMENT,
  };
}

/** Without speeds, a drive's last metres never leave the drift radius, so they are presumed real. */
function endRun(odometer: Odometer, position: Coordinates): Odometer {
  const { origin, evidence, currentRun, earlierRuns } = odometer;
  if (origin && evidence === 'displacement') {
    const displacementM = measureDistanceM(origin, position);
    return { ...confirmMovement(odometer, displacementM), origin: position, evidence: null };
  }
  return {
    ...odometer,
    evidence: null,
    currentRun: NO_MOVEMENT,
    earlierRuns: addMovements(earlierRuns, currentRun),
  };
}

export function addStretch(previous: Odometer, stretch: Stretch): Odometer {
  const { position, distanceM, reportedM, durationS, driftRadiusM } = stretch;
  const origin = previous.origin ?? position;
  const odometer = { ...previous, origin, elapsedS: previous.elapsedS + durationS };
  if (distanceM === 0) return endRun(odometer, position);

  const heldS = odometer.evidence === null ? stretch.heldS : 0;
  const currentRun = addMovements(odometer.currentRun, {
    ...stretch,
    durationS: durationS + heldS,
  });
  const displacementM = Math.max(measureDistanceM(origin, position), distanceM);
  const isPullingAway =
    reportedM / durationS >= MIN_CONFIRMING_SPEED_MPS && currentRun.reportedM >= MIN_REPORTED_RUN_M;
  const isConfirmedBySpeed = odometer.evidence === null ? isPullingAway : reportedM > 0;
  if (!isConfirmedBySpeed && displacementM < driftRadiusM) return { ...odometer, currentRun };
  return {
    ...confirmMovement({ ...odometer, currentRun }, displacementM),
    origin: position,
    evidence: isConfirmedBySpeed ? 'speed' : 'displacement',
  };
}

/** Continues after a jump from `from`. The car is taken to have kept its speed meanwhile. */
export function skipJump(
  odometer: Odometer,
  from: Coordinates,
  durationS: number,
  reportedMps: number,
): Odometer {
  const reportedM = reportedMps * durationS;
  const meanwhile =
    odometer.evidence === null ? NO_MOVEMENT : { distanceM: reportedM, reportedM, durationS };
  return {
    ...INITIAL_ODOMETER,
    confirmed: addMovements(endRun(odometer, from).confirmed, meanwhile),
    evidence: odometer.evidence,
    elapsedS: odometer.elapsedS + durationS,
  };
}

/** The totals if the trip ended at `position`. */
export function readOdometer(
  odometer: Odometer,
  position: Coordinates,
): { distanceM: number; waitingS: number } {
  const { confirmed, elapsedS } = endRun(odometer, position);
  return { distanceM: confirmed.distanceM, waitingS: Math.max(0, elapsedS - confirmed.durationS) };
}
