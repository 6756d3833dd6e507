import type { z } from 'zod';

/** A refusal whose message tells the operator the cause. */
export class ImportError extends Error {}

/** `['list', 2, 'time']` as `list, row 3, time`. */
function describePath(path: PropertyKey[]): string[] {
  return path.map((key) => (typeof key === 'number' ? `row ${key + 1}` : String(key)));
}

/** Parses `input`, or refuses it with the first fault and its position within `location`. */
export function parseShape<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  location: string,
): Value {
  const result = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? 'missing' : undefined),
  });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const position = [location, ...describePath(issue?.path ?? [])].join(', ');
  throw new ImportError(`${position}: ${issue?.message}`);
}
