import { z } from 'zod';

import {
  allowNull,
  amountSchema,
  createTextSchema,
  instantSchema,
  MAX_NAME_LENGTH,
} from './fields';
import { TAXI_TYPES } from './vehicle';

const DEFAULT_BOOKING_HKD = 5;

export const fareTableSchema = z.object({
  taxiType: z.enum(TAXI_TYPES),
  version: createTextSchema(MAX_NAME_LENGTH).trim().min(1),
  /** Null in a file to publish means from the moment of publishing. */
  effectiveFrom: allowNull(instantSchema),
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
