import { z } from 'zod';

import {
  allowNull,
  amountSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  stampFields,
} from './fields';

export const TAXI_TYPES = ['urbanTaxi', 'ntTaxi', 'lantauTaxi'] as const;
export const VEHICLE_TYPES = [...TAXI_TYPES, 'privateCar'] as const;
export const FUELS = ['lpg', 'petrol', 'hybrid', 'ev'] as const;

export const plateTextSchema = createTextSchema(16);

export const vehicleSchema = z.object({
  id: idSchema,
  plate: plateTextSchema.trim().min(1),
  type: z.enum(VEHICLE_TYPES),
  seats: z.int().min(1).max(8),
  fuel: z.enum(FUELS),
  fleetName: allowNull(createTextSchema(MAX_NAME_LENGTH)),
  shiftRentHkd: allowNull(amountSchema),
  isDefault: z.boolean().default(false),
  ...stampFields,
});

export type Vehicle = z.output<typeof vehicleSchema>;
export type VehicleType = Vehicle['type'];
export type TaxiType = (typeof TAXI_TYPES)[number];
