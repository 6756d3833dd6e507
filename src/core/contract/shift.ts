import { z } from 'zod';

import {
  allowNull,
  amountSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NOTE_LENGTH,
  stampFields,
} from './fields';
import { plateTextSchema } from './vehicle';

export const INCOME_METHODS = ['cash', 'qr', 'octopus', 'card', 'app', 'other'] as const;
export const EXPENSE_KINDS = ['fuel', 'toll', 'rent', 'parking', 'other'] as const;

/** The server's limit on a shift's income and expense lines together, tombstones included. */
export const MAX_LINES_PER_SHIFT = 2000;

/** The `deletedAt` of an income line that the server deleted because its id is live in another shift. */
export const DELETED_AS_REPEAT = '1970-01-01T00:00:00.000Z';

const lineFields = { id: idSchema, amountHkd: amountSchema, at: instantSchema, ...stampFields };
const incomeLineSchema = z.object({ ...lineFields, method: z.enum(INCOME_METHODS) });
const expenseLineSchema = z.object({ ...lineFields, kind: z.enum(EXPENSE_KINDS) });

function createLinesSchema<Line extends { id: string }>(
  lineSchema: z.ZodType<Line>,
): z.ZodDefault<z.ZodType<Line[]>> {
  return (
    z
      .array(z.unknown())
      // Checked before the lines are, so that a huge list is refused quickly. It leaves room for a
      // phone's own lines on top of a full shift from the server.
      .max(2 * MAX_LINES_PER_SHIFT)
      .pipe(z.array(lineSchema))
      .refine(
        (lines) => new Set(lines.map((line) => line.id)).size === lines.length,
        'Duplicate id',
      )
      .default([])
  );
}

export const shiftSchema = z
  .object({
    id: idSchema,
    vehicleId: allowNull(idSchema),
    vehiclePlate: plateTextSchema.nullish().transform((plate) => plate ?? ''),
    note: allowNull(createTextSchema(MAX_NOTE_LENGTH)),
    startAt: instantSchema,
    endAt: allowNull(instantSchema),
    /** The stamp of `endAt` alone, so that a stale edit of another field cannot undo a Stop. */
    endUpdatedAt: instantSchema.nullish(),
    ...stampFields,
    incomeLines: createLinesSchema(incomeLineSchema),
    expenseLines: createLinesSchema(expenseLineSchema),
  })
  .refine((shift) => shift.endAt === null || shift.endAt > shift.startAt, {
    path: ['endAt'],
    message: 'endAt must be after startAt',
  })
  .transform((shift) => ({ ...shift, endUpdatedAt: shift.endUpdatedAt ?? shift.updatedAt }));

export type Shift = z.output<typeof shiftSchema>;
export type IncomeLine = z.output<typeof incomeLineSchema>;
export type ExpenseLine = z.output<typeof expenseLineSchema>;
export type IncomeMethod = IncomeLine['method'];
export type ExpenseKind = ExpenseLine['kind'];
