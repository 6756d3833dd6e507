import { z } from 'zod';

import type { OpeningPeriod } from '@/core/contract/info';

import type { FeedFormat } from '../feedFormat';
import { TRANSPORT_DEPARTMENT } from '../lookups/publishers';
import { parseJsonFile } from '../parsing/inputFile';
import { ALL_DAY, parseOpeningHours } from '../parsing/openingHours';
import { createFeaturesSchema } from '../parsing/positions';
import { CROSS_HARBOUR, findTaxiTypes } from '../parsing/taxiTypes';
import { feedTextSchema, toBilingual, toOptionalBilingual } from '../parsing/text';

const standsSchema = createFeaturesSchema(
  z
    .object({
      OBJECTID: z.union([z.number(), z.string()]),
      District_EN: feedTextSchema,
      District_TC: feedTextSchema,
      Location_EN: feedTextSchema,
      Location_TC: feedTextSchema,
      Status_EN: feedTextSchema,
      Status_TC: feedTextSchema,
    })
    .refine((stand) => stand.Location_EN || stand.Location_TC, 'no location in either language'),
);

/** Hours follow the type in brackets. A stand with no condition is always open. */
function findHours(status: string): OpeningPeriod[] | null {
  const conditions = status.normalize('NFKC').match(/(?<=\()[^()]+/g);
  if (conditions) return parseOpeningHours(conditions.join(';'));
  return status === '' || /\d/.test(status) ? null : ALL_DAY;
}

export const tdStands: FeedFormat = {
  name: 'td-stands',
  description: 'taxi stands: the GeoJSON',
  kind: 'stand',
  publisher: TRANSPORT_DEPARTMENT,
  cadence: 'daily',
  parse: (files) =>
    files
      .flatMap((file) => parseJsonFile(file, standsSchema))
      .map(({ position, properties: stand }) => {
        const status = stand.Status_EN || stand.Status_TC;
        return {
          kind: 'stand',
          id: String(stand.OBJECTID),
          title: toBilingual(stand.Location_TC, stand.Location_EN),
          body: toBilingual(stand.Status_TC, stand.Status_EN),
          district: toOptionalBilingual(stand.District_TC, stand.District_EN),
          taxiTypes: findTaxiTypes(status),
          isCrossHarbour: CROSS_HARBOUR.test(status),
          hours: findHours(status),
          ...position,
        };
      }),
};
