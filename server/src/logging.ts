import { pino, type DestinationStream, type Logger } from 'pino';

interface ErrorSummary {
  type: string;
  code?: string;
  frames?: string[];
  cause?: ErrorSummary;
}

/** Leaves out the message, in which database and mail errors quote user content. */
function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack?.replace(error.message, '') ?? '';
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: stack.match(/(?<=^ +at ).+/gm) ?? [],
    cause: error.cause === undefined ? undefined : summarizeError(error.cause),
  };
}

/** Writes JSON lines. Pass a caught error as `{ error }`, which logs its type, code and stack. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { error: summarizeError } }, destination);
}
