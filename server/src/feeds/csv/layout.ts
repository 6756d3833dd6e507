import { z } from 'zod';

import { bilingualSchema } from '@/core/contract/bilingual';

import type { InfoDraft } from '../../info/items';
import { createDegreesCell, periodEndCell, periodStartCell } from './cells';

/** The columns of one kind's spreadsheet. */
export interface CsvLayout {
  fields: string[];
  requiredFields: string[];
  rowSchema: z.ZodType<InfoDraft>;
}

export const labelCell = z.string().max(150).optional();

export const commonColumns = z.object({
  /** Empty where the file gives none. */
  id: labelCell.default(''),
  title: bilingualSchema,
  body: bilingualSchema.optional(),
  district: bilingualSchema.optional(),
  lat: createDegreesCell('lat').optional(),
  lng: createDegreesCell('lng').optional(),
  value: labelCell,
  validFrom: periodStartCell.optional(),
  validTo: periodEndCell.optional(),
});

export function defineLayout<Columns extends z.ZodObject>(
  columns: Columns,
  buildDraft: (row: z.output<Columns>, context: z.RefinementCtx) => InfoDraft,
): CsvLayout {
  const fields = Object.keys(columns.shape);
  return {
    fields,
    requiredFields: fields.filter((field) => !z.safeParse(columns.shape[field], undefined).success),
    rowSchema: columns
      .transform(buildDraft)
      .refine(({ lat, lng }) => !lat === !lng, 'expected both lat and lng, or neither')
      .refine(
        ({ validFrom, validTo }) => !validFrom || !validTo || validFrom < validTo,
        'the end is not after the start',
      ),
  };
}
