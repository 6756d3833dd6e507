import { hash } from 'node:crypto';

import { Hono } from 'hono';

import { APPLE_APP_LINK, APPLE_RETURN_PATH, appleCredentialSchema } from '@/core/contract/apple';
import { HOUR_MS } from '@/core/time';

import { grantSession } from '../auth/sessions';
import { ApiError } from '../http/errors';
import { readJsonBody } from '../http/validation';
import { incrementCounter, type RateLimit } from '../limits/rateCounters';
import type { ApiParts } from '../parts';
import { findOrLinkAppleUser, saveRefreshToken } from './identities';

/** The window is longer than the greatest age at which an identity token is accepted. */
const USES_PER_NONCE: RateLimit = { name: 'apple-nonce', maxCount: 1, windowMs: HOUR_MS };

const FORWARDED_FIELDS = ['state', 'code', 'id_token', 'error'];
const MAX_RETURN_FORM_LENGTH = 8192;

export function buildAppleRoutes(parts: ApiParts): Hono {
  const { apple, database, logger, now } = parts;
  if (!apple) {
    // Without this route the request would reach the session check, and get a misleading 401.
    return new Hono().on('POST', ['/auth/apple', APPLE_RETURN_PATH], () => {
      throw new ApiError(404, 'apple_not_configured');
    });
  }

  return new Hono()
    .post(APPLE_RETURN_PATH, async (context) => {
      const form = await context.req.text();
      if (form.length > MAX_RETURN_FORM_LENGTH) throw new ApiError(413, 'body_too_large');
      const fields = [...new URLSearchParams(form)].filter(([name]) =>
        FORWARDED_FIELDS.includes(name),
      );
      // Another app that claims the link gains nothing, because it lacks the nonce's secret.
      return context.redirect(`${APPLE_APP_LINK}?${new URLSearchParams(fields)}`, 303);
    })
    .post('/auth/apple', async (context) => {
      const credential = await readJsonBody(context, appleCredentialSchema);
      const identity = await apple.verifyIdentityToken(credential.identityToken);
      if (identity?.nonce !== hash('sha256', credential.nonceSecret)) {
        throw new ApiError(422, 'apple_token_invalid', ['identityToken']);
      }
      const useCount = await incrementCounter(database, USES_PER_NONCE, identity.nonce, now());
      if (useCount > USES_PER_NONCE.maxCount) {
        throw new ApiError(422, 'apple_token_used', ['identityToken']);
      }

      const user = await findOrLinkAppleUser(database, identity, now());
      try {
        const refreshToken = await apple.fetchRefreshToken(credential.authorizationCode);
        await saveRefreshToken(database, identity.subject, refreshToken);
      } catch (error) {
        // The identity is already proved. Only the revocation at account deletion needs this.
        logger.warn({ error }, 'apple code exchange failed');
      }
      return context.json(await grantSession(parts, user));
    });
}
