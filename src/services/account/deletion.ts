import { acknowledgementSchema } from '@/core/contract/auth';

import type { Backend } from '../backend/backend';

export type DeletionProblem = 'offline' | 'signInNeeded' | 'serverError';

/** Resolves to null once the server no longer has the account. */
export async function requestDeletion(backend: Backend): Promise<DeletionProblem | null> {
  const { kind } = await backend.send({
    method: 'DELETE',
    path: '/account',
    replySchema: acknowledgementSchema,
  });
  if (kind === 'ok' || kind === 'accountDeleted') return null;
  if (kind === 'unauthorized') return 'signInNeeded';
  return kind === 'unreachable' ? 'offline' : 'serverError';
}
