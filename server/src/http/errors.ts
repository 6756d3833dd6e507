import type { ErrorHandler } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';

/** A refusal that the client receives as `{ error: code, fields }`. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    readonly fields?: string[],
  ) {
    super(code);
  }
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof ApiError) {
      return context.json({ error: error.code, fields: error.fields }, error.status);
    }
    logger.error({ error }, 'request failed');
    return context.json({ error: 'internal_error' }, 500);
  };
}
