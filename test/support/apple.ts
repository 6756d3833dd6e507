import { hash, randomUUID } from 'node:crypto';

/** The body of `POST /auth/apple`, signed by the dev issuer. `claims` override the token's own. */
export async function createAppleCredential(server, claims) {
  const nonceSecret = randomUUID();
  const response = await fetch(`${server.standInsUrl}/apple/authorizations`, {
    method: 'POST',
    body: JSON.stringify({ nonce: hash('sha256', nonceSecret), ...claims }),
  });
  return { ...(await response.json()), nonceSecret };
}

export async function hasAppleRefreshToken(server, email) {
  const response = await fetch(`${server.standInsUrl}/apple/authorizations`);
  return (await response.json()).includes(email);
}
