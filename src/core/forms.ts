import type { z } from 'zod';

import type { DecimalProblem, Parsed } from './decimal';

/** Why a field was refused. Each has a message under `problems` in the translations. */
export type FieldProblem =
  | DecimalProblem
  | 'tooLong'
  | 'invalidText'
  | 'invalidPlate'
  | 'invalidPhone'
  | 'invalidLicence'
  | 'invalidFlight'
  | 'timeRequired'
  | 'pickupInPast'
  | 'startInFuture'
  | 'endBeforeStart';

export type FieldProblems<Field extends PropertyKey> = Partial<Record<Field, FieldProblem>>;

export type FormResult<Values> =
  { ok: true; values: Values } | { ok: false; problems: FieldProblems<keyof Values> };

export function acceptValue<Value>(value: Value): Parsed<Value, never> {
  return { ok: true, value };
}

/** Gives every field's value, or every field's problem. */
export function collectFields<Values extends object>(fields: {
  [Field in keyof Values]: Parsed<Values[Field], FieldProblem>;
}): FormResult<Values> {
  const values: Partial<Values> = {};
  const problems: FieldProblems<keyof Values> = {};
  for (const field of Object.keys(fields) as (keyof Values)[]) {
    const parsed = fields[field];
    if (parsed.ok) values[field] = parsed.value;
    else problems[field] = parsed.problem;
  }
  return Object.keys(problems).length === 0
    ? { ok: true, values: values as Values }
    : { ok: false, problems };
}

/** Blank text is null; anything else must pass `parse`. */
export function parseOptional<Value>(
  text: string,
  parse: (text: string) => Parsed<Value, FieldProblem>,
): Parsed<Value | null, FieldProblem> {
  return text.trim() === '' ? acceptValue(null) : parse(text);
}

/** Checks trimmed text against its field in the contract. Blank text is offered as null. */
export function parseText<Value>(
  text: string,
  schema: z.ZodType<Value>,
): Parsed<Value, FieldProblem> {
  const trimmed = text.trim();
  const result = schema.safeParse(trimmed || null);
  if (result.success) return acceptValue(result.data);
  if (trimmed === '') return { ok: false, problem: 'required' };
  const isTooLong = result.error.issues.some((issue) => issue.code === 'too_big');
  return { ok: false, problem: isTooLong ? 'tooLong' : 'invalidText' };
}
