import { measureDistanceM, type Coordinates } from '@/core/geo';
import { SECOND_MS } from '@/core/time';
import type { Fix } from '@/core/trip/fix';

/** A straight leg at constant speed. Without `to`, the car stands still. */
export interface DriveLeg {
  to?: Coordinates;
  durationS: number;
  /** Leaves out every fix of the leg but the last. */
  isCovered?: boolean;
}

export function offsetPosition(from: Coordinates, eastM: number, northM: number): Coordinates {
  const stepDegrees = 0.001;
  const eastStepM = measureDistanceM(from, { lat: from.lat, lng: from.lng + stepDegrees });
  const northStepM = measureDistanceM(from, { lat: from.lat + stepDegrees, lng: from.lng });
  return {
    lat: from.lat + (northM / northStepM) * stepDegrees,
    lng: from.lng + (eastM / eastStepM) * stepDegrees,
  };
}

/** Exact fixes at 1 Hz, from time 0. */
export function generateDrive(start: Coordinates, legs: readonly DriveLeg[]): Fix[] {
  const fixes: Fix[] = [{ ...start, timeMs: 0, accuracyM: 5, speedMps: 0 }];
  let from = start;
  let elapsedS = 0;
  for (const { to = from, durationS, isCovered } of legs) {
    for (let second = isCovered ? durationS : 1; second <= durationS; second++) {
      fixes.push({
        lat: from.lat + ((to.lat - from.lat) * second) / durationS,
        lng: from.lng + ((to.lng - from.lng) * second) / durationS,
        timeMs: (elapsedS + second) * SECOND_MS,
        accuracyM: 5,
        speedMps: measureDistanceM(from, to) / durationS,
      });
    }
    from = to;
    elapsedS += durationS;
  }
  return fixes;
}
