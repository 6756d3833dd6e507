import { sessionGrantSchema } from '@/core/contract/auth';

import type { AppServices } from '../appServices';
import { createBackend } from '../backend/backend';

export type AppleSignInProblem = 'offline' | 'appleEmailUnverified' | 'appleFailed';

/** Resolves to null on success, and also if the driver cancels. */
export async function signInWithApple({
  ports,
  session,
}: Pick<AppServices, 'ports' | 'session'>): Promise<AppleSignInProblem | null> {
  if (!ports.network.isOnline()) return 'offline';
  const credential = await ports.appleAuthorizer?.requestCredential().catch(() => undefined);
  if (credential === null) return null;
  if (credential === undefined) return 'appleFailed';

  const reply = await createBackend(ports.http).send({
    method: 'POST',
    path: '/auth/apple',
    body: credential,
    replySchema: sessionGrantSchema,
  });
  if (reply.kind === 'unreachable') return 'offline';
  if (reply.kind === 'refused' && reply.code === 'apple_email_unverified') {
    return 'appleEmailUnverified';
  }
  if (reply.kind !== 'ok') return 'appleFailed';
  return session.signIn(reply.value);
}
