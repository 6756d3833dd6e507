import { DrizzleQueryError } from 'drizzle-orm';

/** The cause of a failure for the operator's terminal. It can quote input, so it is never logged. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // Drizzle's own message is the whole statement with its parameters.
  if (error instanceof DrizzleQueryError) return describeFailure(error.cause);
  return error instanceof AggregateError ? describeFailure(error.errors[0]) : error.message;
}
