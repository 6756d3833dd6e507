import { allowNull, createTextSchema, MAX_NOTE_LENGTH } from '../contract/fields';
import type { Shift } from '../contract/shift';
import type { Parsed } from '../decimal';
import {
  acceptValue,
  collectFields,
  parseOptional,
  parseText,
  type FieldProblem,
  type FormResult,
} from '../forms';
import { parseAmount } from '../money';
import { findTimeProblems } from './shiftTimes';

export type ShiftDetails = Pick<Shift, 'startAt' | 'endAt' | 'vehicleId' | 'note'>;

export interface ShiftDraft extends Omit<ShiftDetails, 'note'> {
  note: string;
}

type TotalField = 'incomeHkd' | 'rentHkd' | 'fuelHkd';
export type PastShift = ShiftDetails & Record<TotalField, number | null>;
export type PastShiftDraft = ShiftDraft & Record<TotalField, string>;

const noteSchema = allowNull(createTextSchema(MAX_NOTE_LENGTH));

export function toShiftDraft({ startAt, endAt, vehicleId, note }: Shift): ShiftDraft {
  return { startAt, endAt, vehicleId, note: note ?? '' };
}

function parseDetails(
  draft: ShiftDraft,
  now: number,
): { [Field in keyof ShiftDetails]: Parsed<ShiftDetails[Field], FieldProblem> } {
  const problems = findTimeProblems(draft, now);
  return {
    startAt: problems.startAt
      ? { ok: false, problem: problems.startAt }
      : acceptValue(draft.startAt),
    endAt: problems.endAt ? { ok: false, problem: problems.endAt } : acceptValue(draft.endAt),
    vehicleId: acceptValue(draft.vehicleId),
    note: parseText(draft.note, noteSchema),
  };
}

export function validateShiftDraft(draft: ShiftDraft, now: number): FormResult<ShiftDetails> {
  return collectFields<ShiftDetails>(parseDetails(draft, now));
}

export function validatePastShiftDraft(draft: PastShiftDraft, now: number): FormResult<PastShift> {
  return collectFields<PastShift>({
    ...parseDetails(draft, now),
    incomeHkd: parseOptional(draft.incomeHkd, parseAmount),
    rentHkd: parseOptional(draft.rentHkd, parseAmount),
    fuelHkd: parseOptional(draft.fuelHkd, parseAmount),
  });
}
