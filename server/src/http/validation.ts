import type { Context } from 'hono';
import type { z } from 'zod';

import { ApiError } from './errors';

const MAX_REPORTED_FIELDS = 20;

/** A union reports the fields of its first alternative, which is the usual shape. */
function listFieldPaths(issues: readonly z.core.$ZodIssue[]): PropertyKey[][] {
  return issues.flatMap((issue) => {
    const nested = issue.code === 'invalid_union' ? issue.errors[0] : undefined;
    return nested ? listFieldPaths(nested).map((path) => [...issue.path, ...path]) : [issue.path];
  });
}

function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = listFieldPaths(result.error.issues.slice(0, MAX_REPORTED_FIELDS)).map((path) =>
    path.join('.'),
  );
  throw new ApiError(422, 'invalid_request', [...new Set(fields)].filter(Boolean));
}

export async function readJsonBody<Value>(
  context: Context,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const body: unknown = await context.req.json().catch(() => {
    throw new ApiError(400, 'malformed_json');
  });
  return parseInput(schema, body);
}

export function readQuery<Value>(context: Context, schema: z.ZodType<Value>): Value {
  return parseInput(schema, context.req.query());
}
