import { z } from 'zod';

import { instantSchema } from '../contract/fields';
import { TAXI_TYPES } from '../contract/vehicle';
import { extrasSchema } from '../fares/estimate';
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
