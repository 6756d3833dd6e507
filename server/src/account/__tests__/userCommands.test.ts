import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { createFilledAccount, findRows } from '../../../../test/support/accountData';
import { runAdmin } from '../../../../test/support/admin';
import { startTestServer } from '../../../../test/support/server';
import { computeHmac } from '../../auth/codes';

let server, account;
before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(async () => (account = await createFilledAccount(server)));

const runAccounts = (...args) =>
  runAdmin(['accounts', ...args], {
    DATABASE_URL: server.databaseUrl,
    AUTH_SECRET: server.parts.authSecret,
  });
const fetchStatus = async (client) => (await client.get('/changes')).status;

test("sign-out ends every session of one driver, and no other driver's", async () => {
  const clients = [account, await server.signIn(account.email), await server.signIn()];
  await runAccounts('sign-out', account.email);
  assert.deepEqual(await Promise.all(clients.map(fetchStatus)), [401, 401, 200]);
});

test('delete without --yes counts the records and keeps them', async () => {
  const { exitCode, stderr } = await runAccounts('delete', account.email);
  assert.match(stderr, /--yes.*shifts: 1, bookings: 1/);
  assert.deepEqual([exitCode, await fetchStatus(account)], [1, 200]);
});

test('delete by user id leaves no row of the account', async () => {
  const { userId, email, marker } = account;
  await runAccounts('delete', userId, '--yes');
  const addressHash = computeHmac(server.parts.authSecret, email);
  assert.deepEqual(await findRows(server, [userId, email, marker, addressHash]), []);
});
