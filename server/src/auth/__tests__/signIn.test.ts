import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@/core/time';

import { buildProfile } from '../../../../test/support/records';
import { generateEmail, startTestServer } from '../../../../test/support/server';
import { buildApi } from '../../api';

let server, email;
before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(() => {
  email = generateEmail();
  server.clock.offsetMs = 0;
});

const requestCode = () => server.sendRequest('POST', '/auth/otp/request', { body: { email } });
const verifyCode = (code) =>
  server.sendRequest('POST', '/auth/otp/verify', { body: { email, code } });
const guessWrongly = (count) => {
  const wrongCode = server.readCode(email) === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: count }, () => verifyCode(wrongCode)));
};

test('the code mail is in both languages', async () => {
  await requestCode();
  assert.match(server.mailbox.list(email)[0].text, /驗證碼是 (\d{6})[^]*code is \1/);
});

test('an address in another letter case is the same account', async () => {
  const first = await server.signIn(email);
  const second = await server.signIn(` ${email.toUpperCase()} `);
  assert.equal(second.userId, first.userId);
});

test('profileExists turns true once a profile is stored', async () => {
  const first = await server.signIn(email);
  await first.put('/profile', buildProfile());
  assert.deepEqual(
    [first.profileExists, (await server.signIn(email)).profileExists],
    [false, true],
  );
});

test('a code works once', async () => {
  await server.signIn(email);
  assert.equal((await verifyCode(server.readCode(email))).status, 422);
});

test('a code expires after ten minutes', async () => {
  await requestCode();
  server.clock.offsetMs = 10 * MINUTE_MS;
  assert.equal((await verifyCode(server.readCode(email))).body.error, 'code_expired');
});

test('fifty parallel guesses get five tries', async () => {
  await requestCode();
  const replies = await guessWrongly(50);
  assert.equal(replies.filter((reply) => reply.body.error === 'code_wrong').length, 5);
  assert.equal((await verifyCode(server.readCode(email))).status, 422);
});

test('ten failures across resends block the right code too', async () => {
  for (let round = 0; round < 2; round += 1) {
    await requestCode();
    await guessWrongly(5);
  }
  await requestCode();
  assert.equal((await verifyCode(server.readCode(email))).body.error, 'too_many_failures');
});

test('the seventh code in an hour is refused', async () => {
  for (let count = 0; count < 6; count += 1) await requestCode();
  assert.equal((await requestCode()).status, 429);
  assert.equal(server.mailbox.list(email).length, 6);
});

test('a session in use outlives 180 days', async () => {
  const client = await server.signIn();
  server.clock.offsetMs = 170 * DAY_MS;
  await client.get('/changes');
  server.clock.offsetMs = 340 * DAY_MS;
  assert.equal((await client.get('/changes')).status, 200);
});

test('an idle session expires after 180 days', async () => {
  const client = await server.signIn();
  server.clock.offsetMs = 180 * DAY_MS;
  assert.equal((await client.get('/changes')).status, 401);
});

test('sign-out revokes the token', async () => {
  const client = await server.signIn();
  await client.delete('/auth/session');
  assert.equal((await client.get('/changes')).status, 401);
});

test('the log of a failed request holds no code, token, address or content', async () => {
  const client = await server.signIn(email);
  await server.runSql(
    "alter table profiles add constraint reject_name check (display_name <> 'Secret Name')",
  );
  assert.equal(
    (await client.put('/profile', buildProfile({ displayName: 'Secret Name' }))).status,
    500,
  );

  const log = server.logLines.join('');
  assert.match(log, /request failed/);
  for (const secret of [email, client.token, 'Secret Name'])
    assert.ok(!log.includes(secret), secret);
  assert.doesNotMatch(log, new RegExp(`\\b${server.readCode(email)}\\b`));
});

test('simultaneous requests are each answered for their own token', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  await first.put('/profile', buildProfile({ displayName: 'First' }));
  await second.put('/profile', buildProfile({ displayName: 'Second' }));
  const tokens = [second.token, 'unknown', first.token, second.token];
  const api = buildApi(server.parts);
  const names = await Promise.all(
    tokens.map(async (token) => {
      const response = await api.request('/changes', {
        headers: { authorization: `Bearer ${token}` },
      });
      return (await response.json()).profile?.displayName;
    }),
  );
  assert.deepEqual(names, ['Second', undefined, 'First', 'Second']);
});
