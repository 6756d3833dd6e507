import { z } from 'zod';

export const APPLE_ISSUER = 'https://appleid.apple.com';

/** The API route to which Apple posts the result of a sign-in. */
export const APPLE_RETURN_PATH = '/auth/apple/return';

/** The only link to which `APPLE_RETURN_PATH` redirects. */
export const APPLE_APP_LINK = 'flagfall://apple-sign-in';

export const appleCredentialSchema = z.object({
  identityToken: z.string().max(4096),
  /** The token's `nonce` claim is the SHA-256 of this, in hexadecimal. */
  nonceSecret: z.string().min(32).max(256),
  /** Exchanged for the refresh token that is revoked when the account is deleted. */
  authorizationCode: z.string().max(1024),
});

export type AppleCredential = z.output<typeof appleCredentialSchema>;
