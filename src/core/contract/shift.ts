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

const lineFields = { id: idSchema, amountHkd: amountSchema, at: instantSchema, ...stampFields };
const incomeLineSchema = z.object({ ...lineFields, method: z.enum(INCOME_METHODS) });
const expenseLineSchema = z.object({ ...lineFields, kind: z.enum(EXPENSE_KINDS) });

function hasUniqueIds(lines: { id: string }[]): boolean {
  return new Set(lines.map((line) => line.id)).size === lines.length;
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
    incomeLines: z.array(incomeLineSchema).refine(hasUniqueIds, 'Duplicate id').default([]),
    expenseLines: z.array(expenseLineSchema).refine(hasUniqueIds, 'Duplicate id').default([]),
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
