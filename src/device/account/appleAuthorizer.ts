import { AuthRequest } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

import {
  APPLE_APP_LINK,
  APPLE_ISSUER,
  APPLE_RETURN_PATH,
  appleCredentialSchema,
} from '@/core/contract/apple';
import type { AppleAuthorizer } from '@/services/account/ports';

import { generateNonce } from './nonce';

export function createAppleAuthorizer(servicesId: string, apiUrl: string): AppleAuthorizer {
  return {
    async requestCredential() {
      const { nonce, nonceSecret } = await generateNonce();
      const request = new AuthRequest({
        clientId: servicesId,
        redirectUri: apiUrl.replace(/\/$/, '') + APPLE_RETURN_PATH,
        responseType: 'code id_token',
        scopes: ['email'],
        usePKCE: false,
        extraParams: { nonce, response_mode: 'form_post' },
      });
      const authorizationUrl = await request.makeAuthUrlAsync({
        authorizationEndpoint: `${APPLE_ISSUER}/auth/authorize`,
      });

      // `request.promptAsync` would wait for `redirectUri`, but the flow ends at the app link.
      const browserResult = await openAuthSessionAsync(authorizationUrl, APPLE_APP_LINK);
      if (browserResult.type !== 'success') return null;

      const result = request.parseReturnUrl(browserResult.url);
      if (result.type === 'error' && result.params.error !== 'user_cancelled_authorize') {
        throw new Error(`Apple authorization failed with code ${result.error?.code}`);
      }
      if (result.type !== 'success') return null;
      return appleCredentialSchema.parse({
        identityToken: result.params.id_token,
        authorizationCode: result.params.code,
        nonceSecret,
      });
    },
  };
}
