import { acknowledgementSchema, sessionGrantSchema } from '@/core/contract/auth';

import type { Backend, Failure } from '../backend/backend';
import type { Session } from './session';

export type SignInProblem =
  | 'offline'
  | 'codeWrong'
  | 'codeExpired'
  | 'tooManyRequests'
  | 'tooManyFailures'
  | 'mailFailed'
  | 'serverError';

/** Each call resolves to null on success. */
export interface EmailSignIn {
  requestCode(email: string): Promise<SignInProblem | null>;
  verifyCode(email: string, code: string): Promise<SignInProblem | null>;
}

const PROBLEM_BY_CODE: Record<string, SignInProblem> = {
  code_wrong: 'codeWrong',
  code_expired: 'codeExpired',
  rate_limited: 'tooManyRequests',
  too_many_failures: 'tooManyFailures',
  mail_failed: 'mailFailed',
};

function toSignInProblem(failure: Failure): SignInProblem {
  if (failure.kind === 'unreachable') return 'offline';
  return ('code' in failure && PROBLEM_BY_CODE[failure.code]) || 'serverError';
}

export function createEmailSignIn(backend: Backend, session: Session): EmailSignIn {
  return {
    async requestCode(email) {
      const reply = await backend.send({
        method: 'POST',
        path: '/auth/otp/request',
        body: { email },
        replySchema: acknowledgementSchema,
      });
      return reply.kind === 'ok' ? null : toSignInProblem(reply);
    },
    async verifyCode(email, code) {
      const reply = await backend.send({
        method: 'POST',
        path: '/auth/otp/verify',
        body: { email, code },
        replySchema: sessionGrantSchema,
      });
      return reply.kind === 'ok' ? session.signIn(reply.value) : toSignInProblem(reply);
    },
  };
}
