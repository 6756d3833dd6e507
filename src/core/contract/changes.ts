import { z } from 'zod';

import { bookingRecordSchema } from './booking';
import { instantSchema } from './fields';
import { profileSchema } from './profile';
import { shiftSchema } from './shift';
import { vehicleSchema } from './vehicle';

export const changesQuerySchema = z.object({
  after: z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number)
    .default(0),
});

export const changesPageSchema = z.object({
  profile: profileSchema.nullable(),
  vehicles: z.array(vehicleSchema),
  shifts: z.array(shiftSchema),
  bookings: z.array(bookingRecordSchema),
  cursor: z.int().min(0),
  epoch: z.string(),
  more: z.boolean(),
  serverTime: instantSchema,
});

export type ChangesPage = z.output<typeof changesPageSchema>;
