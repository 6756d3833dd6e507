import { z } from 'zod';

import type { Coordinates } from '@/core/geo';

import { createRowsSchema } from './rows';

export const HONG_KONG_BOUNDS = {
  lat: { min: 22.1, max: 22.6 },
  lng: { min: 113.8, max: 114.5 },
} as const;

export function isInBounds(axis: keyof Coordinates, degrees: number): boolean {
  return degrees >= HONG_KONG_BOUNDS[axis].min && degrees <= HONG_KONG_BOUNDS[axis].max;
}

/** Undefined for a position that is blank or outside Hong Kong. */
export function toPosition(
  latitude: string | number | null | undefined,
  longitude: string | number | null | undefined,
): Coordinates | undefined {
  const [lat, lng] = [Number(latitude), Number(longitude)];
  return isInBounds('lat', lat) && isInBounds('lng', lng) ? { lat, lng } : undefined;
}

interface PointFeature<Properties> {
  position: Coordinates | undefined;
  properties: Properties;
}

/** A GeoJSON collection of points. */
export function createFeaturesSchema<Properties>(
  propertiesSchema: z.ZodType<Properties>,
): z.ZodType<PointFeature<Properties>[]> {
  const featureSchema = z.object({
    geometry: z
      .object({ coordinates: z.array(z.union([z.number(), z.string(), z.null()])) })
      .nullable(),
    properties: propertiesSchema,
  });
  return z.object({ features: createRowsSchema(featureSchema) }).transform(({ features }) =>
    features.map(({ geometry, properties }) => ({
      position: toPosition(geometry?.coordinates[1], geometry?.coordinates[0]),
      properties,
    })),
  );
}
