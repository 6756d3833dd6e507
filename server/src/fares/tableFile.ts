import { z } from 'zod';

import { fareTableSchema, type FareTable } from '@/core/contract/fareTable';
import { allowNull, instantSchema } from '@/core/contract/fields';
import { TAXI_TYPES } from '@/core/contract/vehicle';
import type { Instant } from '@/core/time';

import { getStartOfDate, parseDate, parseDateTime } from '../feeds/parsing/dates';
import { parseJsonFile, readInputFile } from '../feeds/parsing/inputFile';
import { createRowsSchema } from '../feeds/parsing/rows';

const MAX_TABLES_PER_FILE = 100;

const NUMBER_FIELD = /(Hkd|Km|Meters|Min)$/;

/** Ignoring a misspelt optional field would start a rise at once, or keep the old booking fee. */
const LIKE_OPTIONAL_FIELD = /ef+ect|from|start|date|book/i;

/** A date or time, in Hong Kong unless it has an offset. Null also where day and month could swap. */
export function parseEffectiveFrom(text: string): Instant | null {
  const [, first, second] = /^(\d{1,2})[-/.](\d{1,2})[-/.]/.exec(text)?.map(Number) ?? [];
  if (first && second && first !== second && first <= 12 && second <= 12) return null;
  const date = parseDate(text);
  return date ? getStartOfDate(date) : parseDateTime(text);
}

/** Converts a text value as people type it. What it cannot convert is left for the schema to refuse. */
function normalizeValue(field: string, value: unknown): unknown {
  if (field === 'version' && typeof value === 'number') return String(value);
  if (typeof value !== 'string') return value;
  const text = value.normalize('NFKC').trim();
  if (NUMBER_FIELD.test(field)) return /^\d+(\.\d+)?$/.test(text) ? Number(text) : text;
  if (field !== 'taxiType') return text;
  return TAXI_TYPES.find((taxiType) => taxiType.toLowerCase() === text.toLowerCase()) ?? text;
}

const effectiveFromSchema = z
  .string()
  .transform(parseEffectiveFrom)
  .pipe(z.string('Expected an unambiguous date such as 2027-07-14, or 2027-07-14 06:00'))
  .pipe(instantSchema);

const fileTableSchema = z
  .record(z.string(), z.unknown())
  .superRefine((table, context) => {
    for (const field of Object.keys(table)) {
      if (field in fareTableSchema.shape || !LIKE_OPTIONAL_FIELD.test(field)) continue;
      const message = 'Unknown field. The optional fields are effectiveFrom and bookingHkd';
      context.addIssue({ code: 'custom', path: [field], message });
    }
  })
  .transform((table): unknown =>
    Object.fromEntries(
      Object.entries(table).map(([field, value]) => [field, normalizeValue(field, value)]),
    ),
  )
  .pipe(fareTableSchema.extend({ effectiveFrom: allowNull(effectiveFromSchema) }))
  .refine((table) => table.thresholdHkd >= table.flagFallHkd, {
    path: ['thresholdHkd'],
    error: 'Expected at least flagFallHkd',
  });

const tableFileSchema = createRowsSchema(fileTableSchema, MAX_TABLES_PER_FILE)
  .refine((tables) => tables.length > 0, 'no tables')
  .superRefine((tables, context) => {
    for (const field of ['version', 'effectiveFrom'] as const) {
      const keys = tables.map((table) => `${table.taxiType} ${table[field]}`);
      const index = keys.findIndex((key, keyIndex) => keys.indexOf(key) < keyIndex);
      if (index < 0) continue;
      const message = `An earlier table has the same taxiType and ${field}`;
      context.addIssue({ code: 'custom', path: [index, field], message });
    }
  });

export async function readFareTableFile(filePath: string): Promise<FareTable[]> {
  return parseJsonFile(await readInputFile(filePath), tableFileSchema);
}
