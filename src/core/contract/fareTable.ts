import { z } from 'zod';

import { toInstant } from '../time';
import {
  allowNull,
  amountSchema,
  createTextSchema,
  instantSchema,
  MAX_NAME_LENGTH,
} from './fields';
import { TAXI_TYPES } from './vehicle';

const DEFAULT_BOOKING_HKD = 5;

/** A date or a time without an offset is Hong Kong's. */
export const effectiveFromSchema = z
  .union(
    [
      z.iso.datetime({ offset: true }),
      z.iso.datetime({ offset: true, precision: -1 }),
      z.iso.datetime({ local: true }).transform((text) => `${text}+08:00`),
      z.iso.date().transform((text) => `${text}T00:00+08:00`),
    ],
    'Expected a date such as 2027-07-14, or a time such as 2027-07-14T06:00+08:00',
  )
  .pipe(z.string().regex(/^(19|20|21)/, 'Expected a year from 1900 to 2199'))
  .transform((text) => toInstant(text));

export const fareTableSchema = z.object({
  taxiType: z.enum(TAXI_TYPES),
  version: createTextSchema(MAX_NAME_LENGTH).trim().min(1),
  /** Null in a file to publish means from the moment of publishing. */
  effectiveFrom: allowNull(effectiveFromSchema),
  flagFallHkd: amountSchema.positive(),
  flagKm: z.number().min(0).max(200),
  stepMeters: z.int().min(1).max(10_000),
  waitStepMin: z.int().min(1).max(60),
  step1Hkd: amountSchema.positive(),
  thresholdHkd: amountSchema,
  step2Hkd: amountSchema.positive(),
  baggageHkd: amountSchema,
  animalHkd: amountSchema,
  bookingHkd: amountSchema.default(DEFAULT_BOOKING_HKD),
  /** Set by the server. */
  publishedAt: instantSchema.optional(),
});

export const fareTablesSchema = z.array(fareTableSchema);

export type FareTable = z.output<typeof fareTableSchema>;
