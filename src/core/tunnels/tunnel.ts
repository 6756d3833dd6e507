import { z } from 'zod';

import { bilingualSchema } from '../contract/bilingual';
import { amountSchema } from '../contract/fields';

const tollBandSchema = z.object({
  /** Hong Kong's `HH:mm`. A band lasts until the next one starts, or until midnight. */
  from: z.iso.time({ precision: -1 }),
  hkd: amountSchema,
  /** Makes the band a ramp, which moves from `hkd` to this toll by HK$2 every 2 minutes. */
  rampToHkd: amountSchema.optional(),
});

const tollBandsSchema = z
  .array(tollBandSchema)
  .refine((bands) => bands[0]?.from === '00:00', 'Expected a first band from 00:00')
  .refine(
    (bands) => bands.every((band, index) => band.from > (bands[index - 1]?.from ?? '')),
    'Expected bands in ascending order of "from"',
  );

const portalSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const tunnelSchema = z.object({
  id: z.string().regex(/^[a-z0-9-]{1,60}$/),
  name: bilingualSchema,
  /** What drivers call it. */
  shortName: bilingualSchema,
  note: bilingualSchema.optional(),
  taxiTollHkd: amountSchema,
  /** The passenger also pays a return toll, equal to `taxiTollHkd`. */
  isHarbourCrossing: z.boolean().default(false),
  /** `holiday` covers Sundays and general holidays. Null where private cars are not admitted. */
  privateCarTolls: z.object({ weekday: tollBandsSchema, holiday: tollBandsSchema }).nullable(),
  /** Where the road enters or leaves cover, in road order. Only tolled tunnels need them. */
  portals: z.array(portalSchema).default([]),
});

export type Tunnel = z.output<typeof tunnelSchema>;
export type TollBand = z.output<typeof tollBandSchema>;
