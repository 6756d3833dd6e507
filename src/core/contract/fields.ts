import { z } from 'zod';

import { fromTenths, MAX_AMOUNT_HKD, toTenths } from '../money';
import { toInstant } from '../time';

export const MAX_NAME_LENGTH = 80;
export const MAX_PHONE_LENGTH = 30;
export const MAX_NOTE_LENGTH = 2000;

const CANONICAL_INSTANT_LENGTH = '2027-01-06T09:05:00.000Z'.length;

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

export const idSchema = z.guid().toLowerCase();

export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => (text.length === CANONICAL_INSTANT_LENGTH ? text : toInstant(text)))
  .refine((instant) => instant >= '1970' && instant < '2200', 'Expected a year from 1970 to 2199');

export const amountSchema = z
  .number()
  .min(0)
  .max(MAX_AMOUNT_HKD)
  .refine((amount) => fromTenths(toTenths(amount)) === amount, 'Expected a multiple of 0.1');

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Contains NUL or an unpaired surrogate');
}

/** A field that may be null or absent on the wire, and is null in both cases once parsed. */
export function allowNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const stampFields = { updatedAt: instantSchema, deletedAt: allowNull(instantSchema) };

export const errorBodySchema = z.object({
  error: z.string().regex(/^[a-z0-9_]+$/),
  fields: z.array(z.string()).optional(),
});
