import type { Backend, BackendRequest } from '../backend/backend';

/** For a caller that treats every kind of failure alike. */
export async function sendOrThrow<Value>(
  backend: Backend,
  request: BackendRequest<Value>,
): Promise<Value> {
  const reply = await backend.send(request);
  if (reply.kind !== 'ok') throw new Error(`${request.method} ${request.path}: ${reply.kind}`);
  return reply.value;
}
