import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

const MAX_BODY_BYTES = 512 * 1024;

function refuseBody(context: Context): Response {
  // The rest of the body stays unread, so the connection cannot carry another request.
  return context.json({ error: 'body_too_large' }, 413, { Connection: 'close' });
}

const limitStreamedBody = bodyLimit({ maxSize: MAX_BODY_BYTES, onError: refuseBody });

/**
 * Node's HTTP parser holds a body to its declared length, so only a chunked body needs counting.
 * `bodyLimit` would wrap every body in a web stream, which costs more than parsing it.
 */
export const limitBodySize: MiddlewareHandler = async (context, next) => {
  const declaredLength = context.req.header('content-length');
  if (declaredLength === undefined) return limitStreamedBody(context, next);
  return Number(declaredLength) > MAX_BODY_BYTES ? refuseBody(context) : next();
};
