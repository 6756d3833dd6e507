import { z } from 'zod';

import type { FareTable } from '../contract/fareTable';
import type { Tunnel } from '../tunnels/tunnel';
import { calculateTaxiFare, type TaxiFare, type TaxiTrip } from './taxiFare';
import { listTollCharges, NO_TOLLS, sumTolls, tollSelectionSchema, type TollCharge } from './tolls';

export const MAX_EXTRA_COUNT = 20;

const countSchema = z.int().min(0).max(MAX_EXTRA_COUNT);

export const extrasSchema = z.object({
  baggageCount: countSchema,
  animalCount: countSchema,
  isBooked: z.boolean(),
  tolls: tollSelectionSchema,
});

/** What the driver adds to the metered fare. */
export type Extras = z.output<typeof extrasSchema>;

export const NO_EXTRAS: Extras = {
  baggageCount: 0,
  animalCount: 0,
  isBooked: false,
  tolls: NO_TOLLS,
};

export type Journey = Pick<TaxiTrip, 'distanceM' | 'waitingS'>;

/** A fare with all that its breakdown shows. */
export interface Estimate extends TaxiFare {
  table: FareTable;
  journey: Journey;
  tollCharges: TollCharge[];
}

export function createEstimate(
  table: FareTable,
  journey: Journey,
  { tolls, ...extras }: Extras,
  tunnels: readonly Tunnel[],
): Estimate {
  const fare = calculateTaxiFare(table, {
    ...journey,
    ...extras,
    tollsHkd: sumTolls(tolls, tunnels),
  });
  return { ...fare, table, journey, tollCharges: listTollCharges(tolls, tunnels) };
}
