import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { grantSubscription } from '@server/account/subscriptions';
import { buildApi } from '@server/api';

import { createAppleCredential } from './apple';
import { sendAlert } from './info';
import {
  buildBooking,
  buildExpense,
  buildIncome,
  buildProfile,
  buildShift,
  buildVehicle,
} from './records';

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/apple',
  'POST /auth/apple/return',
];

/** A valid body for each write route. `marker` is text by which its rows can be recognised. */
const BODY_BUILDERS = {
  'PUT /profile': (marker, { updatedAt }) => buildProfile({ updatedAt, displayName: marker }),
  'PUT /vehicles/:id': (marker, fields) => buildVehicle({ ...fields, fleetName: marker }),
  'PUT /shifts/:id': (marker, fields) =>
    buildShift({
      ...fields,
      note: marker,
      incomeLines: [buildIncome(fields), buildIncome({ id: marker })],
      expenseLines: [buildExpense(fields), buildExpense({ id: marker })],
    }),
  'PUT /bookings/:id': (marker, fields) => buildBooking({ ...fields, passengerName: marker }),
  'POST /feedback': (marker, { id }) => ({ id, category: 'bug', text: marker }),
  'PUT /push-token': (marker) => ({ token: marker, topics: ['traffic'] }),
};

/** Every route that the API registers, as `METHOD /path`, except those meant to be public. */
export function listPrivateRoutes(server) {
  const routes = buildApi(server.parts)
    .routes.filter(({ path }) => path !== '/*')
    .map(({ method, path }) => `${method} ${path}`);
  return [...new Set(routes)].filter((route) => !PUBLIC_ROUTES.includes(route));
}

/** Sends a valid request to `route`, which also names `userId` in its query and its body. */
export function callRoute(server, route, options) {
  const { token, userId, marker = randomUUID(), id = randomUUID() } = options;
  const { updatedAt = '2026-06-01T00:00:00.000Z' } = options;
  const [method, pattern] = route.split(' ');
  const hasBody = !['GET', 'DELETE'].includes(method);
  assert.ok(!hasBody || route in BODY_BUILDERS, `BODY_BUILDERS has no entry for ${route}`);
  const body = hasBody ? { ...BODY_BUILDERS[route](marker, { id, updatedAt }), userId } : undefined;
  const path = `${pattern.replace(/:\w+/g, id)}?kind=traffic&userId=${userId}`;
  return server.sendRequest(method, path, { token, body });
}

/** An account with a row in every table that can hold one of a user's. */
export async function createFilledAccount(server) {
  const account = { ...(await server.signIn()), marker: randomUUID(), id: randomUUID() };
  const { email, userId } = account;
  for (const route of Object.keys(BODY_BUILDERS)) {
    assert.equal((await callRoute(server, route, account)).status, 200, route);
  }
  await grantSubscription(server.parts.database, userId, null);
  await sendAlert(server);
  await account.get('/alerts');
  const credential = await createAppleCredential(server, { email, sub: account.marker });
  await server.sendRequest('POST', '/auth/apple', { body: credential });
  await server.sendRequest('POST', '/auth/otp/request', { body: { email } });
  return account;
}

/** Walks every table of every schema, and returns the rows that contain any of `values`. */
export async function findRows(server, values) {
  const tables = await server.runSql(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name`);
  const rows = [];
  for (const { name } of tables) {
    const query = `select $1::text as table, t::text as text from ${name} t order by 2`;
    rows.push(...(await server.runSql(query, [name])));
  }
  return rows.filter(({ text }) => values.some((value) => text.includes(value)));
}
