import type { KeyObject } from 'node:crypto';

import { createRemoteJWKSet, errors, jwtVerify, SignJWT, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { emailSchema } from '@/core/contract/auth';
import { SECOND_MS } from '@/core/time';

import { ApiError } from '../http/errors';

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

export interface AppleSettings {
  issuer: string;
  servicesId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  returnUrl: string;
}

export interface AppleIdentity {
  subject: string;
  nonce: string;
  verifiedEmail: string | undefined;
}

export interface AppleClient {
  /** Resolves to null for a token that is invalid, expired or more than ten minutes old. */
  verifyIdentityToken(identityToken: string): Promise<AppleIdentity | null>;
  fetchRefreshToken(authorizationCode: string): Promise<string>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

const claimsSchema = z.object({ sub: z.string().min(1), nonce: z.string() });

/** Apple sends `email_verified` as a boolean or as a string. */
const verifiedEmailClaimsSchema = z.object({
  email: emailSchema,
  email_verified: z.literal([true, 'true']),
});

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export function createAppleClient(settings: AppleSettings, now: () => number): AppleClient {
  const { issuer, servicesId, teamId, keyId, privateKey, returnUrl } = settings;
  const keySet = createRemoteJWKSet(new URL(`${issuer}/auth/keys`), {
    timeoutDuration: REQUEST_TIMEOUT_MS,
  });

  const findSigningKey: JWTVerifyGetKey = (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      throw new ApiError(503, 'apple_unavailable');
    });

  function signClientSecret(): Promise<string> {
    const issuedAt = Math.floor(now() / SECOND_MS);
    return new SignJWT({ iss: teamId, sub: servicesId, aud: issuer })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + 300)
      .sign(privateKey);
  }

  /** Resolves to the response body. */
  async function postForm(path: string, fields: Record<string, string>): Promise<string> {
    const response = await fetch(issuer + path, {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: servicesId,
        client_secret: await signClientSecret(),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`POST ${path} answered with status ${response.status}`);
    return body;
  }

  return {
    async verifyIdentityToken(identityToken) {
      const result = await jwtVerify(identityToken, findSigningKey, {
        algorithms: ['RS256'],
        issuer,
        audience: servicesId,
        requiredClaims: ['exp'],
        maxTokenAge: '10 minutes',
        clockTolerance: '30 seconds',
        currentDate: new Date(now()),
      }).catch((error: unknown) => {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      });
      const claims = claimsSchema.safeParse(result?.payload).data;
      if (!claims) return null;
      const verifiedEmail = verifiedEmailClaimsSchema.safeParse(result?.payload).data?.email;
      return { subject: claims.sub, nonce: claims.nonce, verifiedEmail };
    },
    async fetchRefreshToken(authorizationCode) {
      const body = await postForm('/auth/token', {
        grant_type: 'authorization_code',
        code: authorizationCode,
        redirect_uri: returnUrl,
      });
      return tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
    },
    async revokeRefreshToken(refreshToken) {
      await postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}
