import { z } from 'zod';

import type { FareTable } from '../contract/fareTable';
import { instantSchema } from '../contract/fields';
import { TAXI_TYPES } from '../contract/vehicle';
import { createEstimate, extrasSchema, type Extras } from '../fares/estimate';
import { parseAmount, sumHkd } from '../money';
import type { Tunnel } from '../tunnels/tunnel';
import type { TripTotals } from './tracker';

/** All that is stored of a GPS trip. It holds no position. */
export const tripSchema = z.object({
  /** Becomes the income line's id, so logging a trip twice gives one fare. */
  id: z.string(),
  taxiType: z.enum(TAXI_TYPES),
  startedAt: instantSchema,
  isStopped: z.boolean(),
  totals: z.object({ distanceM: z.number(), waitingS: z.number(), estimatedM: z.number() }),
  extras: extrasSchema,
  /** Tolled tunnels that the trip seems to have passed, and that the driver has not answered. */
  offeredTunnelIds: z.array(z.string()),
  /** The meter's figure as the driver typed it after Stop. It replaces the estimate. */
  correctionText: z.string().nullable(),
  /** The latest cause of an interval that was not measured. */
  pauseCause: z.enum(['background', 'appClosed']).nullable(),
});

export type Trip = z.output<typeof tripSchema>;

export function addTotals(first: TripTotals, second: TripTotals): TripTotals {
  return {
    distanceM: first.distanceM + second.distanceM,
    waitingS: first.waitingS + second.waitingS,
    estimatedM: first.estimatedM + second.estimatedM,
  };
}

/** The edit that sets `extras`. A corrected fare moves by the change in their price. */
export function changeExtras(
  trip: Trip,
  extras: Extras,
  table: FareTable,
  tunnels: readonly Tunnel[],
): Pick<Trip, 'extras' | 'correctionText'> {
  const correction = parseAmount(trip.correctionText ?? '');
  if (!correction.ok) return { extras, correctionText: trip.correctionText };
  const getTotalHkd = (pricedExtras: Extras): number =>
    createEstimate(table, trip.totals, pricedExtras, tunnels).totalHkd;
  const correctedHkd = sumHkd([correction.value, getTotalHkd(extras), -getTotalHkd(trip.extras)]);
  return { extras, correctionText: correctedHkd.toFixed(1) };
}
