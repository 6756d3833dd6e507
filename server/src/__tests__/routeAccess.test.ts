import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { DAY_MS } from '@/core/time';

import {
  callRoute,
  createFilledAccount,
  findRows,
  listPrivateRoutes,
} from '../../../test/support/accountData';
import { startTestServer } from '../../../test/support/server';

let server, routes;
before(async () => {
  server = await startTestServer();
  routes = listPrivateRoutes(server);
  assert.ok(routes.includes('GET /changes'));
});
after(() => server.close());

async function assertEveryRouteRefuses(token) {
  for (const route of routes) {
    assert.equal((await callRoute(server, route, { token })).status, 401, route);
  }
}

/** Calls each route as a new driver who names `owner`'s ids, and returns the replies by route. */
async function callEveryRouteAsOtherDriver({ id, userId }, updatedAt) {
  const replies = new Map();
  for (const route of routes) {
    const { token } = await server.signIn();
    const { status, body } = await callRoute(server, route, { token, id, userId, updatedAt });
    assert.equal(status, 200, route);
    replies.set(route, JSON.stringify(body));
  }
  return replies;
}

test('every route refuses a missing token', () => assertEveryRouteRefuses(undefined));

test('every route refuses an unknown token', () => assertEveryRouteRefuses('unknown'));

test('every route refuses an expired token', async () => {
  server.clock.offsetMs = -180 * DAY_MS;
  const { token } = await server.signIn();
  server.clock.offsetMs = 0;
  await assertEveryRouteRefuses(token);
});

test('every route refuses a revoked token', async () => {
  const client = await server.signIn();
  await client.delete('/auth/session');
  await assertEveryRouteRefuses(client.token);
});

test("no route returns another driver's data", async () => {
  const owner = await createFilledAccount(server);
  // With an older stamp, a merge across accounts would answer with the owner's version.
  const replies = await callEveryRouteAsOtherDriver(owner, '2020-01-01T00:00:00.000Z');
  const { productId } = (await owner.get('/subscription')).body;
  for (const [route, reply] of replies) {
    for (const value of [owner.marker, owner.userId, owner.email, productId]) {
      assert.ok(!reply.includes(value), route);
    }
  }
});

test("no route changes another driver's rows", async () => {
  const owner = await createFilledAccount(server);
  const expectedRows = await findRows(server, [owner.userId]);
  await callEveryRouteAsOtherDriver(owner, new Date().toISOString());
  assert.deepEqual(await findRows(server, [owner.userId]), expectedRows);
});
