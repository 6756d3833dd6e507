import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';

import { Hono, type MiddlewareHandler } from 'hono';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT, type GenerateKeyPairResult } from 'jose';

import { APPLE_RETURN_PATH } from '@/core/contract/apple';
import { DAY_MS, SECOND_MS } from '@/core/time';
import type { AppleSettings } from '@server/apple/client';

interface AppleIssuer {
  routes: Hono;
  clientSettings: AppleSettings;
}

/** Apple's key, token and revocation endpoints, signing real tokens with keys of its own. */
export function createAppleIssuer(issuer: string, now: () => number): AppleIssuer {
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const clientSettings: AppleSettings = {
    issuer,
    servicesId: 'test.flagfall.sign-in',
    teamId: 'DEVTEAM123',
    keyId: 'DEVKEY1234',
    privateKey: clientKeys.privateKey,
    returnUrl: `https://api.flagfall.test${APPLE_RETURN_PATH}`,
  };
  const { servicesId, teamId, returnUrl } = clientSettings;
  const keyHeader = { alg: 'RS256', kid: randomUUID() };
  const emailByCode = new Map<string, string>();
  const emailByRefreshToken = new Map<string, string>();

  // Generated on first use, because an RSA key is slow to generate and most servers need none.
  let signingKeys: Promise<GenerateKeyPairResult> | undefined;
  const getSigningKeys = (): Promise<GenerateKeyPairResult> =>
    (signingKeys ??= generateKeyPair(keyHeader.alg));

  const requireClientSecret: MiddlewareHandler = async (context, next) => {
    const form = await context.req.parseBody<Record<string, string>>();
    const secret = await jwtVerify(form.client_secret ?? '', clientKeys.publicKey, {
      issuer: teamId,
      subject: servicesId,
      audience: issuer,
      currentDate: new Date(now()),
    }).catch(() => null);
    const isValid = secret !== null && form.client_id === servicesId;
    return isValid ? next() : context.json({ error: 'invalid_client' }, 400);
  };

  const routes = new Hono()
    .get('/auth/keys', async (context) => {
      const publicKey = await exportJWK((await getSigningKeys()).publicKey);
      return context.json({ keys: [{ ...publicKey, ...keyHeader, use: 'sig' }] });
    })
    .post('/auth/token', requireClientSecret, async (context) => {
      const form = await context.req.parseBody<{ code: string; redirect_uri: string }>();
      const email = emailByCode.get(form.code);
      emailByCode.delete(form.code);
      if (!email || form.redirect_uri !== returnUrl) {
        return context.json({ error: 'invalid_grant' }, 400);
      }
      const refreshToken = randomUUID();
      emailByRefreshToken.set(refreshToken, email);
      return context.json({ refresh_token: refreshToken });
    })
    .post('/auth/revoke', requireClientSecret, async (context) => {
      emailByRefreshToken.delete((await context.req.parseBody<{ token: string }>()).token);
      return context.body(null, 200);
    })
    // In place of Apple's sign-in page. Each field of the body becomes a claim of the token.
    .post('/authorizations', async (context) => {
      const claims = await context.req.json<{ email: string; nonce: string }>();
      const identityToken = await new SignJWT({
        iss: issuer,
        aud: servicesId,
        sub: hash('sha256', claims.email.toLowerCase()),
        iat: Math.floor(now() / SECOND_MS),
        exp: Math.floor((now() + DAY_MS) / SECOND_MS),
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader(keyHeader)
        .sign((await getSigningKeys()).privateKey);
      const authorizationCode = randomUUID();
      emailByCode.set(authorizationCode, claims.email);
      return context.json({ identityToken, authorizationCode });
    })
    // The addresses that have an unrevoked refresh token.
    .get('/authorizations', (context) => context.json([...emailByRefreshToken.values()]));

  return { routes, clientSettings };
}
