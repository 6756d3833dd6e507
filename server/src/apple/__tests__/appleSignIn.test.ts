import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';

import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';

import { MINUTE_MS } from '@/core/time';

import { createAppleCredential, hasAppleRefreshToken } from '../../../../test/support/apple';
import { generateEmail, startTestServer } from '../../../../test/support/server';
import { buildApi } from '../../api';
import { createAppleClient } from '../client';

let server, email;
before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(() => {
  email = generateEmail();
  server.clock.offsetMs = 0;
});

const createCredential = (claims) => createAppleCredential(server, { email, ...claims });
const postCredential = (body) => server.sendRequest('POST', '/auth/apple', { body });
const signInWithApple = async (claims) => postCredential(await createCredential(claims));

async function assertRefused(credential, expectedError = 'apple_token_invalid') {
  const { status, body } = await postCredential(credential);
  assert.deepEqual([status, body.error], [422, expectedError]);
}

test('a valid token gives a working session', async () => {
  const { body: grant } = await signInWithApple();
  assert.deepEqual([grant.email, grant.profileExists], [email, false]);
  assert.equal((await server.sendRequest('GET', '/changes', grant)).status, 200);
});

test('a token signed by another key is refused', async () => {
  const credential = await createCredential();
  const identityToken = await new SignJWT(decodeJwt(credential.identityToken))
    .setProtectedHeader(decodeProtectedHeader(credential.identityToken))
    .sign((await generateKeyPair('RS256')).privateKey);
  await assertRefused({ ...credential, identityToken });
});

test('an unsigned token is refused', async () => {
  const credential = await createCredential();
  const identityToken = new UnsecuredJWT(decodeJwt(credential.identityToken)).encode();
  await assertRefused({ ...credential, identityToken });
});

test('text that is no token is refused', async () => {
  await assertRefused({ ...(await createCredential()), identityToken: 'a.b.c' });
});

for (const [description, claims] of [
  ['another issuer', { iss: 'https://issuer.example' }],
  ['another audience', { aud: 'com.example.other' }],
  ['another nonce', { nonce: '0'.repeat(64) }],
  ['no nonce', { nonce: undefined }],
  ['an expiry in the past', { exp: Math.floor(Date.now() / 1000) - 60 }],
]) {
  test(`a token with ${description} is refused`, async () => {
    await assertRefused(await createCredential(claims));
  });
}

test("the token's own nonce is refused as the secret", async () => {
  const credential = await createCredential();
  await assertRefused({ ...credential, nonceSecret: decodeJwt(credential.identityToken).nonce });
});

test('an unexpired token is refused after eleven minutes', async () => {
  const credential = await createCredential();
  server.clock.offsetMs = 11 * MINUTE_MS;
  await assertRefused(credential);
});

test('a replay is refused', async () => {
  const credential = await createCredential();
  await postCredential(credential);
  await assertRefused(credential, 'apple_token_used');
});

test('one of ten parallel uses of a token succeeds', async () => {
  const credential = await createCredential();
  const replies = await Promise.all(Array.from({ length: 10 }, () => postCredential(credential)));
  assert.equal(replies.filter(({ status }) => status === 200).length, 1);
});

for (const isVerified of [true, 'true']) {
  test(`email_verified as a ${typeof isVerified} links to the e-mail account`, async () => {
    const { userId } = await server.signIn(email);
    const reply = await signInWithApple({ email: email.toUpperCase(), email_verified: isVerified });
    assert.equal(reply.body.userId, userId);
  });
}

for (const isVerified of [false, 'false', null]) {
  test(`email_verified of ${JSON.stringify(isVerified)} opens no account`, async () => {
    await server.signIn(email);
    const credential = await createCredential({ email_verified: isVerified });
    await assertRefused(credential, 'apple_email_unverified');
  });
}

test("a known subject keeps its account when its address becomes another account's", async () => {
  const sub = randomUUID();
  const first = await signInWithApple({ sub });
  const other = await server.signIn();
  assert.equal((await signInWithApple({ sub, email: other.email })).body.userId, first.body.userId);
});

test('a failed code exchange does not block sign-in', async () => {
  const reply = await postCredential({ ...(await createCredential()), authorizationCode: 'wrong' });
  assert.equal(reply.status, 200);
});

test("deleting the account revokes Apple's token", async () => {
  const { body: grant } = await signInWithApple();
  assert.equal(await hasAppleRefreshToken(server, email), true);
  await server.sendRequest('DELETE', '/account', grant);
  assert.equal(await hasAppleRefreshToken(server, email), false);
});

test('a failed revocation does not block the deletion', async (context) => {
  context.mock.method(server.parts.apple, 'revokeRefreshToken', () =>
    Promise.reject(new Error('Timeout')),
  );
  const { body: grant } = await signInWithApple();
  assert.equal((await server.sendRequest('DELETE', '/account', grant)).status, 200);
  assert.equal((await server.sendRequest('GET', '/changes', grant)).status, 410);
});

test('keys that cannot be fetched are a 503, not a refusal of the token', async () => {
  const client = createAppleClient({ issuer: `${server.standInsUrl}/missing` }, Date.now);
  const { identityToken } = await createCredential();
  await assert.rejects(client.verifyIdentityToken(identityToken), { status: 503 });
});

test('the return route redirects to the fixed app link, with only the known fields', async () => {
  const response = await fetch(`${server.apiUrl}/auth/apple/return`, {
    method: 'POST',
    body: new URLSearchParams({
      state: 'a&b\r\n',
      code: 'c',
      id_token: 'd',
      user: JSON.stringify({ email }),
      redirect_uri: 'https://example.com',
    }),
    redirect: 'manual',
  });
  assert.deepEqual(
    [response.status, response.headers.get('location')],
    [303, 'flagfall://apple-sign-in?state=a%26b%0D%0A&code=c&id_token=d'],
  );
});

test('without Apple settings the API names that as the cause', async () => {
  const api = buildApi({ ...server.parts, apple: null });
  const response = await api.request('/auth/apple', { method: 'POST', body: '{}' });
  assert.deepEqual(
    [response.status, await response.json()],
    [404, { error: 'apple_not_configured' }],
  );
});
