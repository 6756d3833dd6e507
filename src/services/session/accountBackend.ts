import { acknowledgementSchema } from '@/core/contract/auth';

import { createBackend, type Backend, type Reply } from '../backend/backend';
import type { DevicePorts } from '../ports';
import type { AccountRegistry } from './accountRegistry';

export interface AccountBackend extends Backend {
  /** Revokes the account's last token. The answer also tells whether the account is deleted. */
  revokeToken(): Promise<Reply<unknown>>;
}

interface AccountBackendParts {
  http: DevicePorts['http'];
  registry: AccountRegistry;
  storeId: string;
  onTokenRejected(reason: 'unauthorized' | 'accountDeleted', token: string | undefined): void;
}

/** Sends only the token of `storeId`, so one driver's records never go up as another's. */
export function createAccountBackend(parts: AccountBackendParts): AccountBackend {
  const { http, registry, storeId, onTokenRejected } = parts;

  const sendWithToken: Backend['send'] = async (request) => {
    const token = registry.getToken(storeId);
    const reply = await createBackend(http, token).send(request);
    if (reply.kind === 'unauthorized' || reply.kind === 'accountDeleted') {
      onTokenRejected(reply.kind, token);
    }
    return reply;
  };

  return {
    send: async (request) =>
      registry.find(storeId)?.status === 'active'
        ? sendWithToken(request)
        : { kind: 'unauthorized' },
    revokeToken: () =>
      sendWithToken({
        method: 'DELETE',
        path: '/auth/session',
        replySchema: acknowledgementSchema,
      }),
  };
}
