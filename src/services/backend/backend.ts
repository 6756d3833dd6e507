import type { AxiosInstance } from 'axios';
import type { z } from 'zod';

import { errorBodySchema } from '@/core/contract/fields';
import { SECOND_MS } from '@/core/time';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export type Failure =
  /** No network, a timeout, a gateway error, or a body that is not from the backend. */
  | { kind: 'unreachable' }
  | { kind: 'serverError' }
  | { kind: 'unauthorized' }
  | { kind: 'accountDeleted' }
  /** The backend asks for a later retry: 429 or 503. */
  | { kind: 'unavailable'; code: string }
  | { kind: 'refused'; code: string };

export type Reply<Value> = { kind: 'ok'; value: Value } | Failure;

interface BackendRequest<Value> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  replySchema: z.ZodType<Value>;
}

/** Never rejects: every failure is a tagged value. */
export interface Backend {
  send<Value>(request: BackendRequest<Value>): Promise<Reply<Value>>;
}

function classifyFailure(status: number, body: unknown): Failure {
  // A captive portal or proxy can answer with any status, so a status alone proves nothing.
  const code = errorBodySchema.safeParse(body).data?.error;
  if (code === undefined) return { kind: 'unreachable' };
  if (status === 401 && code === 'unauthorized') return { kind: 'unauthorized' };
  if (status === 410 && code === 'account_deleted') return { kind: 'accountDeleted' };
  if (status === 500) return { kind: 'serverError' };
  if (status === 429 || status === 503) return { kind: 'unavailable', code };
  return [400, 413, 422].includes(status) ? { kind: 'refused', code } : { kind: 'unreachable' };
}

export function createBackend(http: AxiosInstance, token?: string): Backend {
  return {
    async send({ method, path, query, body, replySchema }) {
      const response = await http
        .request<unknown>({
          method,
          url: path,
          params: query,
          data: body,
          headers: token ? { Authorization: `Bearer ${token}` } : {},
          timeout: REQUEST_TIMEOUT_MS,
          validateStatus: () => true,
        })
        .catch(() => null);
      if (!response) return { kind: 'unreachable' };
      if (response.status >= 300) return classifyFailure(response.status, response.data);
      const reply = replySchema.safeParse(response.data);
      return reply.success ? { kind: 'ok', value: reply.data } : { kind: 'unreachable' };
    },
  };
}
