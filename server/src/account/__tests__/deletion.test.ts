import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  callRoute,
  createFilledAccount,
  findRows,
  listPrivateRoutes,
} from '../../../../test/support/accountData';
import { startTestServer } from '../../../../test/support/server';
import { computeHmac } from '../../auth/codes';

let server, account;
before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(async () => (account = await createFilledAccount(server)));

const findLinkedRows = ({ userId, email, marker }) =>
  findRows(server, [userId, email, marker, computeHmac(server.parts.authSecret, email)]);

test('the test account has a row in every table that has a user_id column', async () => {
  const filledTables = (await findLinkedRows(account)).map((row) => row.table);
  const emptyTables = await server.runSql(
    `select table_name from information_schema.columns
     where column_name = 'user_id' and table_schema || '.' || table_name <> all($1)`,
    [filledTables],
  );
  assert.deepEqual(emptyTables, []);
});

test("no table keeps the user's id, content, address or the address's HMAC", async () => {
  await account.delete('/account');
  assert.deepEqual(await findLinkedRows(account), []);
});

test("another driver's rows are untouched", async () => {
  const other = await createFilledAccount(server);
  const expectedRows = await findLinkedRows(other);
  await account.delete('/account');
  assert.deepEqual(await findLinkedRows(other), expectedRows);
});

test("every route answers the deleted account's token with 410", async () => {
  await account.delete('/account');
  for (const route of listPrivateRoutes(server)) {
    assert.equal((await callRoute(server, route, account)).status, 410, route);
  }
});

test('writes that run during the deletion leave no row', async () => {
  const routes = listPrivateRoutes(server).filter((route) => /^(PUT|POST)/.test(route));
  const sendWrites = () => routes.map((route) => callRoute(server, route, account));
  await Promise.all([...sendWrites(), account.delete('/account'), ...sendWrites()]);
  assert.deepEqual(await findLinkedRows(account), []);
});

test('the same address then signs in to a new, empty account', async () => {
  await account.delete('/account');
  const { userId, profileExists } = await server.signIn(account.email);
  assert.notEqual(userId, account.userId);
  assert.equal(profileExists, false);
});

test('a deletion is logged with the user id, and not the address', async () => {
  await account.delete('/account');
  const [line] = server.logLines.filter((candidate) => candidate.includes(account.userId));
  assert.equal(JSON.parse(line).msg, 'account deleted');
  assert.ok(!server.logLines.join().includes(account.email));
});

async function waitForBlockedQuery() {
  const query = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  while ((await server.runSql(query)).length === 0) await sleep(10);
}

for (const route of ['PUT /push-token', 'POST /feedback', 'PUT /shifts/:id', 'PUT /profile']) {
  test(`${route} answers 410 when a deletion commits during the request`, async (context) => {
    const { token } = await server.signIn(account.email);
    const connection = await server.parts.database.$client.connect();
    context.after(() => connection.release(true));
    await connection.query('begin');
    await connection.query('delete from users where id = $1', [account.userId]);
    const reply = callRoute(server, route, { token });
    await waitForBlockedQuery();
    await connection.query('commit');
    assert.equal((await reply).status, 410);
  });
}
