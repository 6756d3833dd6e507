import { Hono } from 'hono';

import { codeRequestSchema, codeVerificationSchema } from '@/core/contract/auth';

import { getClientAddress } from '../http/clientAddress';
import { readJsonBody } from '../http/validation';
import type { ApiParts } from '../parts';
import { consumeCode, sendCode } from './codes';
import { grantSession, revokeSession, type SignedInEnv } from './sessions';
import { findOrCreateUser } from './users';

export function buildSignInRoutes(parts: ApiParts): Hono {
  return new Hono()
    .post('/auth/otp/request', async (context) => {
      const { email } = await readJsonBody(context, codeRequestSchema);
      await sendCode(parts, email, getClientAddress(context, parts.trustedProxyCount));
      return context.json({ ok: true });
    })
    .post('/auth/otp/verify', async (context) => {
      const { email, code } = await readJsonBody(context, codeVerificationSchema);
      await consumeCode(parts, email, code);
      const user = await findOrCreateUser(parts.database, email, parts.now());
      return context.json(await grantSession(parts, user));
    });
}

export function buildSessionRoutes(parts: ApiParts): Hono<SignedInEnv> {
  return new Hono<SignedInEnv>().delete('/auth/session', async (context) => {
    await revokeSession(parts, context.get('session').tokenHash);
    return context.json({ ok: true });
  });
}
